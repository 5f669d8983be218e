import type { Bounds, Point } from '@terrace/layout';
import { alignViewport, scaleZoom, toDiagramPoint, type Viewport } from '../viewport/viewport';

/** The width of the strip along the border in which a drag scrolls the canvas. */
const AUTO_SCROLL_ZONE_PT = 36;
const AUTO_SCROLL_SPEED_PT_PER_MS = 0.6;
/** A drag that starts in the strip must move this far towards the border before it scrolls. */
const AUTO_SCROLL_TRAVEL_PT = 16;

export interface Touch extends Point {
  readonly id: number;
}

function getCentroid(points: readonly Point[]): Point {
  'worklet';
  const sum = points.reduce((total, { x, y }) => ({ x: total.x + x, y: total.y + y }), { x: 0, y: 0 });
  return { x: sum.x / points.length, y: sum.y / points.length };
}

function getSpread(points: readonly Point[], centroid: Point): number {
  'worklet';
  return points.reduce((total, { x, y }) => total + Math.hypot(x - centroid.x, y - centroid.y), 0);
}

/** Returns the viewport that keeps the diagram under the touches that are in both lists. Two or more also zoom. */
export function followTouches(
  viewport: Viewport,
  previousTouches: readonly Touch[],
  touches: readonly Touch[],
  minZoom: number,
): Viewport {
  'worklet';
  const starts = previousTouches.filter(({ id }) => touches.some((touch) => touch.id === id));
  const ends = touches.filter(({ id }) => starts.some((touch) => touch.id === id));
  if (starts.length === 0) return viewport;
  const startCentroid = getCentroid(starts);
  const endCentroid = getCentroid(ends);
  const startSpread = getSpread(starts, startCentroid);
  const factor = startSpread > 0 ? getSpread(ends, endCentroid) / startSpread : 1;
  const zoom = scaleZoom(viewport.zoom, factor, minZoom);
  return alignViewport(toDiagramPoint(viewport, startCentroid), endCentroid, zoom);
}

function getAxisVelocity(pressPosition: number, position: number, start: number, length: number): number {
  'worklet';
  const startDepth = position <= pressPosition - AUTO_SCROLL_TRAVEL_PT ? start + AUTO_SCROLL_ZONE_PT - position : 0;
  const endDepth =
    position >= pressPosition + AUTO_SCROLL_TRAVEL_PT ? position - (start + length - AUTO_SCROLL_ZONE_PT) : 0;
  const depth = Math.max(0, startDepth) - Math.max(0, endDepth);
  return AUTO_SCROLL_SPEED_PT_PER_MS * Math.max(-1, Math.min(1, depth / AUTO_SCROLL_ZONE_PT));
}

/** Returns how fast the viewport shifts, in points per millisecond, while a drag is at `point` of the view. */
export function getAutoScrollVelocity(pressPoint: Point, point: Point, area: Bounds): Point {
  'worklet';
  return {
    x: getAxisVelocity(pressPoint.x, point.x, area.x, area.width),
    y: getAxisVelocity(pressPoint.y, point.y, area.y, area.height),
  };
}
