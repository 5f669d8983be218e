import { beginDiagramEdit } from '../diagram/diagramEdit';
import { getDiagram, listDiagrams, lookUpKeys } from '../diagram/queries';
import type { DmnDocument } from '../document/DmnDocument';
import { removeShapeNodes } from '../editing/removal';
import type { ShapeSelection } from './moveShapes';

/** The last shapes of a model must stay: a file without any shape opens with a generated layout of all elements. */
export function canRemoveFromDiagram(document: DmnDocument, { diagramIndex, shapeKeys }: ShapeSelection): boolean {
  const removedCount = lookUpKeys(getDiagram(document, diagramIndex).shapesByKey, shapeKeys).length;
  const totalCount = listDiagrams(document).reduce((count, { shapes }) => count + shapes.length, 0);
  return removedCount > 0 && removedCount < totalCount;
}

/** Removes shapes and their edges from one diagram, if `canRemoveFromDiagram`. The elements stay in the model. */
export function removeFromDiagram(document: DmnDocument, selection: ShapeSelection): DmnDocument {
  if (!canRemoveFromDiagram(document, selection)) return document;
  const edit = beginDiagramEdit(document, selection.diagramIndex);
  return removeShapeNodes(
    edit,
    selection.shapeKeys.filter((key) => edit.diagram.shapesByKey.has(key)),
  );
}
