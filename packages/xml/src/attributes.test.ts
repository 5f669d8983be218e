import fc from 'fast-check';

import { getAttribute, setAttribute } from './attributes';
import { parseXmlText } from './parse';
import { serializeElement } from './serialize';

const parseRoot = (source: string) => parseXmlText(source).root;

it.each([
  ['a longer name', '<a valid="1" x:id="2"/>'],
  ['the value of another attribute', `<a label=" id='1'"/>`],
  ['the end of another value', '<a label=" id=" x="1"/>'],
  ['a value after an XML 1.1 line break', '<?xml version="1.1"?><a x=\u0085"1"/>'],
])('does not take %s for the attribute', (_name, source) => {
  expect(getAttribute(parseRoot(source), 'id')).toBeUndefined();
});

it.each([
  [
    'keeps the position, spacing and quotes',
    `<a\n  x = '1'\n  y="2"/>`,
    `it's "$&"`,
    `<a\n  x = 'it&apos;s "$&amp;"'\n  y="2"/>`,
  ],
  ['appends before the end of an empty tag', '<a y="2" />', '1', '<a y="2" x="1" />'],
  ['appends to a tag without attributes', '<a>text</a>', '1', '<a x="1">text</a>'],
  ['removes the attribute with its whitespace', '<a x="1" y="2"/>', undefined, '<a y="2"/>'],
  ['escapes whitespace that a reader would normalize', '<a/>', '\t\r\n', '<a x="&#9;&#13;&#10;"/>'],
  [
    'replaces characters that XML cannot hold',
    '<a/>',
    '\u0000\u000b\ud83d\uffff😀',
    '<a x="\ufffd\ufffd\ufffd\ufffd😀"/>',
  ],
])('%s', (_name, source, value, expectedSource) => {
  expect(serializeElement(setAttribute(parseRoot(source), 'x', value))).toBe(expectedSource);
});

it('returns the same element if the decoded value is unchanged', () => {
  const root = parseRoot('<a x="&#65;"/>');

  expect(setAttribute(root, 'x', 'A')).toBe(root);
});

it('reads back every legal value that it writes', () => {
  const values = fc.string({ unit: fc.constantFrom(...'<>&"\'\t\r\n ;#xé😀]', '&amp;') });
  fc.assert(
    fc.property(values, fc.constantFrom('<a/>', "<a x=''/>"), (value, source) => {
      const savedSource = serializeElement(setAttribute(parseRoot(source), 'x', value));
      expect(getAttribute(parseRoot(savedSource), 'x')).toBe(value);
    }),
    { seed: 1, numRuns: 300 },
  );
});
