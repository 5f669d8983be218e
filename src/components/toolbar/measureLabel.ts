import { measureText } from '@terrace/render';
import { BAR_MAX_FONT_SCALE, TEXT_STYLES } from '../../theme';

/** Returns the width in points of `text` in the `label` style, whose scale is limited as in the bars. */
export function measureLabel(text: string, fontScale: number): number {
  const fontSize = TEXT_STYLES.label.fontSize * Math.min(fontScale, BAR_MAX_FONT_SCALE);
  return Math.ceil(measureText(text, 'semibold') * fontSize);
}
