import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatShortcut } from '../commands/formatShortcut';
import { useServices } from '../hooks/useServices';
import { createThemedStyles, SPACING } from '../theme';
import { AppText } from './AppText';

/** Draws a shortcut as key caps, or nothing on a device without a keyboard. */
export function ShortcutKeys({ shortcut }: { readonly shortcut: string | undefined }): ReactNode {
  const styles = useStyles();
  const { keyboard } = useServices();
  if (keyboard === undefined || shortcut === undefined) {
    return null;
  }
  return (
    <View style={styles.keys}>
      {formatShortcut(shortcut, keyboard.convention).map((caption) => (
        <AppText key={caption} variant="caption" color="textSecondary" style={styles.key}>
          {caption}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keys: { flexDirection: 'row', gap: SPACING.xs },
  key: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
