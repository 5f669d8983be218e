import { getHitPolicyBadge, listColumns, type LocatedDecisionTable } from '@terrace/dmn';
import { createColumnBands, type ColumnBands } from './columnBands';
import { CAPTION_LINE_HEIGHT_PX, CONTENT_HEIGHT_PX } from './pageMetrics';
import { createPrintColumn, type PrintColumn } from './printColumns';
import type { TitledLogic } from './printContents';
import { createHeading, renderCaption } from './printText';
import { createTableHeader, getRowHeightPx } from './tableHeader';
import { createRowRenderer, type PrintRow } from './tableRows';
import type { NumberRange, PrintBlock, PrintLabels, ProgressTask } from './types';

function listColumnRanges({ bands }: ColumnBands): NumberRange[] {
  const total = bands.flat().length;
  let last = 0;
  return bands.map((band) => ({ first: last + 1, last: (last += band.length), total }));
}

function formatRules(rows: readonly PrintRow[], total: number, labels: PrintLabels): string {
  const first = rows[0]?.ruleNumber ?? 1;
  const last = rows.at(-1)?.ruleNumber ?? 0;
  return first === 1 && last === total ? labels.formatRuleCount(total) : labels.formatRuleRange({ first, last, total });
}

/**
 * Splits a table into blocks that each fit on a page, with the title and the header repeated. The bands of a wide table
 * follow each other for the same rules. Yields the share of the table that is done.
 */
export function* createTableBlocks(
  { title, expression: table }: TitledLogic<LocatedDecisionTable>,
  labels: PrintLabels,
): ProgressTask<PrintBlock[]> {
  const columns: PrintColumn[] = [];
  for (const address of listColumns(table, table.rules)) {
    columns.push(createPrintColumn(table, address, labels));
    yield 0;
  }
  const columnBands = createColumnBands(columns);
  const { bands, typography } = columnBands;
  const columnRanges = listColumnRanges(columnBands);
  const heading = createHeading(title);
  const hitPolicyBadge = getHitPolicyBadge(table);
  const headers = bands.map((band) => createTableHeader(band, { hitPolicyBadge, typography, labels }));
  const headerHeightPx = headers.reduce((heightPx, header) => Math.max(heightPx, header.heightPx), 0);
  const topHeightPx = heading.heightPx + CAPTION_LINE_HEIGHT_PX + headerHeightPx;
  const maxLineCount = Math.floor(
    (CONTENT_HEIGHT_PX - topHeightPx - getRowHeightPx(0, typography)) / typography.lineHeightPx,
  );
  const renderRule = createRowRenderer(columnBands, maxLineCount);
  const tableStyle = `font-size:${typography.fontSizePx}px;line-height:${typography.lineHeightPx}px`;

  const blocks: PrintBlock[] = [];
  let rows: PrintRow[] = [];
  let heightPx = topHeightPx;

  function flushRows(): void {
    headers.forEach((header, bandIndex) => {
      const columnRange = bands.length > 1 ? columnRanges[bandIndex] : undefined;
      const captionParts = [labels.formatHitPolicy(table), formatRules(rows, table.rules.length, labels)];
      if (columnRange) captionParts.push(labels.formatColumnRange(columnRange));
      const caption = renderCaption(captionParts);
      const body = `<tbody>${rows.map((row) => row.htmlByBand[bandIndex]).join('')}</tbody>`;
      blocks.push({
        html: `${heading.html}${caption}<table style="${tableStyle}">${header.html}${body}</table>`,
        heightPx,
      });
    });
    rows = [];
    heightPx = topHeightPx;
  }

  for (let ruleIndex = 0; ruleIndex < table.rules.length; ruleIndex++) {
    for (const row of renderRule(ruleIndex)) {
      const rowHeightPx = getRowHeightPx(row.lineCount, typography);
      if (heightPx + rowHeightPx > CONTENT_HEIGHT_PX) {
        flushRows();
        yield ruleIndex / table.rules.length;
      }
      rows.push(row);
      heightPx += rowHeightPx;
    }
  }
  flushRows();
  return blocks;
}
