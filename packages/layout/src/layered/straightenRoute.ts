import type { Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import { getItem } from '../lookup';
import { isBorder, type Route, type Vertex } from './layeredGraph';

/** The vertical distance that a straightened edge keeps from another edge, and from anything else. */
const EDGE_CLEARANCE_PT = 5;
const NODE_CLEARANCE_PT = 10;
const MAX_LEVELING_DISTANCE_PT = 30;

interface Line extends Segment {
  readonly slope: number;
}

/** A waypoint, with the index in the route's vertices of the vertex in whose layer it lies. */
export interface RoutePoint extends Point {
  readonly vertexIndex: number;
}

/**
 * Removes the bends that a straight line can replace. The line must pass every layer between the same two vertices
 * as before, so it neither hits a node nor adds a crossing.
 */
export function straightenRoute(route: Route, points: readonly RoutePoint[]): readonly RoutePoint[] {
  if (points.length === 2) return points;
  const vertices = listVertices(route);
  const first = getItem(points, 0);
  const last = getItem(points, points.length - 1);
  if (tryPolyline(vertices, [first, last])) return [first, last];

  const keptPoints = [first];
  for (let index = 1; index < points.length - 1; index++) {
    const previous = getItem(keptPoints, keptPoints.length - 1);
    if (!tryPolyline(vertices, [previous, getItem(points, index + 1)])) keptPoints.push(getItem(points, index));
  }
  keptPoints.push(last);
  return keptPoints;
}

/** Moves the first and the last bend to the height of the adjacent end, where that is a small move into free space. */
export function levelBends(route: Route, points: readonly RoutePoint[]): readonly RoutePoint[] {
  if (points.length === 2) return points;
  const vertices = listVertices(route);
  const leveledPoints = [...points];
  const levelBend = (index: number, { y }: Point): boolean => {
    const bend = getItem(leveledPoints, index);
    if (bend.y === y) return true;
    const leveledBend = { ...bend, y };
    const polyline = [getItem(leveledPoints, index - 1), leveledBend, getItem(leveledPoints, index + 1)];
    if (Math.abs(bend.y - y) > MAX_LEVELING_DISTANCE_PT || !tryPolyline(vertices, polyline)) return false;
    leveledPoints[index] = leveledBend;
    return true;
  };
  const lastIndex = points.length - 1;
  const isFirstLevel = levelBend(1, getItem(points, 0));
  if (lastIndex > 2 || !isFirstLevel) levelBend(lastIndex - 1, getItem(points, lastIndex));
  return leveledPoints;
}

function listVertices({ start, passages, end }: Route): Vertex[] {
  return [start, ...passages, end];
}

/** If the polyline is free, moves the passages along it onto it and returns true. */
function tryPolyline(vertices: readonly Vertex[], polyline: readonly RoutePoint[]): boolean {
  const moves: { passage: Vertex; line: Line }[] = [];
  for (let pointIndex = 1; pointIndex < polyline.length; pointIndex++) {
    const start = getItem(polyline, pointIndex - 1);
    const end = getItem(polyline, pointIndex);
    const line = { start, end, slope: (end.y - start.y) / (end.x - start.x) };
    for (let index = start.vertexIndex; index <= end.vertexIndex; index++) {
      const vertex = getItem(vertices, index);
      if (vertex.layer.right <= start.x || vertex.layer.left >= end.x) continue;
      if (!avoidsNotes(vertex, line) || !isClear(vertex, line, -1) || !isClear(vertex, line, 1)) return false;
      if (vertex.kind === 'passage') moves.push({ passage: vertex, line });
    }
  }
  for (const { passage, line } of moves) {
    passage.y = getLineY(line, getCenterX(passage));
    passage.slope = line.slope;
  }
  return true;
}

/** A note can be wider than its node, and so be in the way of the node's own edges. */
function avoidsNotes(vertex: Vertex, line: Line): boolean {
  if (vertex.noteDistance === Infinity) return true;
  const left = Math.max(line.start.x, getCenterX(vertex) - vertex.width / 2);
  const right = Math.min(line.end.x, getCenterX(vertex) + vertex.width / 2);
  const distance = Math.max(Math.abs(getLineY(line, left) - vertex.y), Math.abs(getLineY(line, right) - vertex.y));
  return left >= right || distance <= vertex.noteDistance - NODE_CLEARANCE_PT;
}

/** Tests whether the line stays clear of the vertices above (`step` -1) or below (`step` 1) `vertex`. */
function isClear(vertex: Vertex, line: Line, step: number): boolean {
  const { layer } = vertex;
  const left = Math.max(layer.left, line.start.x);
  const right = Math.min(layer.right, line.end.x);
  for (let position = vertex.position + step; position >= 0 && position < layer.vertices.length; position += step) {
    const other = getItem(layer.vertices, position);
    // An edge may leave the cluster of its end through the top or the bottom.
    if (isBorder(other) && vertex.kind !== 'passage') continue;
    if (keepsClearance(other, line, step, left, right)) return true;
    if (other.kind !== 'node') return false;
    // A node may be narrower than its layer; then the line can pass its corner, and the next vertex matters too.
    const nodeLeft = Math.max(left, getCenterX(other) - other.width / 2 - 1);
    const nodeRight = Math.min(right, getCenterX(other) + other.width / 2 + 1);
    if (nodeRight - nodeLeft > 2 && !keepsClearance(other, line, step, nodeLeft, nodeRight)) return false;
  }
  return true;
}

function keepsClearance(other: Vertex, line: Line, step: number, left: number, right: number): boolean {
  const extent = step < 0 ? other.extentBelow : other.extentAbove;
  const clearance = extent + (other.kind === 'passage' ? EDGE_CLEARANCE_PT : NODE_CLEARANCE_PT);
  return (
    step * (getVertexY(other, left) - getLineY(line, left)) >= clearance &&
    step * (getVertexY(other, right) - getLineY(line, right)) >= clearance
  );
}

function getLineY({ start, slope }: Line, x: number): number {
  return start.y + slope * (x - start.x);
}

function getVertexY(vertex: Vertex, x: number): number {
  return vertex.y + vertex.slope * (x - getCenterX(vertex));
}

function getCenterX({ layer }: Vertex): number {
  return (layer.left + layer.right) / 2;
}
