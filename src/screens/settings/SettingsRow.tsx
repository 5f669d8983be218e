import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { SPACING } from '../../theme';

/** A tappable line of a card: its label, then `children` at the trailing end. */
export function SettingsRow({ children, ...touchableProps }: Omit<TouchableProps, 'style'>): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.row}>
      <AppText variant={touchableProps['aria-checked'] ? 'bodyStrong' : 'body'} style={styles.label}>
        {touchableProps.label}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
