import fc from 'fast-check';
import { measureText } from './measureText';
import { wrapText } from './wrapText';

describe('measureText', () => {
  it('uses the advance width of each letter in Inter', () => {
    expect([measureText('i', 'semibold'), measureText('W', 'semibold')]).toEqual([0.262, 1.02]);
  });

  it('gives a Japanese character one em and a combining accent none', () => {
    expect(measureText('審査\u0301', 'regular')).toBe(2);
  });
});

describe('wrapText', () => {
  it.each([
    ['at spaces', 'Risk category of applicant', 8.5, ['Risk category', 'of applicant']],
    ['after a hyphen', 'Pre-bureau risk', 7, ['Pre-bureau', 'risk']],
    ['a long identifier between its parts', 'BureauCallTypeTable', 7, ['BureauCall', 'TypeTable']],
    ['a long identifier after an underscore', 'credit_score', 5, ['credit_', 'score']],
    ['a long word between characters', 'abcdefgh', 2.4, ['abcd', 'efgh']],
    ['Japanese between characters', '融資審査の結果', 4, ['融資審査', 'の結果']],
    ['Japanese so that no line starts with a full stop', '審査結果。承認', 4, ['審査結', '果。承認']],
    ['before a negative number, not inside it', 'x < -500', 3.1, ['x <', '-500']],
    ['a list after its commas', '"Low","High"', 4.9, ['"Low",', '"High"']],
    ['at line breaks in the text', 'a\r\nb\n\nc', 9, ['a', 'b', '', 'c']],
  ])('wraps %s', (_, text, maxWidthEm, expectedLines) => {
    expect(wrapText(text, 'monospace', maxWidthEm).lines).toEqual(expectedLines);
  });

  it.each([
    ['a surrogate pair', '𠮷𠮷', ['𠮷', '𠮷']],
    ['an emoji sequence', '👩‍💻👍🏽', ['👩‍💻', '👍🏽']],
    ['a letter with its accent', 'e\u0301a\u0308', ['e\u0301', 'a\u0308']],
  ])('keeps %s on one line', (_, text, expectedLines) => {
    expect(wrapText(text, 'regular', 0.1).lines).toEqual(expectedLines);
  });

  it('loses no character and keeps every line within the width', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'aiW _-\nї審。😀'), maxLength: 80 });
    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 2, max: 20 }), (text, maxWidthEm) => {
        const { lines } = wrapText(text, 'semibold', maxWidthEm);

        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(lines.filter((line) => measureText(line, 'semibold') > maxWidthEm + 1e-9)).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
