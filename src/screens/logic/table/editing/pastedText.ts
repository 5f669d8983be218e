import { isSimpleFeel, parseSpreadsheetText } from '@terrace/dmn';

/** Lines such as `"Low"` and `< 5` are complete, so they do not continue each other as those of an expression do. */
function isColumnOfValues(rows: readonly (readonly string[])[]): boolean {
  return rows.flat().every((text) => text !== '' && isSimpleFeel(text, 'unaryTests'));
}

/**
 * Returns the cells of `text` that was pasted into a cell's input, or undefined if it is an expression of several lines.
 * A range has equally long rows, and several columns, the final line break that Excel writes, or a value on each line.
 */
export function parsePastedCells(text: string): string[][] | undefined {
  const rows = parseSpreadsheetText(text);
  const columnCount = rows[0]?.length ?? 0;
  const isRectangle = rows.every((row) => row.length === columnCount);
  const isRange = rows.length === 1 || columnCount > 1 || text.endsWith('\n') || isColumnOfValues(rows);
  return isRectangle && isRange ? rows : undefined;
}
