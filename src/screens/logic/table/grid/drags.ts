import type { Point } from '@terrace/layout';
import type { HapticsService } from '@terrace/services';
import { TOUCH_TARGET_PT } from '../../../../theme';
import { HEADER_INDEX, setColumnWidth, useLogicStore, type ReorderPreview } from '../../logicStore';
import { canMoveColumn, moveColumnTo, moveRuleTo } from '../editTable';
import { extendSelection, selectRange, selectRules } from '../selection';
import { findPosition, type GridLayout, type LayoutColumn } from './gridLayout';
import type { Drag } from './useGridDrag';
import type { GridScroll } from './useGridScroll';

export const MOUSE_RESIZE_WIDTH_PT = 10;
const MIN_COLUMN_WIDTH_PT = 64;
const MAX_COLUMN_WIDTH_PT = 1200;

interface DragContext {
  readonly layout: GridLayout;
  readonly scroll: GridScroll;
  readonly haptics: HapticsService | undefined;
}

export function createRangeDrag(layout: GridLayout, origin: Point): Drag {
  return { origin, scrollAxes: ['x', 'y'], onMove: (point) => extendSelection(findPosition(layout, point)) };
}

function createReorderDrag({ layout, haptics }: DragContext, origin: Point, subject: ReorderPreview['subject']): Drag {
  const isRule = subject === 'rule';
  const findIndex = (point: Point): number => findPosition(layout, point)[isRule ? 'ruleIndex' : 'gridIndex'];
  const fromIndex = findIndex(origin);
  let toIndex = fromIndex;
  useLogicStore.setState({ reorderPreview: { subject, fromIndex, toIndex } });
  return {
    origin,
    scrollAxes: [isRule ? 'y' : 'x'],
    onMove(point) {
      let index = findIndex(point);
      while (!isRule && index !== fromIndex && !canMoveColumn(fromIndex, index)) {
        index -= Math.sign(index - fromIndex);
      }
      if (index !== toIndex) {
        toIndex = index;
        haptics?.playHaptic('snap');
        useLogicStore.setState({ reorderPreview: { subject, fromIndex, toIndex } });
      }
    },
    onEnd(isCompleted) {
      useLogicStore.setState({ reorderPreview: null });
      if (isCompleted && toIndex !== fromIndex) {
        (isRule ? moveRuleTo : moveColumnTo)(fromIndex, toIndex);
      }
    },
  };
}

export function createRuleDrag(context: DragContext, origin: Point): Drag {
  selectRules(findPosition(context.layout, origin).ruleIndex);
  return createReorderDrag(context, origin, 'rule');
}

function createResizeDrag({ id, width }: LayoutColumn, origin: Point): Drag {
  return {
    origin,
    scrollAxes: [],
    onMove(_point, distance) {
      setColumnWidth(id, Math.round(Math.max(MIN_COLUMN_WIDTH_PT, Math.min(width + distance.x, MAX_COLUMN_WIDTH_PT))));
    },
  };
}

/** In the header, a border resizes its column and a grip moves it. Elsewhere a mouse moves it, and a finger scrolls. */
export function createHeaderDrag(context: DragContext, origin: Point, isMouse: boolean): Drag {
  const { layout, scroll } = context;
  const position = { ...findPosition(layout, origin), ruleIndex: HEADER_INDEX };
  const column = layout.columns[position.gridIndex];
  const isInGripRow = !isMouse && origin.y < TOUCH_TARGET_PT;
  const borderDistance = (isMouse ? MOUSE_RESIZE_WIDTH_PT : TOUCH_TARGET_PT) / 2;
  const resizedColumn = layout.columns.find(({ x, width }) => Math.abs(x + width - origin.x) <= borderDistance);
  if (resizedColumn && !isInGripRow) {
    return createResizeDrag(resizedColumn, origin);
  }
  const isOnGrip = column && isInGripRow && column.x + column.width - origin.x < TOUCH_TARGET_PT;
  if (column?.isMovable && (isMouse || isOnGrip)) {
    selectRange(position, position);
    return createReorderDrag(context, origin, 'column');
  }
  const startX = scroll.getOffset().x;
  return { origin, scrollAxes: [], onMove: (_point, distance) => scroll.scrollTo({ x: startX - distance.x }) };
}
