import type { Point } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { beginDiagramEdit, storeDiagram, writeGeometry } from '../diagram/diagramEdit';
import { addRevealedEdges } from '../diagram/edgeRouting';
import { createRoundedBounds, createShape, findFreePosition } from '../diagram/placement';
import { getDiagram } from '../diagram/queries';
import { COLLAPSED_SERVICE_SIZE, DEFAULT_SIZES } from '../diagram/shapeGeometry';
import type { DmnDocument } from '../document/DmnDocument';
import { ensureReferenceableIds } from '../editing/elementIds';
import { getElement, listMemberKeys } from '../model/queries';

interface AddToDiagramParameters {
  readonly diagramIndex: number;
  readonly elementKey: NodeKey;
  /** If another shape is in the way, the first free position below it is used. */
  readonly center: Point;
}

/** Gives an element a shape, and its connections to visible elements their edges. The model is unchanged. */
export function addToDiagram(
  document: DmnDocument,
  { diagramIndex, elementKey, center }: AddToDiagramParameters,
): DmnDocument {
  if (getDiagram(document, diagramIndex).shapesByKey.has(elementKey)) return document;
  const element = getElement(document, elementKey);
  const edit = beginDiagramEdit(ensureReferenceableIds(storeDiagram(document), [elementKey]), diagramIndex);
  const isCollapsed = element.kind === 'decisionService' && (element.isImported || listMemberKeys(element).length > 0);
  const size = isCollapsed ? COLLAPSED_SERVICE_SIZE : DEFAULT_SIZES[element.kind];
  const shape = createShape(
    elementKey,
    element.kind,
    findFreePosition(createRoundedBounds(center, size), edit.diagram.shapes),
  );
  const shapes = [isCollapsed ? { ...shape, dividerY: undefined, isCollapsed } : shape];
  return writeGeometry(edit, addRevealedEdges(edit.document, edit.diagram, { shapes, edges: [] }));
}
