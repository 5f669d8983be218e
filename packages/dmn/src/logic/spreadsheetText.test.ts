import fc from 'fast-check';

import { formatSpreadsheetText, parseSpreadsheetText } from './spreadsheetText';

it.each([
  [
    'CRLF and a trailing line break',
    '1\t2\r\n3\t4\r\n',
    [
      ['1', '2'],
      ['3', '4'],
    ],
  ],
  ['FEEL strings', '"Low"\t"a","b"\t""', [['"Low"', '"a","b"', '""']]],
  ['a multi-line cell', '"if a\r\nthen ""b"""\t2', [['if a\nthen "b"', '2']]],
  ['a FEEL string in field quotes', '"""Low"""', [['"Low"']]],
  [
    'empty cells',
    '\t1\t\n\t\t',
    [
      ['', '1', ''],
      ['', '', ''],
    ],
  ],
  ['an unterminated quote', '"a\t1', [['"a', '1']]],
  ['an apostrophe that guards no formula', "'a'", [["'a'"]]],
  ['booleans in capitals', 'TRUE\tFALSE\t"TRUE"', [['true', 'false', '"TRUE"']]],
  ['empty text', '', []],
])('reads %s', (_name, text, expectedRows) => {
  expect(parseSpreadsheetText(text)).toEqual(expectedRows);
});

it('quotes only the cells that contain a tab or a line break', () => {
  expect(
    formatSpreadsheetText([
      ['"Low"', '"a","b"'],
      ['"a"\n"b"', 'c\td'],
    ]),
  ).toBe('"Low"\t"a","b"\n"""a""\n""b"""\t"c\td"');
});

it.each(['=1+1', '+A1', '-A1', '@SUM(A1)', ' =1', '"=1+1"'])('guards the formula %s', (text) => {
  expect(formatSpreadsheetText([[text]])).toBe(`'${text}`);
});

it('leaves a dash and negative numbers unguarded', () => {
  expect(formatSpreadsheetText([['-', '-1', '-0.5']])).toBe('-\t-1\t-0.5');
});

it('reads back every range that it writes', () => {
  const cells = fc.string({ unit: fc.constantFrom(...'""\'=-@\t\n ,a1', 'TRUE'), maxLength: 6 });
  const ranges = fc.array(fc.array(cells, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(ranges, (rows) => {
      expect(parseSpreadsheetText(formatSpreadsheetText(rows))).toEqual(rows);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
