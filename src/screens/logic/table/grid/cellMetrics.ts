import { measureText } from '@terrace/render';
import { SPACING, TEXT_STYLES } from '../../../../theme';

export const CELL_PADDING_PT = SPACING.md;
/** The padding on both sides, and the thickest border. */
export const CELL_FRAME_WIDTH_PT = 2 * CELL_PADDING_PT + 4;
export const FONT_SIZE_PT = TEXT_STYLES.codeSmall.fontSize;

const CODE_CHARACTER_WIDTH_EM = 0.6;
const ASCII_PATTERN = /^[ -~]*$/;

/** Returns the width in ems. Monospaced ASCII, which is most of a large table, needs only its length. */
export function measureLine(line: string, isCode: boolean): number {
  if (isCode && ASCII_PATTERN.test(line)) {
    return line.length * CODE_CHARACTER_WIDTH_EM;
  }
  return measureText(line, isCode ? 'monospace' : 'regular');
}
