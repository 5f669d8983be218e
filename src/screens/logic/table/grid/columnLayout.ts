import { getColumnCount, getColumnTitle, type DecisionTable } from '@terrace/dmn';
import { measureText } from '@terrace/render';
import { TEXT_STYLES } from '../../../../theme';
import {
  getColumnName,
  getDialect,
  getEntryText,
  getTableStructure,
  listColumnDetails,
  type GridColumn,
} from '../tableStructure';
import { CELL_FRAME_WIDTH_PT, FONT_SIZE_PT, measureLine } from './cellMetrics';
import type { LayoutColumn } from './gridLayout';

const MIN_FITTED_WIDTH_PT = 100;
const MAX_FITTED_WIDTH_PT = 360;
const SAMPLED_RULE_COUNT = 100;
const SAMPLED_TEXT_LENGTH = 120;

interface ColumnOptions {
  readonly fontScale: number;
  /** Narrower tables are stretched to it. */
  readonly availableWidth: number;
  readonly userWidths: Readonly<Record<string, number>>;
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
