import fc from 'fast-check';

import { splitUnaryTests, tokenizeFeel, type FeelDialect } from './feel';

const joinTokens = (text: string, dialect: FeelDialect) =>
  tokenizeFeel(text, dialect)
    .map((token) => token.text)
    .join('');

it.each<[string, FeelDialect, string[]]>([
  ['>= 750', 'unaryTests', ['operator >=', 'number 750']],
  ['[680..750)', 'unaryTests', ['number 680', 'number 750']],
  ['"a, b","c"', 'unaryTests', ['string "a, b"', 'string "c"']],
  ['-', 'unaryTests', []],
  [
    'if a then sum(b) else null // c',
    'expression',
    ['keyword if', 'keyword then', 'function sum', 'keyword else', 'keyword null', 'comment // c'],
  ],
])('highlights %s', (text, dialect, expectedTokens) => {
  const tokens = tokenizeFeel(text, dialect).filter(({ kind }) => kind !== 'plain');

  expect(tokens.map((token) => `${token.kind} ${token.text}`)).toEqual(expectedTokens);
});

it('returns all of the text for input that is not FEEL', () => {
  const fragments = fc.constantFrom(
    ...'()[]{}"\\.,:<=-*/@?` \n1aя😀',
    'for ',
    ' in ',
    'function',
    'return ',
    '__proto__',
    'constructor',
    'get value',
    'context',
    '${',
  );
  fc.assert(
    fc.property(
      fc.string({ unit: fragments, maxLength: 30 }),
      fc.constantFrom<FeelDialect>('expression', 'unaryTests'),
      (text, dialect) => {
        expect(joinTokens(text, dialect)).toBe(text);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

it.each(['(', '[', '{a:', '-', 'a.'])('returns all of the text for deeply nested %s', (opening) => {
  const text = opening.repeat(600);

  expect(joinTokens(text, 'expression')).toBe(text);
});

it.each([
  ['"a, b, c"', ['"a, b, c"']],
  ['"Low", "High"', ['"Low"', '"High"']],
  [']1..2[, max(3, 4), < 0', [']1..2[', 'max(3, 4)', '< 0']],
  ['not("a")', []],
  ['-', []],
  ['', []],
])('splits %j into its values', (text, expectedTests) => {
  expect(splitUnaryTests(text)).toEqual(expectedTests);
});
