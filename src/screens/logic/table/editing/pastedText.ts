import { parseSpreadsheetText } from '@terrace/dmn';

/**
 * Returns the cells of `text` that was pasted into a cell's input, or undefined if it is an expression of several lines.
 * A range has equally long rows, and either several columns or the final line break that Excel writes.
 */
export function parsePastedCells(text: string): string[][] | undefined {
  const rows = parseSpreadsheetText(text);
  const columnCount = rows[0]?.length ?? 0;
  const isRectangle = rows.every((row) => row.length === columnCount);
  return isRectangle && (rows.length === 1 || columnCount > 1 || text.endsWith('\n')) ? rows : undefined;
}
