import type { Point } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { beginDiagramEdit } from '../diagram/diagramEdit';
import { createDefaultBounds, createShape, findFreePosition } from '../diagram/placement';
import type { DmnDocument } from '../document/DmnDocument';
import { commitDiagramEdit } from '../editing/geometryChange';
import { insertElementNode } from '../editing/modelNodes';
import type { ElementKind } from '../model/types';

interface AddElementParameters {
  readonly diagramIndex: number;
  readonly kind: ElementKind;
  readonly name: string;
  readonly center: Point;
  /** Uses the first free position below `center` if another shape is in the way. */
  readonly avoidsOverlap?: boolean;
}

export interface AddedElement {
  readonly document: DmnDocument;
  /** Also the key of the new shape. */
  readonly elementKey: NodeKey;
}

/** Adds an element and its shape. A decision that lands inside a decision service becomes its member. */
export function addElement(
  document: DmnDocument,
  { diagramIndex, kind, name, center, avoidsOverlap = false }: AddElementParameters,
): AddedElement {
  const edit = beginDiagramEdit(document, diagramIndex);
  const { document: extendedDocument, element } = insertElementNode(edit.document, kind, name);
  const bounds = createDefaultBounds(kind, center);
  const shape = createShape(
    element.key,
    kind,
    avoidsOverlap ? findFreePosition(bounds, edit.diagram.shapes, kind === 'group') : bounds,
  );
  return {
    document: commitDiagramEdit({ ...edit, document: extendedDocument }, { shapes: [shape], edges: [] }),
    elementKey: element.key,
  };
}
