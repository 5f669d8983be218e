import { beginDiagramEdit, writeGeometry } from '../diagram/diagramEdit';
import { createFrameBounds, createShape } from '../diagram/placement';
import { lookUpKeys } from '../diagram/queries';
import type { DmnDocument } from '../document/DmnDocument';
import { insertElementNode } from '../editing/modelNodes';
import type { AddedElement } from './addElement';
import type { ShapeSelection } from './moveShapes';

/** Adds a group around the shapes, which stay where they are. @throws RangeError if `shapeKeys` has no shape. */
export function groupShapes(
  document: DmnDocument,
  { diagramIndex, shapeKeys, name }: ShapeSelection & { readonly name: string },
): AddedElement {
  const edit = beginDiagramEdit(document, diagramIndex);
  const shapes = lookUpKeys(edit.diagram.shapesByKey, shapeKeys);
  if (shapes.length === 0) throw new RangeError(`shapeKeys [${shapeKeys}] has no shape of diagram ${diagramIndex}`);
  const { document: extendedDocument, element } = insertElementNode(edit.document, 'group', name);
  const group = createShape(element.key, 'group', createFrameBounds(shapes));
  return {
    document: writeGeometry({ ...edit, document: extendedDocument }, { shapes: [group], edges: [] }),
    elementKey: element.key,
  };
}
