import { getBoundingBox, type Bounds } from './bounds';
import type { Point } from './point';

export type Alignment = 'left' | 'center' | 'right' | 'top' | 'middle' | 'bottom';
export type Axis = 'horizontal' | 'vertical';

/** The axis along which shapes move, and the aligned line as a share of a shape's extent on that axis. */
const ALIGNMENTS: Record<Alignment, { axis: Axis; ratio: number }> = {
  left: { axis: 'horizontal', ratio: 0 },
  center: { axis: 'horizontal', ratio: 0.5 },
  right: { axis: 'horizontal', ratio: 1 },
  top: { axis: 'vertical', ratio: 0 },
  middle: { axis: 'vertical', ratio: 0.5 },
  bottom: { axis: 'vertical', ratio: 1 },
};

/** Returns the coordinate at `ratio` of the extent of `bounds` on `axis`: 0 is the start and 1 the end. */
export function getCoordinate(bounds: Bounds, axis: Axis, ratio: number): number {
  return axis === 'horizontal' ? bounds.x + bounds.width * ratio : bounds.y + bounds.height * ratio;
}

/** Returns, for each of `shapes`, the offset that aligns it with their common bounding box. */
export function getAlignmentOffsets(shapes: readonly Bounds[], alignment: Alignment): Point[] {
  const { axis, ratio } = ALIGNMENTS[alignment];
  const coordinate = getCoordinate(getBoundingBox(shapes), axis, ratio);
  return shapes.map((bounds) => createOffset(axis, coordinate - getCoordinate(bounds, axis, ratio)));
}

/** Returns, for each of `shapes`, the offset that makes the gaps on `axis` equal. The first and last shape stay. */
export function getDistributionOffsets(shapes: readonly Bounds[], axis: Axis): Point[] {
  const offsets: Point[] = shapes.map(() => ({ x: 0, y: 0 }));
  const intervals = shapes
    .map((bounds, index) => ({ index, start: getCoordinate(bounds, axis, 0), end: getCoordinate(bounds, axis, 1) }))
    .sort((first, second) => first.start + first.end - second.start - second.end);
  const first = intervals[0];
  const last = intervals.at(-1);
  if (!first || !last || intervals.length < 3) return offsets;

  const totalExtent = intervals.reduce((sum, { start, end }) => sum + end - start, 0);
  const gap = (last.end - first.start - totalExtent) / (intervals.length - 1);
  let position = first.start;
  for (const { index, start, end } of intervals) {
    offsets[index] = createOffset(axis, Math.round(position - start) + 0);
    position += end - start + gap;
  }
  return offsets;
}

function createOffset(axis: Axis, distance: number): Point {
  return axis === 'horizontal' ? { x: distance, y: 0 } : { x: 0, y: distance };
}
