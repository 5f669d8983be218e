import type { Point, Size } from '@terrace/layout';
import { useMemo, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef, useSharedValue, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

/**
 * The grid is a native vertical scroll view, which holds the rule numbers beside a native horizontal one with the cells.
 * Only the header follows by itself, on the UI thread.
 */
export interface GridScroll {
  readonly verticalRef: RefObject<ScrollView | null>;
  readonly horizontalRef: AnimatedRef<Animated.ScrollView>;
  readonly offsetX: SharedValue<number>;
  readonly offsetY: SharedValue<number>;
  /** The size of the area in which cells are visible. */
  readonly viewport: Size;
  getOffset(): Point;
  scrollTo(offset: Partial<Point>): void;
}

export function useGridScroll({ width, height }: Size): GridScroll {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  return useMemo(
    () => ({
      verticalRef,
      horizontalRef,
      offsetX,
      offsetY,
      viewport: { width, height },
      getOffset: () => ({ x: offsetX.get(), y: offsetY.get() }),
      scrollTo({ x, y }) {
        if (x !== undefined) {
          horizontalRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
        }
        if (y !== undefined) {
          verticalRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
        }
      },
    }),
    [horizontalRef, offsetX, offsetY, width, height],
  );
}
