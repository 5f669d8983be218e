import { CELL_INSET_PX, type ColumnBands, type SizedColumn } from './columnBands';
import { renderLines, wrapPrintText } from './printText';

export interface PrintRow {
  readonly ruleNumber: number;
  readonly lineCount: number;
  /** One `tr` element per band of columns. */
  readonly htmlByBand: readonly string[];
}

/**
 * Returns a function that renders a rule. A rule is one row, unless it has more than `maxLineCount` lines and so fits
 * on no page: then it continues in further rows, because cutting it off would lose text.
 */
export function createRowRenderer(
  { bands, typography }: ColumnBands,
  maxLineCount: number,
): (ruleIndex: number) => PrintRow[] {
  // Most columns repeat a few texts.
  const linesByColumn = new Map(bands.flat().map((column) => [column, new Map<string, readonly string[]>()]));

  function getCellLines(column: SizedColumn, ruleIndex: number): readonly string[] {
    const text = column.cellTexts[ruleIndex] ?? '';
    const linesByText = linesByColumn.get(column);
    let lines = linesByText?.get(text);
    if (lines === undefined) {
      const widthPx = column.widthPx - CELL_INSET_PX;
      lines = wrapPrintText(text, { font: column.font, fontSizePx: typography.fontSizePx, widthPx });
      linesByText?.set(text, lines);
    }
    return lines;
  }

  return (ruleIndex) => {
    const cellsByBand = bands.map((band) => band.map((column) => ({ column, lines: getCellLines(column, ruleIndex) })));
    const totalLineCount = cellsByBand.flat().reduce((count, { lines }) => Math.max(count, lines.length), 1);
    const ruleNumber = ruleIndex + 1;
    const rows: PrintRow[] = [];
    for (let firstLineIndex = 0; firstLineIndex < totalLineCount; firstLineIndex += maxLineCount) {
      const numberText = firstLineIndex === 0 ? `${ruleNumber}` : '…';
      const htmlByBand = cellsByBand.map((cells) => {
        const cellsHtml = cells.map(({ column, lines }) => {
          const text = renderLines(lines.slice(firstLineIndex, firstLineIndex + maxLineCount));
          return column.font === 'monospace' ? `<td>${text}</td>` : `<td class="note">${text}</td>`;
        });
        return `<tr><th>${numberText}</th>${cellsHtml.join('')}</tr>`;
      });
      rows.push({ ruleNumber, lineCount: Math.min(maxLineCount, totalLineCount - firstLineIndex), htmlByBand });
    }
    return rows;
  };
}
