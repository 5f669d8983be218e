import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BAR_MAX_FONT_SCALE, SPACING } from '../../../theme';

interface PanelHeadingProps {
  readonly glyph?: ReactNode;
  readonly title: string;
  readonly subtitle?: string;
}

/** Stays above the scrolling content, so its text is kept to one line each. */
export function PanelHeading({ glyph, title, subtitle }: PanelHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {glyph}
      <View style={styles.texts}>
        <AppText
          variant="title"
          role="heading"
          aria-level={2}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  texts: { flex: 1 },
});
