import {
  addPoints,
  anchorPolyline,
  connectOutlines,
  getDistance,
  mapPoint,
  roundPoint,
  subtractPoints,
  type Outline,
  type Point,
} from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { appendToList, indexByKey } from '../model/maps';
import { listElementConnections } from '../model/queries';
import type { ConnectionKind } from '../model/types';
import { getEdgeEnd } from './queries';
import { getOutline } from './shapeGeometry';
import type { Diagram, Edge, GeometryChange, Shape } from './types';

/** Shapes move by whole points; a smaller difference between two offsets is floating-point noise. */
const SAME_OFFSET_TOLERANCE_PT = 0.001;

interface EndChange {
  readonly previous: Outline;
  readonly current: Outline;
  readonly isResized: boolean;
  readonly offset: Point;
}

const adjacencies = new WeakMap<readonly Edge[], ReadonlyMap<NodeKey, readonly Edge[]>>();

function getAdjacency({ edges }: Diagram): ReadonlyMap<NodeKey, readonly Edge[]> {
  const cachedLists = adjacencies.get(edges);
  if (cachedLists) return cachedLists;
  const lists = new Map<NodeKey, Edge[]>();
  edges.forEach((edge) => {
    appendToList(lists, edge.sourceShapeKey, edge);
    appendToList(lists, edge.targetShapeKey, edge);
  });
  adjacencies.set(edges, lists);
  return lists;
}

/** Lists the edges that end on `endKeys`, then the associations that end on those edges. */
export function listAttachedEdges(diagram: Diagram, endKeys: readonly NodeKey[]): Edge[] {
  const adjacency = getAdjacency(diagram);
  const attachedEdges = new Set(endKeys.flatMap((key) => adjacency.get(key) ?? []));
  // Adding again moves an association behind the edge that it ends on.
  for (const { key } of Array.from(attachedEdges)) {
    for (const association of adjacency.get(key) ?? []) {
      attachedEdges.delete(association);
      attachedEdges.add(association);
    }
  }
  return Array.from(attachedEdges);
}

export function createEdge(connectionKey: NodeKey, kind: ConnectionKind, source: Shape, target: Shape): Edge {
  return {
    key: connectionKey,
    connectionKey,
    kind,
    sourceShapeKey: source.key,
    targetShapeKey: target.key,
    waypoints: connectOutlines(getOutline(source), getOutline(target)),
  };
}

export function translateEdge(edge: Edge, offset: Point): Edge {
  return { ...edge, waypoints: edge.waypoints.map((point) => addPoints(point, offset)) };
}

function followEnds(diagram: Diagram, edge: Edge, changedEnds: ReadonlyMap<NodeKey, Shape | Edge>): Edge {
  const readEnd = (endKey: NodeKey): EndChange => {
    const previous = getOutline(getEdgeEnd(diagram, endKey));
    const changedEnd = changedEnds.get(endKey);
    const current = changedEnd ? getOutline(changedEnd) : previous;
    const isResized =
      current.bounds.width !== previous.bounds.width || current.bounds.height !== previous.bounds.height;
    return { previous, current, isResized, offset: subtractPoints(current.bounds, previous.bounds) };
  };
  const source = readEnd(edge.sourceShapeKey);
  const target = readEnd(edge.targetShapeKey);
  const isTranslation =
    !source.isResized && !target.isResized && getDistance(source.offset, target.offset) < SAME_OFFSET_TOLERANCE_PT;
  if (isTranslation) return translateEdge(edge, roundPoint(source.offset));
  const lastIndex = edge.waypoints.length - 1;
  const waypoints = edge.waypoints.map((point, index) => {
    if (index === 0) return mapPoint(point, source.previous.bounds, source.current.bounds);
    return index === lastIndex ? mapPoint(point, target.previous.bounds, target.current.bounds) : point;
  });
  return { ...edge, waypoints: anchorPolyline(waypoints, source.current, target.current) };
}

/** Completes `change` with the edges that follow its shapes and edges. The cost is proportional to what moves. */
export function addFollowingEdges(diagram: Diagram, change: GeometryChange): GeometryChange {
  const changedEnds = new Map<NodeKey, Shape | Edge>();
  for (const shape of change.shapes) changedEnds.set(shape.key, shape);
  for (const edge of change.edges) changedEnds.set(edge.key, edge);
  const edges = change.edges.slice();
  for (const edge of listAttachedEdges(diagram, Array.from(changedEnds.keys()))) {
    if (changedEnds.has(edge.key)) continue;
    const followingEdge = followEnds(diagram, edge, changedEnds);
    changedEnds.set(edge.key, followingEdge);
    edges.push(followingEdge);
  }
  return { shapes: change.shapes, edges };
}

/** Completes `change` with an edge for each connection that its new shapes make visible. */
export function addRevealedEdges(document: DmnDocument, diagram: Diagram, change: GeometryChange): GeometryChange {
  const changedShapes = indexByKey(change.shapes);
  const findShape = (key: NodeKey | undefined): Shape | undefined =>
    key === undefined ? undefined : (changedShapes.get(key) ?? diagram.shapesByKey.get(key));
  const edgesByKey = indexByKey(change.edges);
  for (const { elementKey } of change.shapes) {
    for (const { key, kind, sourceKey, targetKey } of listElementConnections(document, elementKey)) {
      const source = findShape(sourceKey);
      const target = findShape(targetKey);
      const isRevealed = source && target && !edgesByKey.has(key) && !diagram.edgesByKey.has(key);
      if (isRevealed) edgesByKey.set(key, createEdge(key, kind, source, target));
    }
  }
  return { shapes: change.shapes, edges: Array.from(edgesByKey.values()) };
}
