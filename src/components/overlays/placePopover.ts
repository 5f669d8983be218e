import type { Bounds, Point, Size } from '@terrace/layout';

const GAP_PT = 4;
const WINDOW_MARGIN_PT = 8;

interface PlacePopoverParameters {
  readonly anchor: Bounds;
  readonly size: Size;
  readonly windowSize: Size;
}

function clampToWindow(position: number, length: number, windowLength: number): number {
  return Math.max(WINDOW_MARGIN_PT, Math.min(position, windowLength - length - WINDOW_MARGIN_PT));
}

/**
 * Returns the top-left corner of a popover: below `anchor` if it fits there, else above, and always in the window.
 * It is centered on a control, and starts at a pointer position, which is an anchor without width.
 */
export function placePopover({ anchor, size, windowSize }: PlacePopoverParameters): Point {
  const yBelow = anchor.y + anchor.height + GAP_PT;
  const fitsBelow = yBelow + size.height <= windowSize.height - WINDOW_MARGIN_PT;
  const x = anchor.width === 0 ? anchor.x : anchor.x + (anchor.width - size.width) / 2;
  const y = fitsBelow ? yBelow : anchor.y - GAP_PT - size.height;
  return { x: clampToWindow(x, size.width, windowSize.width), y: clampToWindow(y, size.height, windowSize.height) };
}
