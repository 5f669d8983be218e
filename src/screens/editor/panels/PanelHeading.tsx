import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarTitles } from '../../../components/BarTitles';
import { SPACING } from '../../../theme';

interface PanelHeadingProps {
  readonly glyph?: ReactNode;
  readonly title: string;
  readonly subtitle?: string;
}

export function PanelHeading({ glyph, title, subtitle }: PanelHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {glyph}
      <BarTitles title={title} subtitle={subtitle} headingLevel={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
});
