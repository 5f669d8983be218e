import {
  addElement,
  createUniqueName,
  fitShapeToName,
  isContainerShape,
  moveShapes,
  quickCreateElement,
  renameElement,
  type DmnDocument,
  type DmnElement,
  type ElementKind,
  type NodeKey,
  type QuickCreateOption,
} from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import type { TextEdit } from '../../../hooks/useDraftText';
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
export function addAndRename(kind: ElementKind, addToDocument: AddOperation, originKey?: NodeKey): void {
  const { diagramIndex } = useDocumentStore.getState();
  const result = applyEditWithResult('canvas.edits.add', (document) => {
    const name = kind === 'textAnnotation' ? '' : createUniqueName(document, i18n.t(`canvas.newNames.${kind}`));
    const addition = addToDocument(document, { diagramIndex, name });
    return { ...addition, selection: [addition.elementKey] };
  });
  if (result === null) return;
  if (originKey !== undefined) revealBesideOrigin(result.elementKey, originKey);
  // A container keeps the zoom, so that the elements to drag into it stay in view.
  else if (isContainerShape({ kind, isCollapsed: false })) revealKeys([result.elementKey]);
  else revealNewShape(result.elementKey);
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

/** Returns the edit of a shape's label. A note that gets its first text grows to show it; other shapes keep their size. */
export function createRenameEdit(shapeKey: NodeKey, element: DmnElement): TextEdit {
  const { diagramIndex } = useDocumentStore.getState();
  const isAnnotation = element.kind === 'textAnnotation';
  return {
    labelKey: 'canvas.edits.rename',
    applyText(document, text) {
      const renamedDocument = renameElement(document, {
        elementKey: element.key,
        name: isAnnotation ? text : text.trim(),
      });
      const isFirstText = isAnnotation && element.name === '';
      return isFirstText ? fitShapeToName(renamedDocument, { diagramIndex, shapeKey }) : renamedDocument;
    },
  };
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
