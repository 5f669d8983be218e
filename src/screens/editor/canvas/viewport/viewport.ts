import { getCenter, type Bounds, type Point } from '@terrace/layout';

/** Maps diagram coordinates to the canvas view's: `viewPoint = diagramPoint * zoom + (x, y)`. */
export interface Viewport extends Point {
  readonly zoom: number;
}

/** The widths of the canvas's sides that bars, sheets or the keyboard cover, in points. */
export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

const MAX_ZOOM = 4;
/** Android takes a view's transform as singular below a scale of about 0.003. */
const MIN_FIT_ZOOM = 0.005;

/** How far the painted scene reaches beyond each side of the view. */
export const OVERSCAN_PT = 128;

export function toDiagramPoint(viewport: Viewport, viewPoint: Point): Point {
  'worklet';
  return { x: (viewPoint.x - viewport.x) / viewport.zoom, y: (viewPoint.y - viewport.y) / viewport.zoom };
}

export function toViewPoint(viewport: Viewport, diagramPoint: Point): Point {
  'worklet';
  return { x: diagramPoint.x * viewport.zoom + viewport.x, y: diagramPoint.y * viewport.zoom + viewport.y };
}

export function toDiagramBounds(viewport: Viewport, bounds: Bounds): Bounds {
  const { zoom } = viewport;
  return { ...toDiagramPoint(viewport, bounds), width: bounds.width / zoom, height: bounds.height / zoom };
}

export function toViewBounds(viewport: Viewport, bounds: Bounds): Bounds {
  const { zoom } = viewport;
  return { ...toViewPoint(viewport, bounds), width: bounds.width * zoom, height: bounds.height * zoom };
}

export function isSameViewport(first: Viewport, second: Viewport): boolean {
  'worklet';
  return first.x === second.x && first.y === second.y && first.zoom === second.zoom;
}

/** Returns the viewport that shows `diagramPoint` at `viewPoint`. */
export function alignViewport(diagramPoint: Point, viewPoint: Point, zoom: number): Viewport {
  'worklet';
  return { x: viewPoint.x - diagramPoint.x * zoom, y: viewPoint.y - diagramPoint.y * zoom, zoom };
}

/** A `currentZoom` that is already below `minZoom` is kept, so that the view does not jump. */
export function scaleZoom(currentZoom: number, factor: number, minZoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(currentZoom * factor, Math.min(minZoom, currentZoom)));
}

/** Changes the zoom and keeps the diagram point under `viewPoint` in position. */
export function zoomViewport(viewport: Viewport, viewPoint: Point, zoom: number): Viewport {
  return alignViewport(toDiagramPoint(viewport, viewPoint), viewPoint, zoom);
}

/** Centers `content` in `area`, which is in view coordinates, at no more than `maxZoom`. */
export function fitViewport(content: Bounds, area: Bounds, maxZoom: number): Viewport {
  const zoom = Math.min(maxZoom, area.width / content.width, area.height / content.height);
  return alignViewport(getCenter(content), getCenter(area), Math.max(zoom, MIN_FIT_ZOOM));
}

/** Returns the shortest shift that brings an interval into the area, or that centers one which is too long. */
function getRevealOffset(start: number, length: number, areaStart: number, areaLength: number): number {
  if (length > areaLength) return areaStart + areaLength / 2 - (start + length / 2);
  return Math.max(0, areaStart - start) + Math.min(0, areaStart + areaLength - (start + length));
}

/** Scrolls no further than is needed to bring `viewBounds` into `area`. */
export function scrollIntoArea(viewport: Viewport, viewBounds: Bounds, area: Bounds): Viewport {
  return {
    x: viewport.x + getRevealOffset(viewBounds.x, viewBounds.width, area.x, area.width),
    y: viewport.y + getRevealOffset(viewBounds.y, viewBounds.height, area.y, area.height),
    zoom: viewport.zoom,
  };
}

/** Moves `bounds` into `area` by the shortest distance. */
export function clampBounds(bounds: Bounds, area: Bounds): Bounds {
  const offset = scrollIntoArea({ x: 0, y: 0, zoom: 1 }, bounds, area);
  return { ...bounds, x: bounds.x + offset.x, y: bounds.y + offset.y };
}

/** Returns the part of `bounds` inside `area`, which has no width or height when they are apart. */
export function clipBounds(bounds: Bounds, area: Bounds): Bounds {
  const x = Math.max(bounds.x, area.x);
  const y = Math.max(bounds.y, area.y);
  const right = Math.min(bounds.x + bounds.width, area.x + area.width);
  const bottom = Math.min(bounds.y + bounds.height, area.y + area.height);
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

/** Tests whether a scene painted for `painted` still fills a view of `width` and `height` that shows `live`. */
export function coversView(painted: Viewport, live: Viewport, width: number, height: number): boolean {
  'worklet';
  const start = toViewPoint(painted, toDiagramPoint(live, { x: 0, y: 0 }));
  const end = toViewPoint(painted, toDiagramPoint(live, { x: width, y: height }));
  return Math.min(start.x, start.y) >= -OVERSCAN_PT && Math.max(end.x - width, end.y - height) <= OVERSCAN_PT;
}
