import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideSnackbar, useOverlayStore } from '../../store/overlayStore';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { FloatingCard } from './FloatingCard';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;
/** Clears the floating bottom bars. */
const BOTTOM_OFFSET_PT = 88;

export function SnackbarHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const snackbar = useOverlayStore((state) => state.snackbar);

  useEffect(() => {
    if (snackbar === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => hideSnackbar(snackbar), snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (snackbar === null) {
    return null;
  }
  const { message, action } = snackbar;
  return (
    <KeyboardStickyView style={[styles.area, { bottom: insets.bottom + BOTTOM_OFFSET_PT }]}>
      <FloatingCard role="status" style={[styles.snackbar, action === undefined && styles.passive]}>
        <View style={styles.message}>
          <AppText color="surface" numberOfLines={4}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideSnackbar(snackbar);
              action.onPress();
            }}
          >
            <AppText variant="bodyStrong" color="primaryContainer">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </FloatingCard>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { position: 'absolute', left: SPACING.md, right: SPACING.md, alignItems: 'center', pointerEvents: 'box-none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 0,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 480, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { minHeight: TOUCH_TARGET_PT, justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
