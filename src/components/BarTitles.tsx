import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../theme';
import { AppText } from './AppText';

const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE } as const;

interface BarTitlesProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly headingLevel: 1 | 2;
  readonly style?: StyleProp<ViewStyle>;
}

/** The title and subtitle of a bar that stays above scrolling content, and so is kept to one line for each. */
export function BarTitles({ title, subtitle, headingLevel, style }: BarTitlesProps): ReactNode {
  return (
    <View style={[styles.titles, style]}>
      <AppText {...BAR_TEXT_PROPS} variant="title" role="heading" aria-level={headingLevel}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText {...BAR_TEXT_PROPS} variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
