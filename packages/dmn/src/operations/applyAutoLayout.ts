import { beginDiagramEdit, writeGeometry } from '../diagram/diagramEdit';
import { computeDiagramLayout } from '../layout/computeDiagramLayout';
import type { DmnDocument } from '../document/DmnDocument';
import { omitUnchangedGeometry } from '../editing/geometryChange';
import { getElement } from '../model/queries';

/** Lays out a diagram from left to right. Shapes keep their sizes, and decision services their members. */
export function applyAutoLayout(
  document: DmnDocument,
  { diagramIndex }: { readonly diagramIndex: number },
): DmnDocument {
  const edit = beginDiagramEdit(document, diagramIndex);
  const { diagram } = edit;
  const shapes = diagram.shapes.map((shape) => ({
    key: shape.key,
    element: getElement(edit.document, shape.elementKey),
    current: shape,
  }));
  const layout = computeDiagramLayout({ shapes, edges: diagram.edges.slice() });
  return writeGeometry(edit, omitUnchangedGeometry(diagram, layout));
}
