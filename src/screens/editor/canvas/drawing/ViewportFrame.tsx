import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { LiveViewport } from '../viewport/useLiveViewport';
import type { Viewport } from '../viewport/viewport';

/** Gives its children diagram coordinates, following pans and pinches on the UI thread. */
export function LiveFrame({
  live,
  children,
}: {
  readonly live: LiveViewport;
  readonly children: ReactNode;
}): ReactNode {
  const { x, y, zoom } = live;
  const liveStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  return (
    <Animated.View aria-hidden collapsable={false} style={[styles.frame, liveStyle]}>
      {children}
    </Animated.View>
  );
}

/**
 * Inside a `LiveFrame`, gives its children the view coordinates of `viewport`. The two transforms cancel out at rest.
 * This one changes in the same commit as the drawing, so a repaint never shows in the wrong position.
 */
export function PaintedFrame({
  viewport,
  children,
}: {
  readonly viewport: Viewport;
  readonly children: ReactNode;
}): ReactNode {
  const transform = [{ scale: 1 / viewport.zoom }, { translateX: -viewport.x }, { translateY: -viewport.y }];
  return <View style={[styles.frame, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, transformOrigin: 'left top', pointerEvents: 'none' },
});
