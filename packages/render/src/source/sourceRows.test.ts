import fc from 'fast-check';
import { listSourceRows } from './sourceRows';

function listRowTexts(text: string, columnCount: number): string[] {
  return listSourceRows(text, columnCount).map(({ start, end }) => text.slice(start, end));
}

describe('listSourceRows', () => {
  it('numbers lines that end with LF, CRLF or CR', () => {
    expect(listSourceRows('a\nb\r\n\rc\n', 10)).toMatchObject([
      { start: 0, end: 1, lineNumber: 1 },
      { start: 2, end: 3, lineNumber: 2 },
      { start: 5, end: 5, lineNumber: 3 },
      { start: 6, end: 7, lineNumber: 4 },
    ]);
  });

  it('indents the continuation of a line and gives it no number', () => {
    expect(listSourceRows('  <input id="Input_1"/>', 18)).toEqual([
      { start: 0, end: 9, lineNumber: 1, indentColumnCount: 0 },
      { start: 9, end: 23, lineNumber: undefined, indentColumnCount: 4 },
    ]);
  });

  it.each([
    ['between two tags', '<rule><text>1</text>', 16, ['<rule>', '<text>1</text>']],
    ['at the last column when there is no better boundary', 'abcdefghij', 6, ['abcdef', 'ghij']],
    ['inside a word rather than after the indentation', '     abcdefgh', 9, ['     abcd', 'efgh']],
    ['Japanese text by its width', '融資審査の結果', 8, ['融資審査', 'の結果']],
    ['before a surrogate pair', 'abcde😀', 6, ['abcde', '😀']],
  ])('wraps %s', (_, text, columnCount, expectedRows) => {
    expect(listRowTexts(text, columnCount)).toEqual(expectedRows);
  });

  it('wraps a single line of 7 MB', () => {
    expect(listSourceRows('x'.repeat(7_000_002), 102)).toHaveLength(70_000);
  });

  it('shows every character except line breaks exactly once', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'a <>\t\r\n審😀\u0301'), maxLength: 200 });
    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 1, max: 30 }), (text, columnCount) => {
        const rowTexts = listRowTexts(text, columnCount);

        expect(rowTexts.join('')).toBe(text.replace(/[\r\n]/g, ''));
        expect(rowTexts.filter((rowText) => /[\ud800-\udbff]$/.test(rowText))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
