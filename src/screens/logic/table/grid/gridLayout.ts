import { getColumnCount, getColumnTitle, type DecisionTable, type Rule } from '@terrace/dmn';
import type { Bounds, Point } from '@terrace/layout';
import { measureText } from '@terrace/render';
import { SPACING, TEXT_STYLES, TOUCH_TARGET_PT } from '../../../../theme';
import { HEADER_INDEX, type GridPosition } from '../../logicStore';
import {
  getColumnName,
  getDialect,
  getEntryText,
  getTableStructure,
  listColumnDetails,
  type GridColumn,
} from '../tableStructure';

export const CELL_PADDING_PT = SPACING.md;
export const MIN_COLUMN_WIDTH_PT = 64;
/** The padding on both sides, and the thickest border. */
const CELL_FRAME_WIDTH_PT = 2 * CELL_PADDING_PT + 4;
const MIN_FITTED_WIDTH_PT = 100;
const MAX_FITTED_WIDTH_PT = 360;
const SAMPLED_RULE_COUNT = 100;
const SAMPLED_TEXT_LENGTH = 120;
/** The editor shows the rest of a longer cell. */
const MAX_LINE_COUNT = 12;
const FONT_SIZE_PT = TEXT_STYLES.codeSmall.fontSize;
const CODE_CHARACTER_WIDTH_EM = 0.6;
/** Wrapping at spaces leaves part of each line unused. */
const WRAPPED_LINE_FILL = 0.85;
const ASCII_PATTERN = /^[ -~]*$/;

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

interface GridMetrics {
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

interface ColumnOptions {
  readonly fontScale: number;
  /** Narrower tables are stretched to it. */
  readonly availableWidth: number;
  readonly userWidths: Readonly<Record<string, number>>;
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

/** Returns the width in ems. Monospaced ASCII, which is most of a large table, needs only its length. */
function measureLine(line: string, isCode: boolean): number {
  if (isCode && ASCII_PATTERN.test(line)) {
    return line.length * CODE_CHARACTER_WIDTH_EM;
  }
  return measureText(line, isCode ? 'monospace' : 'regular');
}

/** Returns the width of the widest line in ems. */
function measureCell(text: string, isCode: boolean): number {
  const sample = text.slice(0, SAMPLED_TEXT_LENGTH);
  return sample.includes('\n')
    ? Math.max(...sample.split('\n').map((line) => measureLine(line, isCode)))
    : measureLine(sample, isCode);
}

/** Returns the width of the widest line of the header and of the first rules, at font scale 1. */
function measureColumn(table: DecisionTable, column: GridColumn): number {
  const isCode = getDialect(column.kind) !== undefined;
  let width = measureText(getColumnName(table, column), 'semibold') * FONT_SIZE_PT;
  for (const detail of listColumnDetails(table, column)) {
    width = Math.max(width, measureText(detail, 'monospace') * TEXT_STYLES.codeTiny.fontSize);
  }
  for (const rule of table.rules.slice(0, SAMPLED_RULE_COUNT)) {
    const text = getEntryText(rule, column) ?? '';
    // No character is wider than 1 em.
    if (text.length * FONT_SIZE_PT > width) {
      width = Math.max(width, measureCell(text, isCode) * FONT_SIZE_PT);
    }
  }
  return width;
}

function describeColumn(
  table: DecisionTable,
  column: GridColumn,
): Omit<LayoutColumn, 'gridIndex' | 'x' | 'width' | 'hasDoubleBorder'> {
  const { kind, columnIndex, isExtra } = column;
  const isDescription = kind === 'description';
  return {
    ...column,
    name: getColumnName(table, column),
    isUnnamed: !isDescription && getColumnTitle(table, column) === '',
    details: listColumnDetails(table, column).join('\n'),
    isFirstOfKind: isDescription ? table.annotations.length === 0 : columnIndex === 0,
    isMovable: table.isEditable && !isDescription && !isExtra && getColumnCount(table, kind) > 1,
  };
}

export function layOutColumns(table: DecisionTable, options: ColumnOptions): LayoutColumn[] {
  const { fontScale, availableWidth, userWidths } = options;
  const { columns } = getTableStructure(table);
  const maxWidth = Math.min(MAX_FITTED_WIDTH_PT * fontScale, availableWidth * 0.8);
  const fittedWidths = columns.map((column) => {
    const contentWidth = measureColumn(table, column) * fontScale + CELL_FRAME_WIDTH_PT;
    return Math.ceil(Math.max(MIN_FITTED_WIDTH_PT, Math.min(contentWidth, maxWidth)));
  });
  // Stretching ignores the user's widths, so that resizing one column leaves the others as they are.
  const spareWidth = availableWidth - fittedWidths.reduce((sum, width) => sum + width, 0);
  const addedWidth = Math.max(0, Math.floor(spareWidth / columns.length));
  let x = 0;
  return columns.map((column, gridIndex) => {
    const nextColumn = columns[gridIndex + 1];
    const preferredWidth = userWidths[column.id] ?? (fittedWidths[gridIndex] ?? 0) + addedWidth;
    const width = nextColumn ? preferredWidth : Math.max(preferredWidth, Math.floor(availableWidth - x));
    const hasDoubleBorder = !!nextColumn && nextColumn.kind !== column.kind && column.kind !== 'annotation';
    x += width;
    return { ...describeColumn(table, column), gridIndex, x: x - width, width, hasDoubleBorder };
  });
}

/** Estimates the wrapping, so that the height of a rule is known without mounting it. */
function estimateLineCount(text: string, widthEm: number, isCode: boolean): number {
  // No character is wider than 1 em.
  if (text.length <= widthEm && !text.includes('\n')) {
    return 1;
  }
  let lineCount = 0;
  for (const line of text.trim().split('\n', MAX_LINE_COUNT)) {
    const lineWidthEm = measureLine(line, isCode);
    lineCount += lineWidthEm <= widthEm ? 1 : Math.ceil(lineWidthEm / (widthEm * WRAPPED_LINE_FILL));
  }
  return Math.min(lineCount, MAX_LINE_COUNT);
}

/** Returns a function that gives the number of lines of a rule's tallest cell, and remembers it. */
export function createLineCounter(columns: readonly LayoutColumn[], fontScale: number): (rule: Rule) => number {
  const lineCounts = new WeakMap<Rule, number>();
  const measures = columns.map((column) => ({
    column,
    widthEm: (column.width - CELL_FRAME_WIDTH_PT) / (FONT_SIZE_PT * fontScale),
    isCode: getDialect(column.kind) !== undefined,
  }));
  return (rule) => {
    let lineCount = lineCounts.get(rule);
    if (lineCount === undefined) {
      lineCount = 1;
      for (const { column, widthEm, isCode } of measures) {
        lineCount = Math.max(lineCount, estimateLineCount(getEntryText(rule, column) ?? '', widthEm, isCode));
      }
      lineCounts.set(rule, lineCount);
    }
    return lineCount;
  };
}

export function layOutRows(
  rules: readonly Rule[],
  metrics: GridMetrics,
  countLines: (rule: Rule) => number,
): Float64Array {
  const rowOffsets = new Float64Array(rules.length + 1);
  let offset = 0;
  rules.forEach((rule, ruleIndex) => {
    offset += metrics.minRowHeight + (countLines(rule) - 1) * metrics.lineHeight;
    rowOffsets[ruleIndex + 1] = offset;
  });
  return rowOffsets;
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

export function getLineCount({ minRowHeight, lineHeight }: GridMetrics, rowHeight: number): number {
  return 1 + Math.round((rowHeight - minRowHeight) / lineHeight);
}
