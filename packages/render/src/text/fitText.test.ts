import { fitText } from './fitText';

// In this font a character is 0.6 em wide: 12 pt at size 20 and 6 pt at size 10.
const FONT = { font: 'monospace', fontSizes: [20, 10] } as const;

describe('fitText', () => {
  it('keeps the largest size when the wrapped text fits', () => {
    expect(fitText('Risk class', { ...FONT, width: 61, height: 50 })).toEqual({
      lines: ['Risk', 'class'],
      fontSize: 20,
      isTruncated: false,
    });
  });

  it('shrinks the text before it splits a word', () => {
    expect(fitText('Eligibility', { ...FONT, width: 80, height: 100 })).toMatchObject({
      lines: ['Eligibility'],
      fontSize: 10,
    });
  });

  it('splits a word that fits at no size', () => {
    expect(fitText('creditScore', { ...FONT, width: 40, height: 100 })).toMatchObject({
      lines: ['credit', 'Score'],
      fontSize: 10,
    });
  });

  it('truncates at the smallest size', () => {
    expect(fitText('one two three four five', { ...FONT, width: 43, height: 25 })).toEqual({
      lines: ['one two', 'three…'],
      fontSize: 10,
      isTruncated: true,
    });
  });

  it('marks text beyond the measured length as truncated', () => {
    expect(fitText('word '.repeat(1000), { ...FONT, width: 9000, height: 9000 }).isTruncated).toBe(true);
  });
});
