import fc from 'fast-check';
import { createXmlHighlighter } from './xmlHighlighter';

function listTokens(source: string, start = 0, end = source.length): string[] {
  return createXmlHighlighter(source)(start, end)
    .filter(({ kind }) => kind !== 'punctuation')
    .map(({ kind, text }) => `${kind} ${text}`);
}

describe('createXmlHighlighter', () => {
  it('tells tag names, attributes and text apart', () => {
    expect(listTokens(`<dmn:text id="a > b" lang='en'>"Low"</dmn:text>`)).toEqual([
      'tagName dmn:text',
      'attributeName id',
      'attributeValue "a > b"',
      'attributeName lang',
      "attributeValue 'en'",
      'text "Low"',
      'tagName dmn:text',
    ]);
  });

  it.each([
    ['a comment', '<!-- <a b="c"> -->', 'comment <a b'],
    ['a CDATA section', '<![CDATA[ <a b="c"> ]]>', 'text <a b'],
    ['a processing instruction', '<?tool <a b="c"> ?>', 'comment <a b'],
  ])('finds no tag in a range inside %s', (_, source, expectedToken) => {
    const start = source.indexOf('<a');

    expect(listTokens(source, start, start + 4)).toEqual([expectedToken]);
  });

  it('continues an attribute value that starts before the range', () => {
    expect(listTokens('<a name="Risk category"/>', 14)).toEqual(['attributeValue category"']);
  });

  it('returns exactly the text of the range, for malformed XML too', () => {
    const sourceArbitrary = fc.string({
      unit: fc.constantFrom('<', '>', '/', '"', "'", '=', ' ', 'a', '<!--', '-->', '<?', '?>', '<![CDATA[', ']]>'),
      maxLength: 40,
    });
    fc.assert(
      fc.property(sourceArbitrary, fc.nat(30), fc.nat(60), (source, start, length) => {
        const tokens = createXmlHighlighter(source)(start, start + length);

        expect(tokens.map(({ text }) => text).join('')).toBe(source.slice(start, start + length));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
