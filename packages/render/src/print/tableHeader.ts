import { escapeUTF8 } from 'entities/escape';
import { CELL_INSET_PX, type SizedColumn } from './columnBands';
import { BORDER_WIDTH_PX, CELL_PADDING_Y_PX, RULE_NUMBER_WIDTH_PX, type TableTypography } from './pageMetrics';
import { renderLines, wrapPrintText } from './printText';
import type { PrintBlock, PrintLabels } from './types';

// The header repeats on every page, so it must leave room for rules.
const MAX_TITLE_LINE_COUNT = 6;
const MAX_DETAIL_LINE_COUNT = 16;

type ColumnGroup = 'inputs' | 'outputs' | 'annotations';

const COLUMN_GROUPS: Readonly<Record<SizedColumn['kind'], ColumnGroup>> = {
  input: 'inputs',
  output: 'outputs',
  annotation: 'annotations',
  description: 'annotations',
};

interface TableHeaderParameters {
  readonly hitPolicyBadge: string;
  readonly typography: TableTypography;
  readonly labels: PrintLabels;
}

export function getRowHeightPx(lineCount: number, { lineHeightPx }: TableTypography): number {
  return lineCount * lineHeightPx + 2 * CELL_PADDING_Y_PX + BORDER_WIDTH_PX;
}

function listColumnGroups(columns: readonly SizedColumn[]): { group: ColumnGroup; columns: SizedColumn[] }[] {
  return (['inputs', 'outputs', 'annotations'] as const)
    .map((group) => ({ group, columns: columns.filter((column) => COLUMN_GROUPS[column.kind] === group) }))
    .filter((entry) => entry.columns.length > 0);
}

function renderColumnHeader(column: SizedColumn, { fontSizePx }: TableTypography): { html: string; lineCount: number } {
  const box = { fontSizePx, widthPx: column.widthPx - CELL_INSET_PX };
  const titleLines = wrapPrintText(column.title, { ...box, font: 'semibold', maxLineCount: MAX_TITLE_LINE_COUNT });
  const detailText = column.details.map((detail) => detail.trim()).join('\n');
  const detailLines = detailText
    ? wrapPrintText(detailText, { ...box, font: 'monospace', maxLineCount: MAX_DETAIL_LINE_COUNT })
    : [];
  const content = `<div>${renderLines(titleLines)}</div><div class="detail">${renderLines(detailLines)}</div>`;
  return {
    html: `<th class="${COLUMN_GROUPS[column.kind]}">${content}</th>`,
    lineCount: titleLines.length + detailLines.length,
  };
}

/** Returns the `colgroup` and `thead` elements of one band of columns. */
export function createTableHeader(columns: readonly SizedColumn[], parameters: TableHeaderParameters): PrintBlock {
  const { hitPolicyBadge, typography, labels } = parameters;
  const groups = listColumnGroups(columns);
  const renderWidth = (widthPx: number): string => `<col style="width:${widthPx}px">`;
  const widths = groups.map(
    ({ columns }) =>
      `<colgroup class="group">${columns.map(({ widthPx }) => renderWidth(widthPx)).join('')}</colgroup>`,
  );
  const groupCells = groups.map(
    ({ group, columns }) => `<th class="${group} caps" colspan="${columns.length}">${escapeUTF8(labels[group])}</th>`,
  );
  const headers = columns.map((column) => renderColumnHeader(column, typography));
  const lineCount = headers.reduce((count, header) => Math.max(count, header.lineCount), 1);
  const policyCell = `<th class="policy" rowspan="2"><span>${escapeUTF8(hitPolicyBadge)}</span></th>`;
  return {
    html:
      `<colgroup>${renderWidth(RULE_NUMBER_WIDTH_PX)}</colgroup>${widths.join('')}` +
      `<thead><tr>${policyCell}${groupCells.join('')}</tr><tr>${headers.map(({ html }) => html).join('')}</tr></thead>`,
    heightPx: getRowHeightPx(1, typography) + getRowHeightPx(lineCount, typography) + BORDER_WIDTH_PX,
  };
}
