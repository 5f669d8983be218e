import type { ReactNode } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { createThemedStyles, RADIUS } from '../../theme';

interface FloatingCardProps extends Omit<ViewProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** The surface of a dialog or popover, which fades in. */
export function FloatingCard({ style, ...viewProps }: FloatingCardProps): ReactNode {
  const styles = useStyles();
  const entranceProgress = useEntranceProgress();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: entranceProgress.get() }));
  return <Animated.View {...viewProps} style={[styles.card, style, animatedStyle]} />;
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  card: { ...floatingSurface, borderRadius: RADIUS.bar, overflow: 'hidden' },
}));
