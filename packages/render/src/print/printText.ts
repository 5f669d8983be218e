import { escapeUTF8 } from 'entities/escape';
import type { FontRole } from '../text/measureText';
import { appendEllipsis, wrapText } from '../text/wrapText';
import { CONTENT_WIDTH_PX, HEADING_FONT_SIZE_PX, HEADING_LINE_HEIGHT_PX } from './pageMetrics';
import type { PrintBlock } from './types';

/** Phones print with system fonts, whose widths differ slightly from the measured ones. */
const WIDTH_TOLERANCE_RATIO = 1.03;
const MAX_HEADING_LINE_COUNT = 3;

interface WrapParameters {
  readonly font: FontRole;
  readonly fontSizePx: number;
  readonly widthPx: number;
  readonly maxLineCount?: number;
}

/** Returns the width to reserve for text that measures `widthEm`. */
export function getReservedWidthPx(widthEm: number, fontSizePx: number): number {
  return Math.ceil(widthEm * fontSizePx * WIDTH_TOLERANCE_RATIO + 0.01);
}

/** Text is wrapped here and not by the browser, so that the height of every block is known in advance. */
export function wrapPrintText(text: string, parameters: WrapParameters): readonly string[] {
  const { font, fontSizePx, widthPx, maxLineCount = Infinity } = parameters;
  const maxWidthEm = widthPx / fontSizePx / WIDTH_TOLERANCE_RATIO;
  const { lines } = wrapText(text.trim().replaceAll('\t', '  '), font, maxWidthEm);
  if (lines.length <= maxLineCount) return lines;
  return [...lines.slice(0, maxLineCount - 1), appendEllipsis(lines[maxLineCount - 1] ?? '', font, maxWidthEm)];
}

export function renderLines(lines: readonly string[]): string {
  return escapeUTF8(lines.join('\n'));
}

/** Returns one line of `CAPTION_LINE_HEIGHT_PX`. */
export function renderCaption(parts: readonly string[]): string {
  return `<p class="caption">${escapeUTF8(parts.join(' · ').replace(/[\r\n]+/g, ' '))}</p>`;
}

export function createHeading(text: string): PrintBlock {
  const lines = wrapPrintText(text.replace(/\s+/g, ' '), {
    font: 'semibold',
    fontSizePx: HEADING_FONT_SIZE_PX,
    widthPx: CONTENT_WIDTH_PX,
    maxLineCount: MAX_HEADING_LINE_COUNT,
  });
  return { html: `<h2>${renderLines(lines)}</h2>`, heightPx: lines.length * HEADING_LINE_HEIGHT_PX };
}
