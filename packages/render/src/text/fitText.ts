import type { FontRole } from './measureText';
import { appendEllipsis, BreakLevel, wrapText } from './wrapText';

/** Line height as a multiple of the font size. */
export const LINE_HEIGHT_RATIO = 1.25;

/** Text is cut here before it is measured, so that a huge annotation costs no more than a large one. */
const MAX_TEXT_LENGTH = 4000;

export interface FitTextParameters {
  readonly font: FontRole;
  /** Sizes to try, largest first. */
  readonly fontSizes: readonly [number, ...number[]];
  readonly width: number;
  readonly height: number;
}

interface FittedText {
  readonly lines: readonly string[];
  readonly fontSize: number;
  readonly isTruncated: boolean;
}

/** Files indent the lines of a text like the XML around it. */
function collapseSpaces(text: string): string {
  return text
    .replace(/[ \t]+/g, ' ')
    .replace(/^ /gm, '')
    .trim();
}

function getMaxLineCount(height: number, fontSize: number): number {
  return Math.max(1, Math.floor(height / (fontSize * LINE_HEIGHT_RATIO)));
}

/**
 * Fits `text` into a box, at the largest size that splits no word. Failing that it splits words, and as the last
 * resort it truncates at the smallest size.
 */
export function fitText(text: string, { font, fontSizes, width, height }: FitTextParameters): FittedText {
  const measuredText = collapseSpaces(text.slice(0, MAX_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, ''));
  const isComplete = text.length <= MAX_TEXT_LENGTH;
  let best: { fittedText: FittedText; breakLevel: BreakLevel } | undefined;
  let smallest: FittedText = { lines: [], fontSize: fontSizes[0], isTruncated: false };

  for (const fontSize of fontSizes) {
    const { lines, breakLevel } = wrapText(measuredText, font, width / fontSize);
    smallest = { lines, fontSize, isTruncated: false };
    if (!isComplete || lines.length > getMaxLineCount(height, fontSize)) continue;
    if (breakLevel === BreakLevel.word) return smallest;
    if (!best || breakLevel < best.breakLevel) best = { fittedText: smallest, breakLevel };
  }
  if (best) return best.fittedText;

  const { fontSize } = smallest;
  const keptLines = smallest.lines.slice(0, getMaxLineCount(height, fontSize));
  const lastLine = appendEllipsis(keptLines.pop() ?? '', font, width / fontSize);
  return { lines: [...keptLines, lastLine], fontSize, isTruncated: true };
}
