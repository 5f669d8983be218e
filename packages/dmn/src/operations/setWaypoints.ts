import { anchorPolyline, roundPoint, type Point } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { addFollowingEdges } from '../diagram/edgeRouting';
import { areEdgesEqual } from '../diagram/projectEdges';
import { getDiagram, getEdge, getEdgeEnd } from '../diagram/queries';
import { getOutline } from '../diagram/shapeGeometry';
import type { GeometryChange } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { applyGeometryChange } from '../editing/geometryChange';

interface SetWaypointsParameters {
  readonly diagramIndex: number;
  readonly edgeKey: NodeKey;
  /** The whole route. Its two ends are moved onto the outlines of their shapes. */
  readonly waypoints: readonly Point[];
}

export function previewWaypoints(
  document: DmnDocument,
  { diagramIndex, edgeKey, waypoints }: SetWaypointsParameters,
): GeometryChange {
  const diagram = getDiagram(document, diagramIndex);
  const edge = getEdge(diagram, edgeKey);
  if (areEdgesEqual({ ...edge, waypoints }, edge)) return { shapes: [], edges: [edge] };
  const source = getOutline(getEdgeEnd(diagram, edge.sourceShapeKey));
  const target = getOutline(getEdgeEnd(diagram, edge.targetShapeKey));
  const roundedWaypoints = waypoints.map((point) => (edge.waypoints.includes(point) ? point : roundPoint(point)));
  const routedEdge = { ...edge, waypoints: anchorPolyline(roundedWaypoints, source, target) };
  return addFollowingEdges(diagram, { shapes: [], edges: [routedEdge] });
}

/** Adds, moves or removes the bends of an edge. */
export function setWaypoints(document: DmnDocument, parameters: SetWaypointsParameters): DmnDocument {
  return applyGeometryChange(document, parameters.diagramIndex, previewWaypoints(document, parameters));
}
