import {
  anchorPolyline,
  containsPoint,
  expandBounds,
  getCenter,
  getDistance,
  intersectsSegment,
  type Outline,
  type Point,
} from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { areListsEqual } from '../model/equality';
import type { ModelIndex } from '../model/modelIndex';
import { getId } from '../model/references';
import type { Connection } from '../model/types';
import { listCandidateConnections } from './candidateConnections';
import type { EdgeGeometry } from './diagramNodes';
import type { DiagramSource } from './diagramSource';
import type { ProjectedShapes } from './projectShapes';
import { getOutline } from './shapeGeometry';
import type { Edge, Shape } from './types';

/** A stored end counts as anchored within this distance outside the bounds, or inside them where outlines curve. */
const OUTER_TOLERANCE_PT = 3;
const INNER_TOLERANCE_PT = { rectangle: 3, curved: 15 };

const NO_GEOMETRY: EdgeGeometry = { waypoints: [], sourceShapeId: undefined, targetShapeId: undefined };

type EdgeEnd = Shape | Edge;

interface EdgeProjection {
  readonly source: DiagramSource;
  readonly edgesByKey: ReadonlyMap<NodeKey, Edge>;
}

export function areEdgesEqual(first: Edge, second: Edge): boolean {
  return (
    first.connectionKey === second.connectionKey &&
    first.sourceShapeKey === second.sourceShapeKey &&
    first.targetShapeKey === second.targetShapeKey &&
    areListsEqual(first.waypoints, second.waypoints, (point, other) => point.x === other.x && point.y === other.y)
  );
}

function touchesOutline({ bounds }: Outline, point: Point): boolean {
  return containsPoint(expandBounds(bounds, OUTER_TOLERANCE_PT), point);
}

/** An end is anchored if it lies on the outline, and its segment does not reach it through the shape. */
function isAnchored(outline: Outline, end: Point, neighbor: Point = end): boolean {
  const innerTolerance = INNER_TOLERANCE_PT[outline.kind === 'rectangle' ? 'rectangle' : 'curved'];
  const interior = expandBounds(outline.bounds, -innerTolerance);
  if (!touchesOutline(outline, end) || containsPoint(interior, end)) return false;
  return containsPoint(outline.bounds, neighbor) || !intersectsSegment(interior, { start: neighbor, end });
}

/** Some tools store the ends at the centers or far sides of the shapes, or reversed, or as they were before a move. */
function repairWaypoints(waypoints: readonly Point[], source: Outline, target: Outline): readonly Point[] {
  const start = waypoints[0];
  const end = waypoints.at(-1);
  if (!start || !end || waypoints.length < 2) return anchorPolyline(waypoints, source, target);
  if (isAnchored(source, start, waypoints[1]) && isAnchored(target, end, waypoints.at(-2))) return waypoints;
  const isReversed = !touchesOutline(source, start) && touchesOutline(target, start) && touchesOutline(source, end);
  return anchorPolyline(isReversed ? waypoints.slice().reverse() : waypoints, source, target);
}

/** Selects among the shapes of one element by the stored shape ID, else by the distance to the stored end. */
function selectShape(
  shapes: readonly Shape[],
  source: DiagramSource,
  shapeId?: string,
  end?: Point,
): Shape | undefined {
  const referencedShape = shapes.find(({ key }) => {
    const node = source.shapes.get(key)?.node;
    return node && shapeId !== undefined && getId(node) === shapeId;
  });
  if (referencedShape || !end) return referencedShape ?? shapes[0];
  const getEndDistance = (shape: Shape): number =>
    touchesOutline(getOutline(shape), end) ? 0 : getDistance(getCenter(shape.bounds), end);
  return shapes.reduce((nearest, shape) => (getEndDistance(shape) < getEndDistance(nearest) ? shape : nearest));
}

/** Returns the edges by key: one per stored edge, and one for every other connection whose ends are visible. */
export function projectEdges(
  source: DiagramSource,
  index: ModelIndex,
  { shapesByKey, furtherShapes, changedKeys }: ProjectedShapes,
  previous: EdgeProjection | undefined,
): Map<NodeKey, Edge> {
  const edgesByKey = new Map<NodeKey, Edge>();
  const storedEdges = source.edges;
  const previousStoredEdges = previous?.source.edges;
  const previousEdges = previous?.edgesByKey;
  let storedCount = 0;

  function findEnd(endKey: NodeKey | undefined, shapeId?: string, end?: Point): EdgeEnd | undefined {
    if (endKey === undefined) return undefined;
    const firstShape = shapesByKey.get(endKey);
    const otherShapes = furtherShapes.get(endKey);
    if (!otherShapes) return firstShape ?? edgesByKey.get(endKey);
    return selectShape(firstShape ? [firstShape, ...otherShapes] : otherShapes, source, shapeId, end);
  }

  function addEdge(key: NodeKey, connection: Connection, geometry = NO_GEOMETRY): void {
    const { waypoints: storedWaypoints } = geometry;
    const sourceEnd = findEnd(connection.sourceKey, geometry.sourceShapeId, storedWaypoints[0]);
    const targetEnd = findEnd(connection.targetKey, geometry.targetShapeId, storedWaypoints.at(-1));
    if (!sourceEnd || !targetEnd) return;
    const edge: Edge = {
      key,
      connectionKey: connection.key,
      kind: connection.kind,
      sourceShapeKey: sourceEnd.key,
      targetShapeKey: targetEnd.key,
      waypoints: repairWaypoints(storedWaypoints, getOutline(sourceEnd), getOutline(targetEnd)),
    };
    const previousEdge = previousEdges?.get(key);
    edgesByKey.set(key, previousEdge && areEdgesEqual(edge, previousEdge) ? previousEdge : edge);
  }

  function addFirstEdge(connection: Connection): void {
    const { key, sourceKey, targetKey } = connection;
    const geometry = storedEdges.get(key)?.geometry;
    if (geometry) storedCount += 1;
    const previousEdge = previousEdges?.get(key);
    const isUnchanged =
      previousEdge !== undefined &&
      previousEdge.sourceShapeKey === sourceKey &&
      previousEdge.targetShapeKey === targetKey &&
      !changedKeys.has(sourceKey) &&
      !changedKeys.has(targetKey) &&
      previousStoredEdges?.get(key)?.geometry === geometry &&
      (connection.kind !== 'association' || (shapesByKey.has(sourceKey) && shapesByKey.has(targetKey)));
    if (isUnchanged) edgesByKey.set(key, previousEdge);
    else addEdge(key, connection, geometry);
  }

  // Associations come second, because they can end on the edge of a requirement.
  const associations: Connection[] = [];
  for (const connection of listCandidateConnections(index, source)) {
    if (connection.kind === 'association') associations.push(connection);
    else addFirstEdge(connection);
  }
  associations.forEach(addFirstEdge);
  if (storedCount === storedEdges.size) return edgesByKey;
  storedEdges.forEach(({ connectionKey, geometry }, key) => {
    const connection = key === connectionKey ? undefined : index.connectionsByKey.get(connectionKey);
    if (connection) addEdge(key, connection, geometry);
  });
  return edgesByKey;
}
