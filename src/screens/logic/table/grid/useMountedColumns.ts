import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLogicStore } from '../../logicStore';
import { findPosition, type GridLayout, type LayoutColumn } from './gridLayout';
import type { GridScroll } from './useGridScroll';

/** The mounted columns change once per this distance of scrolling, and reach at least as far beyond the viewport. */
const SCROLL_STEP_PT = 300;

/** Returns the columns in and near the viewport. */
export function useMountedColumns(layout: GridLayout, { offsetX, viewportWidth }: GridScroll): readonly LayoutColumn[] {
  const [stepCount, setStepCount] = useState(0);
  useAnimatedReaction(
    () => Math.floor(offsetX.get() / SCROLL_STEP_PT),
    (count, previousCount) => {
      if (count !== (previousCount ?? 0)) {
        scheduleOnRN(setStepCount, count);
      }
    },
  );
  const x = Math.min(stepCount * SCROLL_STEP_PT, Math.max(0, layout.width - viewportWidth));
  const dragX = useLogicStore((state) => state.dragOrigin?.x) ?? x;
  const findGridIndex = (contentX: number): number => findPosition(layout, { x: contentX, y: 0 }).gridIndex;
  const firstIndex = findGridIndex(Math.min(dragX, x - SCROLL_STEP_PT));
  const lastIndex = findGridIndex(Math.max(dragX, x + viewportWidth + 2 * SCROLL_STEP_PT));
  return useMemo(() => layout.columns.slice(firstIndex, lastIndex + 1), [layout.columns, firstIndex, lastIndex]);
}
