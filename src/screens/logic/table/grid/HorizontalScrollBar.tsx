import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles, RADIUS, TOUCH_TARGET_PT } from '../../../../theme';
import type { GridLayout } from './gridLayout';
import { useGridDrag } from './useGridDrag';
import type { GridScroll } from './useGridScroll';

/** For a mouse. The scroll view's own bar would lie below the last rule, out of view in a long table. */
export function HorizontalScrollBar({ layout, scroll }: { layout: GridLayout; scroll: GridScroll }): ReactNode {
  const styles = useStyles();
  const { offsetX, viewportWidth } = scroll;
  const thumbWidth = Math.max(TOUCH_TARGET_PT, viewportWidth ** 2 / layout.width);
  const ratio = (viewportWidth - thumbWidth) / (layout.width - viewportWidth);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() * ratio }] }));
  const gesture = useGridDrag(scroll, (pressedPoint) => {
    const thumbX = scroll.getOffset().x * ratio;
    const isOnThumb = pressedPoint.x >= thumbX && pressedPoint.x <= thumbX + thumbWidth;
    const startX = isOnThumb ? thumbX : pressedPoint.x - thumbWidth / 2;
    return {
      origin: scroll.getOffset(),
      scrollAxes: [],
      onMove: (_point, { x }) => scroll.scrollTo({ x: (startX + x) / ratio }),
    };
  });
  return (
    <View style={[styles.bar, { paddingLeft: layout.numberWidth }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.track}>
          <Animated.View style={[styles.thumb, { width: thumbWidth }, thumbStyle]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider },
  track: { paddingVertical: 4 },
  thumb: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.outline, opacity: 0.6 },
}));
