import { containsPoint, expandBounds, getCenter } from './bounds';
import { findOutlineIntersection, type Outline } from './outline';
import { getDistance, interpolatePoints, roundPoint, type Point } from './point';

/** An end is kept only if its segment, extended by the depth, gets at least the inset inside the shape's bounds. */
const ENTRY_DEPTH_PT = 16;
const ENTRY_INSET_PT = 4;

/** Returns the polyline through `bendPoints` whose ends lie on the outlines and point at their centers. */
export function connectOutlines(source: Outline, target: Outline, bendPoints: readonly Point[] = []): Point[] {
  return [
    findCentralAnchor(source, bendPoints[0] ?? getCenter(target.bounds)),
    ...bendPoints,
    findCentralAnchor(target, bendPoints.at(-1) ?? getCenter(source.bounds)),
  ];
}

/**
 * Moves both ends of `waypoints` onto the outlines, and keeps the bend points. An end keeps its direction if that
 * leads into its shape, so that edges stay spread along the outline; otherwise it points at the center.
 */
export function anchorPolyline(waypoints: readonly Point[], source: Outline, target: Outline): Point[] {
  const start = waypoints[0];
  const end = waypoints.at(-1);
  if (!start || !end || waypoints.length < 2) return connectOutlines(source, target);
  const bendPoints = waypoints.slice(1, -1);
  const startAim = selectAimPoint(source, start, bendPoints[0] ?? end);
  const endAim = selectAimPoint(target, end, bendPoints.at(-1) ?? startAim);
  return [
    findAnchor(source, startAim, bendPoints[0] ?? endAim),
    ...bendPoints,
    findAnchor(target, endAim, bendPoints.at(-1) ?? startAim),
  ];
}

/** Returns where the ray from `neighbor` through `aimPoint` meets the outline, in whole points. */
export function findAnchor(outline: Outline, aimPoint: Point, neighbor: Point): Point {
  const anchor = findOutlineIntersection(outline, { start: neighbor, end: aimPoint });
  return anchor ? roundPoint(anchor) : findCentralAnchor(outline, neighbor);
}

function findCentralAnchor(outline: Outline, neighbor: Point): Point {
  const center = getCenter(outline.bounds);
  return roundPoint(findOutlineIntersection(outline, { start: center, end: neighbor }) ?? center);
}

function selectAimPoint({ bounds }: Outline, end: Point, neighbor: Point): Point {
  const length = getDistance(neighbor, end);
  if (length === 0 || containsPoint(bounds, neighbor)) return getCenter(bounds);
  const extendedEnd = interpolatePoints(neighbor, end, 1 + ENTRY_DEPTH_PT / length);
  return containsPoint(expandBounds(bounds, -ENTRY_INSET_PT), extendedEnd) ? end : getCenter(bounds);
}
