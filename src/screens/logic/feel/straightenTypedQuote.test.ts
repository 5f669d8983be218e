import { straightenTypedQuote } from './straightenTypedQuote';

it.each([
  ['typed into an empty field', '', '“', '"'],
  ['typed at the end', '"Low', '"Low”', '"Low"'],
  ['typed in the middle', 'ab', 'a„b', 'a"b'],
  ['typed over a selection', 'abc', 'a“c', 'a"c'],
  ['that was pasted with other text', '', '“Low”', '“Low”'],
  ['that was already there', '"a“b"', '"a“bc"', '"a“bc"'],
  ['that follows a deleted character', 'a“b', '“b', '“b'],
])('handles a curly quote %s', (_description, previousText, text, expected) => {
  expect(straightenTypedQuote(previousText, text)).toBe(expected);
});
