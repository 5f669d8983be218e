import type { Rule } from '@terrace/dmn';
import { getDialect, getEntryText } from '../tableStructure';
import { CELL_FRAME_WIDTH_PT, FONT_SIZE_PT, measureLine } from './cellMetrics';
import type { GridMetrics, LayoutColumn } from './gridLayout';

/** The editor shows the rest of a longer cell. */
const MAX_LINE_COUNT = 12;
/** Wrapping at spaces leaves part of each line unused. */
const WRAPPED_LINE_FILL = 0.85;

/** Estimates the wrapping, so that the height of a rule is known without mounting it. */
function estimateLineCount(text: string, widthEm: number, isCode: boolean): number {
  // No character is wider than 1 em, so short text needs no measuring.
  if (!text.includes('\n') && (text.length <= widthEm || measureLine(text, isCode) <= widthEm)) {
    return 1;
  }
  let lineCount = 0;
  for (const line of text.trim().split('\n', MAX_LINE_COUNT)) {
    const lineWidthEm = measureLine(line, isCode);
    lineCount += lineWidthEm <= widthEm ? 1 : Math.ceil(lineWidthEm / (widthEm * WRAPPED_LINE_FILL));
  }
  return Math.min(lineCount, MAX_LINE_COUNT);
}

interface ColumnMeasure {
  readonly column: LayoutColumn;
  readonly widthEm: number;
  readonly isCode: boolean;
}

export interface LineCounter {
  readonly measures: readonly ColumnMeasure[];
  readonly lineCounts: WeakMap<Rule, number>;
  /** Returns the number of lines of the rule's tallest cell, and remembers it. */
  countLines(rule: Rule): number;
}

/** A rule that had one line for `previousCounter` is measured again only in the columns that have become narrower. */
export function createLineCounter(
  columns: readonly LayoutColumn[],
  fontScale: number,
  previousCounter?: LineCounter,
): LineCounter {
  const measures = columns.map((column) => ({
    column,
    widthEm: (column.width - CELL_FRAME_WIDTH_PT) / (FONT_SIZE_PT * fontScale),
    isCode: getDialect(column.kind) !== undefined,
  }));
  const narrowedMeasures = measures.filter(({ column, widthEm }, gridIndex) => {
    const previous = previousCounter?.measures[gridIndex];
    return previous?.column.id !== column.id || previous.widthEm > widthEm;
  });
  return createCachingCounter(measures, narrowedMeasures, previousCounter?.lineCounts);
}

/** Apart from `createLineCounter`, so that no closure keeps the chain of previous counters alive. */
function createCachingCounter(
  measures: readonly ColumnMeasure[],
  narrowedMeasures: readonly ColumnMeasure[],
  previousLineCounts: WeakMap<Rule, number> | undefined,
): LineCounter {
  const lineCounts = new WeakMap<Rule, number>();
  function countLines(rule: Rule): number {
    let lineCount = lineCounts.get(rule);
    if (lineCount === undefined) {
      lineCount = 1;
      for (const { column, widthEm, isCode } of previousLineCounts?.get(rule) === 1 ? narrowedMeasures : measures) {
        lineCount = Math.max(lineCount, estimateLineCount(getEntryText(rule, column) ?? '', widthEm, isCode));
      }
      lineCounts.set(rule, lineCount);
    }
    return lineCount;
  }
  return { measures, lineCounts, countLines };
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

export function getLineCount({ minRowHeight, lineHeight }: GridMetrics, rowHeight: number): number {
  return 1 + Math.round((rowHeight - minRowHeight) / lineHeight);
}
