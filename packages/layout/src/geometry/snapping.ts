import { findPartitionIndex } from '../findPartitionIndex';
import { getCoordinate, type Axis } from './alignment';
import { getBoundingBox, translateBounds, type Bounds } from './bounds';
import type { Point } from './point';
import type { Segment } from './segment';

export const GRID_SIZE_PT = 10;

/** Center, start and end of a shape. The center comes first, so that it has priority at equal distance. */
const SNAP_RATIOS = [0.5, 0, 1];

/** The shapes that have their center, start or end at `coordinate`. */
interface SnapLine {
  readonly coordinate: number;
  readonly shapes: Bounds[];
}

/** For each axis and each entry of SNAP_RATIOS, the lines in ascending order. */
type SnapIndex = Readonly<Record<Axis, readonly (readonly SnapLine[])[]>>;

export interface Snap {
  /** The correction to add to the dragged position. */
  readonly offset: Point;
  /** One line for each axis that snapped to a neighbor; none for the grid. */
  readonly guides: readonly Segment[];
}

interface AxisSnap {
  readonly offset: number;
  readonly line?: SnapLine;
}

/** Indexes the shapes that stay in place. Call it once per drag; each snap is then a binary search. */
export function createSnapIndex(neighbors: readonly Bounds[]): SnapIndex {
  return {
    horizontal: SNAP_RATIOS.map((ratio) => listSnapLines(neighbors, 'horizontal', ratio)),
    vertical: SNAP_RATIOS.map((ratio) => listSnapLines(neighbors, 'vertical', ratio)),
  };
}

/** Snaps each axis to the same side or the center of a neighbor within `tolerance`, and otherwise to the grid. */
export function snapBounds(index: SnapIndex, bounds: Bounds, tolerance: number): Snap {
  const horizontal = snapAxis(index, bounds, 'horizontal', tolerance);
  const vertical = snapAxis(index, bounds, 'vertical', tolerance);
  const offset = { x: horizontal.offset, y: vertical.offset };
  const snappedBounds = translateBounds(bounds, offset);
  const guides: Segment[] = [];
  if (horizontal.line) {
    const x = horizontal.line.coordinate;
    const { y, height } = getBoundingBox([snappedBounds, ...horizontal.line.shapes]);
    guides.push({ start: { x, y }, end: { x, y: y + height } });
  }
  if (vertical.line) {
    const y = vertical.line.coordinate;
    const { x, width } = getBoundingBox([snappedBounds, ...vertical.line.shapes]);
    guides.push({ start: { x, y }, end: { x: x + width, y } });
  }
  return { offset, guides };
}

/** Snaps a resize corner or a bend point to any side or center of a neighbor, and otherwise to the grid. */
export function snapPoint(index: SnapIndex, { x, y }: Point, tolerance: number): Snap {
  return snapBounds(index, { x, y, width: 0, height: 0 }, tolerance);
}

export function snapToGrid(coordinate: number): number {
  return Math.round(coordinate / GRID_SIZE_PT) * GRID_SIZE_PT + 0;
}

function listSnapLines(shapes: readonly Bounds[], axis: Axis, ratio: number): SnapLine[] {
  const linesByCoordinate = new Map<number, SnapLine>();
  for (const bounds of shapes) {
    const coordinate = getCoordinate(bounds, axis, ratio);
    const line = linesByCoordinate.get(coordinate);
    if (line) line.shapes.push(bounds);
    else linesByCoordinate.set(coordinate, { coordinate, shapes: [bounds] });
  }
  return [...linesByCoordinate.values()].sort((first, second) => first.coordinate - second.coordinate);
}

function snapAxis(index: SnapIndex, bounds: Bounds, axis: Axis, tolerance: number): AxisSnap {
  let nearestSnap: AxisSnap | undefined;
  for (const [ratioIndex, ratio] of SNAP_RATIOS.entries()) {
    const coordinate = getCoordinate(bounds, axis, ratio);
    for (const line of findAdjacentLines(index[axis][ratioIndex] ?? [], coordinate)) {
      const offset = line.coordinate - coordinate;
      const isNearest = !nearestSnap || Math.abs(offset) < Math.abs(nearestSnap.offset);
      if (isNearest && Math.abs(offset) <= tolerance) nearestSnap = { offset, line };
    }
  }
  const start = getCoordinate(bounds, axis, 0);
  return nearestSnap ?? { offset: snapToGrid(start) - start };
}

/** Returns the last line before `coordinate` and the first one from it on. */
function findAdjacentLines(lines: readonly SnapLine[], coordinate: number): SnapLine[] {
  const nextIndex = findPartitionIndex(lines, (line) => line.coordinate < coordinate);
  return lines.slice(Math.max(0, nextIndex - 1), nextIndex + 1);
}
