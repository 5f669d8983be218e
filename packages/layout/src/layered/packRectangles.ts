import { getBoundingBox, type Bounds, type Size } from '../geometry/bounds';
import { getRequired } from '../lookup';

/** Width divided by height: between a phone in portrait and a desktop window. */
const TARGET_ASPECT_RATIO = 1.2;
/** The row widths to try, relative to the width of a packing that wastes no space. */
const ROW_WIDTH_FACTORS = [0.8, 1, 1.2, 1.4];
const MAX_WIDENING_FACTOR = 1.6;

/** Packs the rectangles in rows, from the tallest to the shortest. Returns their cells in the order of `sizes`. */
export function packRectangles(sizes: readonly Size[], gap: Size): Bounds[] {
  const cellSizes = equalizeWidths(sizes);
  const area = cellSizes.reduce((sum, { width, height }) => sum + (width + gap.width) * (height + gap.height), 0);
  const widestWidth = sizes.reduce((max, { width }) => Math.max(max, width), 0);
  const idealWidth = Math.sqrt(area * TARGET_ASPECT_RATIO);
  return ROW_WIDTH_FACTORS.map((factor) => packRows(cellSizes, gap, Math.max(widestWidth, idealWidth * factor))).reduce(
    (best, packing) => (getViewportWidth(packing) < getViewportWidth(best) ? packing : best),
  );
}

/** Gives rectangles of one height and similar widths the same width, so that their rows form a grid. */
function equalizeWidths(sizes: readonly Size[]): Size[] {
  const maxWidths = new Map<number, number>();
  for (const { width, height } of sizes) maxWidths.set(height, Math.max(width, maxWidths.get(height) ?? 0));
  return sizes.map(({ width, height }) => {
    const maxWidth = getRequired(maxWidths, height);
    return { width: maxWidth <= width * MAX_WIDENING_FACTOR ? maxWidth : width, height };
  });
}

function packRows(sizes: readonly Size[], gap: Size, rowWidth: number): Bounds[] {
  const rectangles = sizes.map(({ width, height }) => ({ x: 0, y: 0, width, height }));
  let x = 0;
  let y = 0;
  let nextRowY = 0;
  for (const rectangle of [...rectangles].sort((first, second) => second.height - first.height)) {
    if (x + rectangle.width > rowWidth) {
      x = 0;
      y = nextRowY;
    }
    rectangle.x = x;
    rectangle.y = y;
    x += Math.ceil(rectangle.width) + gap.width;
    nextRowY = Math.max(nextRowY, y + Math.ceil(rectangle.height) + gap.height);
  }
  return rectangles;
}

/** Returns the width of the smallest viewport of the target aspect ratio that shows all rectangles. */
function getViewportWidth(rectangles: readonly Bounds[]): number {
  const { width, height } = getBoundingBox(rectangles);
  return Math.max(width, height * TARGET_ASPECT_RATIO);
}
