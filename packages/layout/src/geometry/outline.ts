import type { Bounds } from './bounds';
import { interpolatePoints, type Point } from './point';
import { findIntersectionRatio, listSegments, type Segment } from './segment';

export type OutlineKind = 'rectangle' | 'roundedRectangle' | 'stadium' | 'clippedRectangle' | 'document';

export interface Outline {
  readonly kind: OutlineKind;
  readonly bounds: Bounds;
}

/** A vertex of a closed path. With `controls`, a cubic Bézier curve leads to it; otherwise a straight line. */
interface Vertex extends Point {
  readonly controls?: readonly [Point, Point];
}

type Path = readonly [Vertex, ...Vertex[]];

const CORNER_RADIUS_PT = 16;
const CLIPPED_CORNER_PT = 14;
const WAVE_HEIGHT_PT = 14;
/** Distance from a corner to the control points of its quarter circle, as a share of the radius. */
const CIRCLE_CONTROL_RATIO = 0.4477;
const SEGMENTS_PER_CURVE = 8;

/** Returns SVG path data in the coordinates of the outline's bounds. */
export function createOutlinePathData(outline: Outline): string {
  const commands = createPath(outline).map((vertex, index) => {
    if (index === 0) return `M${formatPoint(vertex)}`;
    if (!vertex.controls) return `L${formatPoint(vertex)}`;
    return `C${vertex.controls.map(formatPoint).join(' ')} ${formatPoint(vertex)}`;
  });
  return `${commands.join('')}Z`;
}

/** Approximates the outline by a closed sequence of segments. */
export function listOutlineSegments(outline: Outline): Segment[] {
  const path = createPath(outline);
  const polygon: Point[] = [];
  let previous: Point = path[0];
  for (const vertex of path) {
    if (vertex.controls) {
      for (let step = 1; step < SEGMENTS_PER_CURVE; step++) {
        polygon.push(getCurvePoint(previous, vertex.controls, vertex, step / SEGMENTS_PER_CURVE));
      }
    }
    polygon.push(vertex);
    previous = vertex;
  }
  polygon.push(path[0]);
  return listSegments(polygon);
}

const curvedSegmentsByBounds = new WeakMap<Bounds, { readonly kind: OutlineKind; readonly segments: Segment[] }>();

/** A dragged shape anchors each of its edges on the same bounds, and flattening a curve costs more than the test. */
function getCachedSegments(outline: Outline): readonly Segment[] {
  if (outline.kind === 'rectangle') return listOutlineSegments(outline);
  const cached = curvedSegmentsByBounds.get(outline.bounds);
  if (cached?.kind === outline.kind) return cached.segments;
  const segments = listOutlineSegments(outline);
  curvedSegmentsByBounds.set(outline.bounds, { kind: outline.kind, segments });
  return segments;
}

/** Returns where the ray from `ray.start` through `ray.end` first meets the outline, or undefined if it misses. */
export function findOutlineIntersection(outline: Outline, ray: Segment): Point | undefined {
  let firstRatio = Infinity;
  for (const segment of getCachedSegments(outline)) {
    const ratio = findIntersectionRatio(ray, segment);
    if (ratio !== undefined && ratio >= 0 && ratio < firstRatio) firstRatio = ratio;
  }
  return firstRatio === Infinity ? undefined : interpolatePoints(ray.start, ray.end, firstRatio);
}

function createPath({ kind, bounds }: Outline): Path {
  const shorterSide = Math.min(bounds.width, bounds.height);
  switch (kind) {
    case 'rectangle':
      return createRectanglePath(bounds);
    case 'roundedRectangle':
      return createRoundedPath(bounds, Math.min(CORNER_RADIUS_PT, shorterSide / 2));
    case 'stadium':
      return createRoundedPath(bounds, shorterSide / 2);
    case 'clippedRectangle':
      return createClippedPath(bounds, Math.min(CLIPPED_CORNER_PT, shorterSide / 3));
    case 'document':
      return createDocumentPath(bounds, Math.min(WAVE_HEIGHT_PT, bounds.height / 4));
  }
}

function createRectanglePath({ x, y, width, height }: Bounds): Path {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

function createRoundedPath({ x: left, y: top, width, height }: Bounds, radius: number): Path {
  const right = left + width;
  const bottom = top + height;
  const path: [Vertex, ...Vertex[]] = [{ x: left + radius, y: top }];
  const addCorner = (start: Point, corner: Point, end: Point): void => {
    const firstControl = interpolatePoints(corner, start, CIRCLE_CONTROL_RATIO);
    const secondControl = interpolatePoints(corner, end, CIRCLE_CONTROL_RATIO);
    path.push(start, { x: end.x, y: end.y, controls: [firstControl, secondControl] });
  };
  addCorner({ x: right - radius, y: top }, { x: right, y: top }, { x: right, y: top + radius });
  addCorner({ x: right, y: bottom - radius }, { x: right, y: bottom }, { x: right - radius, y: bottom });
  addCorner({ x: left + radius, y: bottom }, { x: left, y: bottom }, { x: left, y: bottom - radius });
  addCorner({ x: left, y: top + radius }, { x: left, y: top }, { x: left + radius, y: top });
  return path;
}

function createClippedPath({ x, y, width, height }: Bounds, cornerSize: number): Path {
  return [
    { x: x + cornerSize, y },
    { x: x + width, y },
    { x: x + width, y: y + height - cornerSize },
    { x: x + width - cornerSize, y: y + height },
    { x, y: y + height },
    { x, y: y + cornerSize },
  ];
}

function createDocumentPath({ x, y, width, height }: Bounds, waveHeight: number): Path {
  const waveY = y + height - waveHeight / 2;
  // A cubic curve whose control points lie at ±d from its chord deviates from the chord by at most d / √12.
  const controlOffset = (waveHeight / 2) * Math.sqrt(12);
  const crestControl = { x: x + (width * 2) / 3, y: waveY - controlOffset };
  const troughControl = { x: x + width / 3, y: waveY + controlOffset };
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: waveY },
    { x, y: waveY, controls: [crestControl, troughControl] },
  ];
}

function getCurvePoint(start: Point, controls: readonly [Point, Point], end: Point, ratio: number): Point {
  const inverse = 1 - ratio;
  const startWeight = inverse * inverse * inverse;
  const firstWeight = 3 * inverse * inverse * ratio;
  const secondWeight = 3 * inverse * ratio * ratio;
  const endWeight = ratio * ratio * ratio;
  return {
    x: startWeight * start.x + firstWeight * controls[0].x + secondWeight * controls[1].x + endWeight * end.x,
    y: startWeight * start.y + firstWeight * controls[0].y + secondWeight * controls[1].y + endWeight * end.y,
  };
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}
