import { createExcerpt } from './createExcerpt';

function createExcerptAround(text: string, match: string) {
  const start = text.indexOf(match);
  return createExcerpt(text, { start, end: start + match.length });
}

it('keeps a short text whole, as one paragraph', () => {
  expect(createExcerptAround('\n  if age\n    then 1\n', 'age')).toEqual({
    before: 'if ',
    match: 'age',
    after: ' then 1',
  });
});

it('starts a long text at a word shortly before the match', () => {
  const text = 'The lender reviews every application against the policy';

  expect(createExcerptAround(text, 'policy').before).toBe('…against the ');
});

it('cuts no surrogate pair in half', () => {
  const { before, after } = createExcerptAround(`${'😀'.repeat(30)}a|b${'😀'.repeat(100)}`, '|');

  expect([before, after]).toEqual([`…${'😀'.repeat(11)}a`, `b${'😀'.repeat(79)}…`]);
});
