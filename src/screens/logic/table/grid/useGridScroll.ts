import type { Point } from '@terrace/layout';
import { useMemo, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef, useSharedValue, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The mounted rules change once per this distance of scrolling. */
const VERTICAL_STEP_PT = 132;

/**
 * The grid is a native vertical scroll view, which holds the rule numbers beside a native horizontal one with the cells.
 * Only the header follows by itself, on the UI thread.
 */
export interface GridScroll {
  readonly verticalRef: RefObject<ScrollView | null>;
  readonly horizontalRef: AnimatedRef<Animated.ScrollView>;
  readonly offsetX: SharedValue<number>;
  readonly offsetY: SharedValue<number>;
  readonly steppedOffsetYStore: StoreApi<number>;
  /** The width of the area in which cells are visible. */
  readonly viewportWidth: number;
  /** Its height, which is measured. Nothing renders when it changes. */
  readonly viewportHeight: SharedValue<number>;
  getOffset(): Point;
  reportOffsetY(y: number): void;
  scrollTo(offset: Partial<Point>): void;
}

export function useGridScroll(viewportWidth: number, estimatedHeight: number): GridScroll {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const viewportHeight = useSharedValue(estimatedHeight);
  const [steppedOffsetYStore] = useState(() => createStore(() => 0));
  return useMemo(
    () => ({
      verticalRef,
      horizontalRef,
      offsetX,
      offsetY,
      steppedOffsetYStore,
      viewportWidth,
      viewportHeight,
      getOffset: () => ({ x: offsetX.get(), y: offsetY.get() }),
      reportOffsetY(y) {
        offsetY.set(y);
        steppedOffsetYStore.setState(Math.max(0, Math.ceil(y / VERTICAL_STEP_PT)) * VERTICAL_STEP_PT);
      },
      scrollTo({ x, y }) {
        if (x !== undefined) {
          horizontalRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
        }
        if (y !== undefined) {
          verticalRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
        }
      },
    }),
    [horizontalRef, offsetX, offsetY, steppedOffsetYStore, viewportWidth, viewportHeight],
  );
}

/** Returns the vertical offset, rounded up to a multiple of `VERTICAL_STEP_PT`. */
export function useSteppedOffsetY({ steppedOffsetYStore }: GridScroll): number {
  return useStore(steppedOffsetYStore);
}
