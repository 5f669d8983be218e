import type { Bounds, Point } from '@terrace/layout';
import { SPACING, TEXT_STYLES, TOUCH_TARGET_PT } from '../../../../theme';
import { HEADER_INDEX, type GridPosition } from '../../logicStore';
import type { GridColumn } from '../tableStructure';
import { FONT_SIZE_PT } from './cellMetrics';

export interface LayoutColumn extends GridColumn {
  readonly gridIndex: number;
  readonly name: string;
  /** True if `name` is only a stand-in. */
  readonly isUnnamed: boolean;
  /** The lines beneath the name. A string, so that columns can be compared shallowly. */
  readonly details: string;
  readonly isFirstOfKind: boolean;
  readonly isMovable: boolean;
  readonly x: number;
  readonly width: number;
  /** The last input or output column, which the standard's double line follows. */
  readonly hasDoubleBorder: boolean;
}

export interface GridMetrics {
  readonly lineHeight: number;
  readonly minRowHeight: number;
  readonly bandHeight: number;
  readonly headerHeight: number;
  readonly numberWidth: number;
}

/** Positions are relative to the top left corner of the first cell. */
export interface GridLayout extends GridMetrics {
  readonly columns: readonly LayoutColumn[];
  /** The top of each rule, then the bottom of the last one. */
  readonly rowOffsets: Float64Array;
  readonly width: number;
  readonly height: number;
}

export function getGridMetrics(ruleCount: number, fontScale: number): GridMetrics {
  const lineHeight = Math.ceil(TEXT_STYLES.codeSmall.lineHeight * fontScale);
  const bandHeight = Math.ceil(TEXT_STYLES.label.lineHeight * fontScale) + SPACING.md;
  const detailHeight = Math.ceil(TEXT_STYLES.codeTiny.lineHeight * fontScale);
  const digitWidth = FONT_SIZE_PT * 0.65 * fontScale;
  return {
    lineHeight,
    minRowHeight: Math.max(TOUCH_TARGET_PT, lineHeight + SPACING.lg),
    bandHeight,
    headerHeight: bandHeight + lineHeight + 2 * detailHeight + 14,
    numberWidth: Math.ceil(32 + Math.max(2, String(ruleCount).length) * digitWidth),
  };
}

/** Returns the rule at `y`, or the nearest one. */
export function findRuleIndex({ rowOffsets }: GridLayout, y: number): number {
  let lowIndex = 0;
  let highIndex = rowOffsets.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((rowOffsets[middleIndex] ?? 0) <= y) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Returns the cell at `point`, or the nearest one. */
export function findPosition(layout: GridLayout, { x, y }: Point): GridPosition {
  const gridIndex = layout.columns.findIndex((column) => x < column.x + column.width);
  return { ruleIndex: findRuleIndex(layout, y), gridIndex: gridIndex === -1 ? layout.columns.length - 1 : gridIndex };
}

/** Returns the bounds of the cells from `topLeft` to `bottomRight`. The header has no height. */
export function getCellBounds(layout: GridLayout, topLeft: GridPosition, bottomRight: GridPosition): Bounds {
  const lastColumn = layout.columns[bottomRight.gridIndex];
  const x = layout.columns[topLeft.gridIndex]?.x ?? 0;
  const y = topLeft.ruleIndex === HEADER_INDEX ? 0 : (layout.rowOffsets[topLeft.ruleIndex] ?? layout.height);
  const bottom = layout.rowOffsets[bottomRight.ruleIndex + 1] ?? layout.height;
  return { x, y, width: lastColumn ? lastColumn.x + lastColumn.width - x : 0, height: bottom - y };
}
