import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

/** In a lower window, such as a phone in landscape, the illustration would push the buttons out of view. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT_PT = 500;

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
  const isLow = useWindowDimensions().height < ILLUSTRATION_MIN_WINDOW_HEIGHT_PT;
  return (
    <ScrollView
      contentContainerStyle={[styles.container, isLow && styles.lowContainer]}
      keyboardShouldPersistTaps="handled"
    >
      {!isLow && illustration}
      <AppText variant="title" role="heading" aria-level={2} style={[styles.text, !isLow && styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={[styles.text, isLow && styles.lowMessage]}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  lowContainer: { paddingVertical: 0 },
  lowMessage: { maxWidth: 480 },
  title: { marginTop: SPACING.md },
  text: { textAlign: 'center', maxWidth: 340 },
  actions: { marginTop: SPACING.lg, gap: SPACING.sm, width: '100%', maxWidth: 280 },
});
