import type { Point } from './point';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** An axis-aligned rectangle; `x` and `y` are its top-left corner. */
export interface Bounds extends Point, Size {}

export function getCenter({ x, y, width, height }: Bounds): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCenteredBounds(center: Point, { width, height }: Size): Bounds {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function translateBounds({ x, y, width, height }: Bounds, offset: Point): Bounds {
  return { x: x + offset.x, y: y + offset.y, width, height };
}

/** Moves every side outwards by `margin`, or inwards if it is negative. */
export function expandBounds({ x, y, width, height }: Bounds, margin: number): Bounds {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the smallest bounds around all `items`, or empty bounds at the origin if there is none. */
export function getBoundingBox(items: readonly (Point | Bounds)[]): Bounds {
  if (items.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const item of items) {
    left = Math.min(left, item.x);
    top = Math.min(top, item.y);
    right = Math.max(right, 'width' in item ? item.x + item.width : item.x);
    bottom = Math.max(bottom, 'height' in item ? item.y + item.height : item.y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** A point on the border counts as contained. */
export function containsPoint({ x, y, width, height }: Bounds, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return containsPoint(outer, inner) && containsPoint(outer, { x: inner.x + inner.width, y: inner.y + inner.height });
}

/** Bounds that only touch do not intersect. */
export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns the point that has the same relative position in `newBounds` as `point` has in `oldBounds`. */
export function mapPoint(point: Point, oldBounds: Bounds, newBounds: Bounds): Point {
  const scaleX = oldBounds.width === 0 ? 1 : newBounds.width / oldBounds.width;
  const scaleY = oldBounds.height === 0 ? 1 : newBounds.height / oldBounds.height;
  return { x: newBounds.x + (point.x - oldBounds.x) * scaleX, y: newBounds.y + (point.y - oldBounds.y) * scaleY };
}
