import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

export function SectionHeader({ title }: { readonly title: string }): ReactNode {
  return (
    <AppText variant="captionStrong" color="textSecondary" role="heading" aria-level={2} style={styles.header}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
