import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../../../theme';

const KEY_INSET_PT = 3;

interface KeyButtonProps {
  readonly label: string;
  /** An outlined pill for a value or a name, instead of a filled key for a symbol. */
  readonly isChip?: boolean;
  readonly children: ReactNode;
  onPress(): void;
}

export function KeyButton({ label, isChip, children, onPress }: KeyButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.key, isChip && styles.chip]}>{children}</View>
    </Touchable>
  );
}

/** One scrolling line of `KeyButton`s, which leave the keyboard open. */
export function KeyRow({ label, children }: { readonly label: string; readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.xs },
  target: {
    minWidth: TOUCH_TARGET_PT,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: KEY_INSET_PT,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 240,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceVariant,
  },
  chip: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
