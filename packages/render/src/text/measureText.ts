import interAdvanceWidths from './interAdvanceWidths.json';

/** Inter in two weights, and JetBrains Mono. */
export type FontRole = 'regular' | 'semibold' | 'monospace';

/** Advance widths are in thousandths of the font size. */
const UNITS_PER_EM = 1000;
const MONOSPACE_ADVANCE = 600;
// Scripts outside the table are drawn by a system font, so these are upper estimates.
const FULL_WIDTH_ADVANCE = 1000;
const EMOJI_ADVANCE = 1280;
const DEFAULT_ADVANCE = 680;

/** Combining marks, the zero-width characters, variation selectors and skin tone modifiers. */
export function isZeroWidth(codePoint: number): boolean {
  return (
    (codePoint >= 0x300 && codePoint <= 0x36f) ||
    (codePoint >= 0x200b && codePoint <= 0x200f) ||
    codePoint === 0x3099 ||
    codePoint === 0x309a ||
    (codePoint >= 0xfe00 && codePoint <= 0xfe0f) ||
    (codePoint >= 0x1f3fb && codePoint <= 0x1f3ff)
  );
}

/** Chinese, Japanese and Korean characters, which fill an em square. */
export function isFullWidth(codePoint: number): boolean {
  return (
    (codePoint >= 0x2e80 && codePoint <= 0xd7af) ||
    (codePoint >= 0xf900 && codePoint <= 0xfaff) ||
    (codePoint >= 0xff00 && codePoint <= 0xffef) ||
    (codePoint >= 0x20000 && codePoint <= 0x3ffff)
  );
}

function isEmoji(codePoint: number): boolean {
  return (codePoint >= 0x2600 && codePoint <= 0x27bf) || (codePoint >= 0x1f000 && codePoint <= 0x1faff);
}

function getAdvance(codePoint: number, font: FontRole): number {
  if (font !== 'monospace') {
    for (const { firstCodePoint, widths } of interAdvanceWidths[font]) {
      const advance = codePoint >= firstCodePoint ? widths[codePoint - firstCodePoint] : undefined;
      if (advance !== undefined) return advance;
    }
  }
  if (isZeroWidth(codePoint)) return 0;
  if (isFullWidth(codePoint)) return FULL_WIDTH_ADVANCE;
  if (isEmoji(codePoint)) return EMOJI_ADVANCE;
  return font === 'monospace' ? MONOSPACE_ADVANCE : DEFAULT_ADVANCE;
}

/** Returns the width of one line of `text` in ems, without kerning. */
export function measureText(text: string, font: FontRole): number {
  let width = 0;
  for (const character of text) {
    width += getAdvance(character.codePointAt(0) ?? 0, font);
  }
  return width / UNITS_PER_EM;
}
