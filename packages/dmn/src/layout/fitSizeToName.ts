import type { Size } from '@terrace/layout';

/** Estimates for the label font. The renderer measures exactly, and shrinks a label that needs a little more. */
const CHARACTER_WIDTH_PT = 7.5;
const LINE_HEIGHT_PT = 18;
const HORIZONTAL_PADDING_PT = 24;
const VERTICAL_PADDING_PT = 20;
/** Wrapping at word boundaries fills about this share of a line. */
const LINE_FILL_RATIO = 0.85;
/** From this code unit on, characters are mostly East Asian and about twice as wide. */
const FIRST_WIDE_CODE_UNIT = 0x2e80;

/** Sizes grow in coarse steps, so that the shapes of a diagram share a few of them. */
const WIDTH_STEP_PT = 40;
const HEIGHT_STEP_PT = 20;
const MAX_WIDTH_PT = 320;
const MAX_HEIGHT_PT = 320;

/** Returns `minimumSize`, made wider and then taller until `name` fits without a broken word. */
export function fitSizeToName(minimumSize: Size, name: string): Size {
  const paragraphWidths = name.trim().split('\n').map(estimateTextWidth);
  const wordWidth = name.split(/[\s\-/\u2e80-\uffff]/).reduce((max, word) => Math.max(max, estimateTextWidth(word)), 0);
  let { width, height } = minimumSize;
  const isTooNarrow = (): boolean => wordWidth > width - HORIZONTAL_PADDING_PT;
  const isTooLow = (): boolean => countLines(paragraphWidths, width) * LINE_HEIGHT_PT > height - VERTICAL_PADDING_PT;
  const hasWrappedLine = (): boolean => countLines(paragraphWidths, width) > paragraphWidths.length;
  while (width + WIDTH_STEP_PT <= MAX_WIDTH_PT && (isTooNarrow() || (isTooLow() && hasWrappedLine()))) {
    width += WIDTH_STEP_PT;
  }
  while (height + HEIGHT_STEP_PT <= MAX_HEIGHT_PT && isTooLow()) height += HEIGHT_STEP_PT;
  return { width, height };
}

/** Returns the width of a group or an expanded service whose title shows `name` on one line. */
export function getTitleWidth(name: string): number {
  return Math.min(MAX_WIDTH_PT * 2, Math.ceil(estimateTextWidth(name)) + 2 * HORIZONTAL_PADDING_PT);
}

function countLines(paragraphWidths: readonly number[], shapeWidth: number): number {
  const lineWidth = shapeWidth - HORIZONTAL_PADDING_PT;
  return paragraphWidths.reduce(
    (count, width) => count + (width <= lineWidth ? 1 : Math.ceil(width / (lineWidth * LINE_FILL_RATIO))),
    0,
  );
}

function estimateTextWidth(text: string): number {
  const trimmedText = text.trim();
  let width = 0;
  for (let index = 0; index < trimmedText.length; index++) {
    width += trimmedText.charCodeAt(index) < FIRST_WIDE_CODE_UNIT ? CHARACTER_WIDTH_PT : 2 * CHARACTER_WIDTH_PT;
  }
  return width;
}
