import fc from 'fast-check';

import { parseXmlText } from './parse';
import { serializeElement } from './serialize';
import { getText, setText } from './text';

const replaceText = (source: string, text: string) => serializeElement(setText(parseXmlText(source).root, text));

const ELEMENT_FORMS = fc.constantFrom('<a/>', '<a>old\r\n</a>', '<a><![CDATA[old]]></a>');

it.each([
  ['escapes markup but not quotes', '<a>old</a>', '< "b" & ]]>', '<a>&lt; "b" &amp; ]]&gt;</a>'],
  ['opens a self-closing tag', '<p:a x="1" />', 'new', '<p:a x="1">new</p:a>'],
  ['keeps a CDATA section', '<a><![CDATA[old]]></a>', '< 1', '<a><![CDATA[< 1]]></a>'],
  [
    'splits a CDATA section at its terminator',
    '<a><![CDATA[old]]></a>',
    'a]]>b',
    '<a><![CDATA[a]]]]><![CDATA[>b]]></a>',
  ],
  ['keeps comments', '<a>old<!-- note --></a>', 'new', '<a><!-- note -->new</a>'],
  ['uses the line ending of the file', '<a>\r\n</a>', '1\n2', '<a>1\r\n2</a>'],
])('%s', (_name, source, text, expectedSource) => {
  expect(replaceText(source, text)).toBe(expectedSource);
});

it('reads back every legal text that it writes', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'<>&"\t\r\n ]é😀', ']]>', '<![CDATA[', '<!--') });
  fc.assert(
    fc.property(ELEMENT_FORMS, texts, (source, text) => {
      expect(getText(parseXmlText(replaceText(source, text)).root)).toBe(text);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each(['<a/>', '<a><![CDATA[old]]></a>'])('writes every UTF-16 code unit into %s as readable XML', (source) => {
  const text = Array.from({ length: 0x10000 }, (_, codeUnit) => `${String.fromCharCode(codeUnit)} `).join('');

  expect(getText(parseXmlText(replaceText(source, text)).root)).toHaveLength(0x20000);
});
