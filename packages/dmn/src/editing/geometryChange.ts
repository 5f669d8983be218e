import { beginDiagramEdit, writeGeometry, type DiagramEdit } from '../diagram/diagramEdit';
import { areEdgesEqual } from '../diagram/projectEdges';
import { areShapesEqual } from '../diagram/projectShapes';
import { getDiagram } from '../diagram/queries';
import type { Diagram, GeometryChange } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { updateServiceMembership } from './serviceMembership';

export function omitUnchangedGeometry(diagram: Diagram, { shapes, edges }: GeometryChange): GeometryChange {
  return {
    shapes: shapes.filter((shape) => {
      const previous = diagram.shapesByKey.get(shape.key);
      return !previous || !areShapesEqual(shape, previous);
    }),
    edges: edges.filter((edge) => {
      const previous = diagram.edgesByKey.get(edge.key);
      return !previous || !areEdgesEqual(edge, previous);
    }),
  };
}

/** Ends an edit: writes `change`, then updates the members and inputs of the decision services. */
export function commitDiagramEdit(edit: DiagramEdit, change: GeometryChange): DmnDocument {
  const { index, diagram } = edit;
  return updateServiceMembership(writeGeometry(edit, change), { index, diagram, changedShapes: change.shapes });
}

/** Writes a previewed change. One that changes nothing returns `document`, and leaves a generated layout unstored. */
export function applyGeometryChange(document: DmnDocument, diagramIndex: number, change: GeometryChange): DmnDocument {
  const effectiveChange = omitUnchangedGeometry(getDiagram(document, diagramIndex), change);
  if (effectiveChange.shapes.length === 0 && effectiveChange.edges.length === 0) return document;
  return commitDiagramEdit(beginDiagramEdit(document, diagramIndex), effectiveChange);
}
