import {
  addElement,
  createUniqueName,
  moveShapes,
  quickCreateElement,
  type DmnDocument,
  type ElementKind,
  type NodeKey,
  type QuickCreateOption,
} from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import { i18n } from '../../../i18n';
import { useDocumentStore } from '../../../store/documentStore';
import { applyEdit, applyEditWithResult } from '../../../store/history';
import { startRenaming } from './canvasStore';
import { findOpenDiagram } from './openDiagram';
import { getViewCenter, revealBesideOrigin, revealKeys, revealNewShape } from './viewport/viewportStore';

type AddOperation = (
  document: DmnDocument,
  parameters: { diagramIndex: number; name: string },
) => { document: DmnDocument; elementKey: NodeKey };

/** Runs `addToDocument` as one undo step, then selects the new element and starts naming it. */
function addAndRename(kind: ElementKind, addToDocument: AddOperation, originKey?: NodeKey): void {
  const { diagramIndex } = useDocumentStore.getState();
  const result = applyEditWithResult('canvas.edits.add', (document) => {
    const name = kind === 'textAnnotation' ? '' : createUniqueName(document, i18n.t(`canvas.newNames.${kind}`));
    const addition = addToDocument(document, { diagramIndex, name });
    return { ...addition, selection: [addition.elementKey] };
  });
  if (result === null) return;
  if (originKey === undefined) revealNewShape(result.elementKey);
  else revealBesideOrigin(result.elementKey, originKey);
  startRenaming(result.elementKey);
}

/** Adds an element at the diagram point `center`, or without one in free space at the middle of the view. */
export function createElement(kind: ElementKind, center?: Point): void {
  const position = { center: center ?? getViewCenter(), avoidsOverlap: center === undefined };
  addAndRename(kind, (document, parameters) => addElement(document, { ...parameters, ...position, kind }));
}

/** Adds an element beside the shape of `shapeKey`, connected to it. */
export function quickCreate(shapeKey: NodeKey, option: QuickCreateOption): void {
  addAndRename(
    option.kind,
    (document, parameters) => quickCreateElement(document, { ...parameters, shapeKey, option }),
    shapeKey,
  );
}

/** Moves the selected shapes by `delta`, in diagram points, and keeps them in view. */
export function moveSelection(delta: Point): void {
  const openDiagram = findOpenDiagram();
  if (openDiagram === undefined) return;
  const { diagram, diagramIndex, selection } = openDiagram;
  const shapeKeys = selection.filter((key) => diagram.shapesByKey.has(key));
  applyEdit('canvas.edits.move', (document) => moveShapes(document, { diagramIndex, shapeKeys, delta }));
  revealKeys(shapeKeys);
}
