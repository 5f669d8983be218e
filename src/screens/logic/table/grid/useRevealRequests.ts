import { useEffect, useEffectEvent } from 'react';
import { getOpenTable, HEADER_INDEX, useLogicStore } from '../../logicStore';
import { clampPosition } from '../selection';
import { getCellBounds, type GridLayout } from './gridLayout';
import type { GridScroll } from './useGridScroll';

/** Part of the next cell stays visible, to show that the table goes on. */
const MARGIN_PT = 24;

/** Returns the scroll offset that shows the span, or undefined if it is visible already. */
function findOffset(start: number, length: number, offset: number, viewportLength: number): number | undefined {
  const margin = Math.max(0, Math.min(MARGIN_PT, (viewportLength - length) / 2));
  if (start < offset) {
    return start - margin;
  }
  const end = start + length;
  return end > offset + viewportLength ? Math.min(start, end + margin - viewportLength) : undefined;
}

/** Scrolls to each requested position, and again when the width of the viewport changes. */
export function useRevealRequests(layout: GridLayout, scroll: GridScroll): void {
  const request = useLogicStore((state) => state.revealRequest);
  const revealRequest = useEffectEvent(() => {
    const table = getOpenTable();
    if (request === null || table === undefined) {
      return;
    }
    const position = clampPosition(table, request);
    const { x, y, width, height } = getCellBounds(layout, position, position);
    const offset = scroll.getOffset();
    scroll.scrollTo({
      x: request.gridIndex === HEADER_INDEX ? undefined : findOffset(x, width, offset.x, scroll.viewportWidth),
      y: request.ruleIndex === HEADER_INDEX ? undefined : findOffset(y, height, offset.y, scroll.viewportHeight.get()),
    });
  });

  // A frame later, the scroll views have the size of a rule or column that was just added.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => revealRequest());
    return () => cancelAnimationFrame(frameId);
  }, [request, scroll]);
}
