import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findPosition, type GridLayout, type LayoutColumn } from './gridLayout';
import type { GridScroll } from './useGridScroll';

/** The mounted columns change once per this distance of scrolling, and reach at least as far beyond the viewport. */
const SCROLL_STEP_PT = 300;

/** Returns the columns in and near the viewport. */
export function useMountedColumns(layout: GridLayout, { offsetX, viewport }: GridScroll): readonly LayoutColumn[] {
  const [stepCount, setStepCount] = useState(0);
  useAnimatedReaction(
    () => Math.floor(offsetX.get() / SCROLL_STEP_PT),
    (count, previousCount) => {
      if (count !== (previousCount ?? 0)) {
        scheduleOnRN(setStepCount, count);
      }
    },
  );
  const x = Math.min(stepCount * SCROLL_STEP_PT, Math.max(0, layout.width - viewport.width));
  const firstIndex = findPosition(layout, { x: x - SCROLL_STEP_PT, y: 0 }).gridIndex;
  const lastIndex = findPosition(layout, { x: x + viewport.width + 2 * SCROLL_STEP_PT, y: 0 }).gridIndex;
  return useMemo(() => layout.columns.slice(firstIndex, lastIndex + 1), [layout.columns, firstIndex, lastIndex]);
}
