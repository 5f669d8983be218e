import { useEffect, useEffectEvent } from 'react';
import { getOpenTable, HEADER_INDEX, useLogicStore } from '../../logicStore';
import { clampPosition } from '../selection';
import { findRuleIndex, getCellBounds, type GridLayout } from './gridLayout';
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

function revealRequestedPosition(layout: GridLayout, scroll: GridScroll): void {
  const request = useLogicStore.getState().revealRequest;
  const table = getOpenTable();
  if (request === null || table === undefined) {
    return;
  }
  const position = clampPosition(table, request);
  const bounds = getCellBounds(layout, position, position);
  const offset = scroll.getOffset();
  const x =
    request.gridIndex === HEADER_INDEX ? undefined : findOffset(bounds.x, bounds.width, offset.x, scroll.viewportWidth);
  const y =
    request.ruleIndex === HEADER_INDEX
      ? undefined
      : findOffset(bounds.y, bounds.height, offset.y, scroll.viewportHeight.get());
  scroll.scrollTo({ x, y });
  // `setViewportHeight` can run before the scroll view reports the offset.
  if (y !== undefined) {
    scroll.offsetY.set(Math.max(0, y));
  }
}

/** Keeps the requested rule in view as the viewport shrinks, unless the user has scrolled away from it. */
export function setViewportHeight(layout: GridLayout, scroll: GridScroll, height: number): void {
  const ruleIndex = useLogicStore.getState().revealRequest?.ruleIndex ?? HEADER_INDEX;
  const { y } = scroll.getOffset();
  const previousHeight = scroll.viewportHeight.get();
  const wasInView = ruleIndex >= findRuleIndex(layout, y) && ruleIndex <= findRuleIndex(layout, y + previousHeight);
  scroll.viewportHeight.set(height);
  if (height < previousHeight && wasInView) {
    revealRequestedPosition(layout, scroll);
  }
}

/** Scrolls to each requested position, and again when the width of the viewport changes. */
export function useRevealRequests(layout: GridLayout, scroll: GridScroll): void {
  const request = useLogicStore((state) => state.revealRequest);
  const revealRequest = useEffectEvent(() => revealRequestedPosition(layout, scroll));

  // A frame later, the scroll views have the size of a rule or column that was just added.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => revealRequest());
    return () => cancelAnimationFrame(frameId);
  }, [request, scroll]);
}
