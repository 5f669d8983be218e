import type { Size } from '../geometry/bounds';
import type { Point } from '../geometry/point';

/** Width divided by height: between a phone in portrait and a desktop window. */
const TARGET_ASPECT_RATIO = 1.2;

/** Returns the top-left corner of each rectangle, packed in rows from the tallest to the shortest. */
export function packRectangles(sizes: readonly Size[], gap: number): Point[] {
  const area = sizes.reduce((sum, { width, height }) => sum + (width + gap) * (height + gap), 0);
  const rowWidth = sizes.reduce((max, { width }) => Math.max(max, width), Math.sqrt(area * TARGET_ASPECT_RATIO));
  const rectangles = sizes
    .map(({ width, height }, index) => ({ width, height, index }))
    .sort((first, second) => second.height - first.height);

  const corners: Point[] = sizes.map(() => ({ x: 0, y: 0 }));
  let x = 0;
  let y = 0;
  let nextRowY = 0;
  for (const { width, height, index } of rectangles) {
    if (x + width > rowWidth) {
      x = 0;
      y = nextRowY;
    }
    corners[index] = { x, y };
    x += Math.ceil(width) + gap;
    nextRowY = Math.max(nextRowY, y + Math.ceil(height) + gap);
  }
  return corners;
}
