import type { Bounds } from './bounds';
import { getDistance, interpolatePoints, type Point } from './point';

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}

export function listSegments(polyline: readonly Point[]): Segment[] {
  const segments: Segment[] = [];
  let start: Point | undefined;
  for (const end of polyline) {
    if (start) segments.push({ start, end });
    start = end;
  }
  return segments;
}

export function getDistanceToSegment({ start, end }: Segment, point: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const ratio = squaredLength === 0 ? 0 : ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return getDistance(point, interpolatePoints(start, end, Math.min(1, Math.max(0, ratio))));
}

/**
 * Returns where the infinite line through `line` meets `segment`, as a ratio along `line`: 0 at its start and 1 at
 * its end. Returns undefined if they are parallel or do not meet.
 */
export function findIntersectionRatio(line: Segment, segment: Segment): number | undefined {
  const lineX = line.end.x - line.start.x;
  const lineY = line.end.y - line.start.y;
  const segmentX = segment.end.x - segment.start.x;
  const segmentY = segment.end.y - segment.start.y;
  const determinant = lineX * segmentY - lineY * segmentX;
  if (determinant === 0) return undefined;
  const offsetX = segment.start.x - line.start.x;
  const offsetY = segment.start.y - line.start.y;
  const segmentRatio = (offsetX * lineY - offsetY * lineX) / determinant;
  // The tolerance keeps a line through a polygon's vertex from missing both adjacent segments by a rounding error.
  if (segmentRatio < -1e-9 || segmentRatio > 1 + 1e-9) return undefined;
  return (offsetX * segmentY - offsetY * segmentX) / determinant;
}

/** Tests whether the segment passes through the interior of `bounds`; touching the border does not count. */
export function intersectsSegment(bounds: Bounds, { start, end }: Segment): boolean {
  const right = bounds.x + bounds.width;
  const bottom = bounds.y + bounds.height;
  if (Math.max(start.x, end.x) <= bounds.x || Math.min(start.x, end.x) >= right) return false;
  if (Math.max(start.y, end.y) <= bounds.y || Math.min(start.y, end.y) >= bottom) return false;
  // Separating axis test along the segment's normal.
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const centerDistance = deltaX * (bounds.y + bottom - 2 * start.y) - deltaY * (bounds.x + right - 2 * start.x);
  return Math.abs(centerDistance) < Math.abs(deltaX) * bounds.height + Math.abs(deltaY) * bounds.width;
}

/** Returns the point halfway along the polyline's length. */
export function getPolylineMidpoint(polyline: readonly Point[]): Point {
  const segments = listSegments(polyline);
  let remainingLength = segments.reduce((sum, { start, end }) => sum + getDistance(start, end), 0) / 2;
  for (const { start, end } of segments) {
    const length = getDistance(start, end);
    if (length > 0 && remainingLength <= length) return interpolatePoints(start, end, remainingLength / length);
    remainingLength -= length;
  }
  return polyline[0] ?? { x: 0, y: 0 };
}
