import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

interface EmptyStateProps {
  /** An `IconBadge` of 64 pt, or a drawing. */
  readonly illustration: ReactNode;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** The buttons for doing it. */
  readonly children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {illustration}
      <AppText variant="title" role="heading" aria-level={2} style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  title: { marginTop: SPACING.md },
  text: { textAlign: 'center', maxWidth: 340 },
  actions: { marginTop: SPACING.lg, gap: SPACING.sm, width: '100%', maxWidth: 280 },
});
