import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { createThemedStyles, MOTION_DURATION_MS, RADIUS, SPACING, TOUCH_TARGET_PT } from '../../theme';
import { IconButton } from '../IconButton';

const ENTRANCE_DISTANCE_PT = 80;
const DISMISS_DISTANCE_PT = 80;
const DISMISS_VELOCITY_PT_PER_S = 800;

interface BottomSheetProps {
  /** The title row, which also drags the sheet. */
  readonly header: ReactNode;
  /** Of the height above the keyboard. */
  readonly maxHeight?: DimensionValue;
  /** Takes all of `maxHeight`, which a virtualized list needs. */
  readonly isFullHeight?: boolean;
  readonly children: ReactNode;
  /** Reports the height that the sheet covers, without the keyboard. */
  onHeightChange?(heightPt: number): void;
  onClose(): void;
}

/** A panel at the bottom of its parent, above the keyboard. Touches outside it pass through. */
export function BottomSheet({
  header,
  maxHeight = '92%',
  isFullHeight,
  children,
  onHeightChange,
  onClose,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceProgress = useEntranceProgress();
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > DISMISS_DISTANCE_PT || velocityY > DISMISS_VELOCITY_PT_PER_S)) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      }
    });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: entranceProgress.get(),
    transform: [{ translateY: dragOffset.get() + (1 - entranceProgress.get()) * ENTRANCE_DISTANCE_PT }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <View style={[styles.area, { marginTop: insets.top }]}>
        <Animated.View
          onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
          style={[
            styles.sheet,
            { maxHeight, paddingBottom: insets.bottom },
            isFullHeight && { height: maxHeight },
            animatedStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.grabber} />
              <View style={styles.headerRow}>
                <View style={styles.headerContent}>{header}</View>
                <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  area: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
  },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  grabber: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.canvasGrid },
  headerRow: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 20, paddingRight: SPACING.sm },
  headerContent: { flex: 1, minHeight: TOUCH_TARGET_PT, justifyContent: 'center' },
}));
