import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../theme';
import { AppText } from './AppText';

/** Fills its parent. The indicator keeps turning while JavaScript is busy. */
export function LoadingState({ message }: { readonly message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator color={colors.primary} aria-label={message} />
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
});
