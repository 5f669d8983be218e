import { containsPoint, expandBounds } from './bounds';
import { listOutlineSegments, type Outline } from './outline';
import type { Point } from './point';
import { findIntersectionRatio, getDistanceToSegment, listSegments } from './segment';

/** Tests whether `point` is inside the outline or at most `tolerance` away from it. */
export function hitsShape(outline: Outline, point: Point, tolerance: number): boolean {
  if (!containsPoint(expandBounds(outline.bounds, tolerance), point)) return false;
  return isInsideOutline(outline, point) || hitsBorder(outline, point, tolerance);
}

/** Tests whether `point` is at most `tolerance` away from the outline, on either side. */
export function hitsBorder(outline: Outline, point: Point, tolerance: number): boolean {
  if (!containsPoint(expandBounds(outline.bounds, tolerance), point)) return false;
  return listOutlineSegments(outline).some((segment) => getDistanceToSegment(segment, point) <= tolerance);
}

interface PolylineHit {
  /** The segment from `polyline[segmentIndex]` to `polyline[segmentIndex + 1]`. */
  readonly segmentIndex: number;
  readonly distance: number;
}

/** Returns the segment nearest to `point`, or undefined if none is within `tolerance`. */
export function findPolylineHit(polyline: readonly Point[], point: Point, tolerance: number): PolylineHit | undefined {
  let nearestHit: PolylineHit | undefined;
  for (const [segmentIndex, segment] of listSegments(polyline).entries()) {
    const distance = getDistanceToSegment(segment, point);
    if (distance <= tolerance && (!nearestHit || distance < nearestHit.distance)) {
      nearestHit = { segmentIndex, distance };
    }
  }
  return nearestHit;
}

/** A vertical line meets every outline kind in one interval, so `point` is inside if it has a crossing on each side. */
function isInsideOutline(outline: Outline, point: Point): boolean {
  const verticalLine = { start: point, end: { x: point.x, y: point.y + 1 } };
  const ratios = listOutlineSegments(outline).flatMap((segment) => findIntersectionRatio(verticalLine, segment) ?? []);
  return ratios.some((ratio) => ratio <= 0) && ratios.some((ratio) => ratio >= 0);
}
