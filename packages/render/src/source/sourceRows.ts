import { measureText } from '../text/measureText';
import { splitCharacters } from '../text/splitText';

/** Width of one column of the monospaced font, as a share of the font size. */
export const COLUMN_WIDTH_EM = 0.6;

const CONTINUATION_INDENT_COLUMN_COUNT = 2;
const SINGLE_COLUMN_TEXT = /^[\t\x20-\u02ff\u0370-\u04ff]*$/;

/** One screen row of source text. A line that is wider than the screen has several. */
export interface SourceRow {
  readonly start: number;
  /** Exclusive, and before the line break. */
  readonly end: number;
  /** Counts from 1. Undefined for a row that continues a line. */
  readonly lineNumber: number | undefined;
  /** Columns to leave blank before the text. */
  readonly indentColumnCount: number;
}

/** Returns how many UTF-16 units of `candidate` fit into `columnCount` columns, and at least one character. */
function getFittingLength(candidate: string, columnCount: number): number {
  if (SINGLE_COLUMN_TEXT.test(candidate)) return Math.min(candidate.length, columnCount);
  let length = 0;
  let freeColumnCount = columnCount;
  for (const character of splitCharacters(candidate)) {
    freeColumnCount -= measureText(character, 'monospace') / COLUMN_WIDTH_EM;
    if (freeColumnCount < 0 && length > 0) break;
    length += character.length;
  }
  return length;
}

/** Ends the row after a space or between two tags if it stays at least a third full, else at the last column. */
function findRowEnd(text: string, start: number, lineEnd: number, columnCount: number): number {
  // The two extra units complete a surrogate pair that starts in the last column.
  const candidate = text.slice(start, Math.min(lineEnd, start + columnCount + 2));
  const length = getFittingLength(candidate, columnCount);
  if (start + length === lineEnd) return lineEnd;
  const breakLength = Math.max(candidate.lastIndexOf(' ', length - 1), candidate.lastIndexOf('><', length - 1)) + 1;
  const hasTextBeforeBreak = /\S/.test(candidate.slice(0, breakLength));
  return start + (hasTextBeforeBreak && breakLength > length / 3 ? breakLength : length);
}

/** Wraps `text` into rows of `columnCount` columns. A tab counts as one column. */
export function listSourceRows(text: string, columnCount: number): SourceRow[] {
  if (!Number.isInteger(columnCount) || columnCount < 1) {
    throw new RangeError(`columnCount ${columnCount} is not a positive integer`);
  }
  const maxIndentColumnCount = Math.floor(columnCount / 3);
  const lineBreakPattern = /\r\n?|\n/g;
  const rows: SourceRow[] = [];

  for (let lineStart = 0, lineNumber = 1; lineStart < text.length; lineNumber++) {
    const lineBreak = lineBreakPattern.exec(text);
    const lineEnd = lineBreak?.index ?? text.length;
    let end = findRowEnd(text, lineStart, lineEnd, columnCount);
    rows.push({ start: lineStart, end, lineNumber, indentColumnCount: 0 });

    if (end < lineEnd) {
      const lineIndent = text.slice(lineStart, end).search(/\S|$/);
      const indentColumnCount = Math.min(lineIndent + CONTINUATION_INDENT_COLUMN_COUNT, maxIndentColumnCount);
      while (end < lineEnd) {
        const start = end;
        end = findRowEnd(text, start, lineEnd, columnCount - indentColumnCount);
        rows.push({ start, end, lineNumber: undefined, indentColumnCount });
      }
    }
    lineStart = lineEnd + (lineBreak?.[0].length ?? 0);
  }
  return rows;
}
