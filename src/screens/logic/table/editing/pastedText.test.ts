import { parsePastedCells } from './pastedText';

it.each([
  ['a row', '1\t2', [['1', '2']]],
  ['a column from Excel', '1\r\n2\r\n', [['1'], ['2']]],
  ['a column of values without a final line break', '"A"\n< 5', [['"A"'], ['< 5']]],
  ['a list that continues on a second line', '"A",\n"B"', undefined],
  ['a cell from Excel', '"Low"\r\n', [['"Low"']]],
  ['a guarded formula', "'=1+1", [['=1+1']]],
  ['an expression of two lines', 'if a\nthen b', undefined],
  ['an expression that is indented with tabs', 'if a\n\tthen b\n', undefined],
])('parses %s', (_name, text, expectedRows) => {
  expect(parsePastedCells(text)).toEqual(expectedRows);
});
