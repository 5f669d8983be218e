// A CSV library cannot read this format: it would take the quotes of the FEEL string `"Low"` for field quotes.

/** A field in quotes, with its own quotes doubled, that ends at a delimiter. */
const QUOTED_FIELD_PATTERN = /"([^"]*(?:""[^"]*)*)"(?=[\t\n]|$)/y;
const PLAIN_FIELD_PATTERN = /[^\t\n]*/y;

/** Text that would open a quoted field and swallow the following cells, or would be read as a quoted field. */
const AMBIGUOUS_QUOTE_PATTERN = /^"""|^"[^"]*(?:""[^"]*)*$/;

/** A spreadsheet may strip leading quotes and spaces before it looks for a formula. */
const FORMULA_PATTERN = /^['"\s]*[=+\-@]/;
const DASH_OR_NEGATIVE_NUMBER_PATTERN = /^-(\d+(\.\d+)?)?$/;
/** A spreadsheet returns `true` and `false` in capitals, which FEEL would take for names. */
const SPREADSHEET_BOOLEAN_PATTERN = /^(TRUE|FALSE)$/;
const GUARDED_BOOLEAN_PATTERN = /^'*(TRUE|FALSE)$/;
const TEXT_GUARD = "'";

function needsTextGuard(text: string): boolean {
  const isFormula = FORMULA_PATTERN.test(text) && !DASH_OR_NEGATIVE_NUMBER_PATTERN.test(text);
  return isFormula || GUARDED_BOOLEAN_PATTERN.test(text);
}

function formatField(text: string): string {
  const field = needsTextGuard(text) ? TEXT_GUARD + text : text;
  return /[\t\r\n]/.test(field) || AMBIGUOUS_QUOTE_PATTERN.test(field) ? `"${field.replace(/"/g, '""')}"` : field;
}

/** Writes cells as tab-separated text. A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatSpreadsheetText(rows: readonly (readonly string[])[]): string {
  const lines = rows.map((row) => row.map(formatField).join('\t'));
  // A reader drops one final line break, so an empty last row needs another.
  return lines.join('\n') + (lines[lines.length - 1] === '' ? '\n' : '');
}

function readField(text: string, offset: number): { field: string; length: number } {
  QUOTED_FIELD_PATTERN.lastIndex = offset;
  const quotedContent = QUOTED_FIELD_PATTERN.exec(text)?.[1];
  // Other quotes belong to the FEEL text. No FEEL text starts with three quotes, so those are field quotes too.
  if (quotedContent !== undefined && /[\t\n]|^""/.test(quotedContent)) {
    return { field: quotedContent.replace(/""/g, '"'), length: quotedContent.length + 2 };
  }
  PLAIN_FIELD_PATTERN.lastIndex = offset;
  const field = PLAIN_FIELD_PATTERN.exec(text)?.[0] ?? '';
  return { field, length: field.length };
}

function convertField(field: string): string {
  if (SPREADSHEET_BOOLEAN_PATTERN.test(field)) return field.toLowerCase();
  return field.startsWith(TEXT_GUARD) && needsTextGuard(field.slice(1)) ? field.slice(1) : field;
}

/** Reads tab-separated text from a spreadsheet or from `formatSpreadsheetText`. Empty text has no rows. */
export function parseSpreadsheetText(clipboardText: string): string[][] {
  const text = clipboardText.replace(/\r\n?/g, '\n');
  const rows: string[][] = [];
  let offset = 0;
  while (offset < text.length) {
    const row: string[] = [];
    do {
      const { field, length } = readField(text, offset);
      row.push(convertField(field));
      offset += length + 1;
    } while (text[offset - 1] === '\t');
    rows.push(row);
  }
  return rows;
}
