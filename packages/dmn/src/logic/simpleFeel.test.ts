import fc from 'fast-check';

import { parseTokens, type FeelDialect } from './feel';
import { tokenizeSimpleFeel } from './simpleFeel';

it.each(['', '-', '-1.5', '>= 18', '<5', '[1..2.5)', '"a, 1","<"', '1, > 2, (-3..4]', 'true', 'null'])(
  'gives the tokens of the parser for %j',
  (text) => {
    expect(tokenizeSimpleFeel(text, 'unaryTests')).toEqual(parseTokens(text, 'unaryTests'));
  },
);

it.each(['a', '1 + 2', String.raw`"a\"b"`, 'not(1)', '1,', 'trueish'])('leaves %j to the parser', (text) => {
  expect(tokenizeSimpleFeel(text, 'unaryTests')).toBeUndefined();
});

it('agrees with the parser on all text that it accepts', () => {
  const fragments = ['1', '20', '.5', '-', '<', '>= ', ',', ', ', '"a 1"', '""', '[1..', '(0..', '2]', '3)', 'false'];
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...fragments), maxLength: 5 }),
      fc.constantFrom<FeelDialect>('expression', 'unaryTests'),
      (text, dialect) => {
        const tokens = tokenizeSimpleFeel(text, dialect);
        fc.pre(tokens !== undefined);
        expect(tokens).toEqual(parseTokens(text, dialect));
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
