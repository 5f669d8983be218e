import { getAttribute } from './attributes';
import { parseXml, parseXmlText } from './parse';
import { serializeElement, serializeXmlToText } from './serialize';
import { cloneElement } from './cloneElement';
import { getText } from './text';
import { MAX_FILE_SIZE_BYTES, XmlParseError, type XmlParseFailure } from './XmlParseError';

function getFailure(parse: () => unknown): XmlParseFailure | undefined {
  try {
    parse();
    return undefined;
  } catch (error) {
    if (error instanceof XmlParseError) return error.failure;
    throw error;
  }
}

const nestElements = (depth: number) => '<a>'.repeat(depth) + '</a>'.repeat(depth);

it.each([
  ['comments and CDATA', '<a><!-- <b> --><![CDATA[<c></a>]]><d/>tail</a>'],
  ['CRLF', '<a>\r\n  <b x="1"\r\n     y="2"/>\r\n</a>'],
  ['lone CR', '<a>\r  <b/>\r</a>'],
  ['markup characters in attributes', `<a x="/>" y='">'><b z="a/"/></a>`],
  ['whitespace in tags', '<a\t><b\n/><c ></c\n></a >'],
  ['an apostrophe in a processing instruction', "<a><?note it's <b>?><c/><?note it's?></a>"],
  ['an instruction inside a comment', '<a><!-- <? --><b/><!-- ?> --></a>'],
  ['names that JavaScript reserves', '<constructor><__proto__/><toString prototype="1"/></constructor>'],
  ['astral characters', '<a>😀<b x="😀"/>😀</a>'],
])('rebuilds the markup of %s from the parts of its elements', (_name, source) => {
  expect(serializeElement(cloneElement(parseXmlText(source).root))).toBe(source);
});

it('keeps the prolog and the epilog', () => {
  const source = `<?xml version="1.0"?>\n<!DOCTYPE a [<!ATTLIST a x CDATA #IMPLIED><!-- it's -->]>\n<a/>\n<!-- end -->\n`;

  expect(serializeXmlToText(parseXmlText(source))).toBe(source);
});

it('resolves default, prefixed, redeclared and undeclared namespaces', () => {
  const { root } = parseXmlText(
    '<a xmlns="urn:1" xmlns:p="urn:2"><b/><p:c/><p:d xmlns:p="urn:3"/><e xmlns=""/><q:f/></a>',
  );

  expect(root.children.map(({ localName, namespace }) => `${localName} ${namespace}`)).toEqual([
    'b urn:1',
    'c urn:2',
    'd urn:3',
    'e ',
    'f ',
  ]);
});

it('gives the elements of two documents different keys', () => {
  expect(parseXmlText('<a/>').root.key).not.toBe(parseXmlText('<a/>').root.key);
});

it('decodes references and normalizes literal whitespace in attribute values', () => {
  const { root } = parseXmlText('<a x="1&#10;2\r\n3\t&amp;lt;&#x1F600;"/>');

  expect(getAttribute(root, 'x')).toBe('1\n2 3 &lt;😀');
});

it('decodes text across CDATA sections and comments', () => {
  const { root } = parseXmlText('<a>&lt;1<!-- no -->\r\n<![CDATA[&amp;<]]>&#13;</a>');

  expect(getText(root)).toBe('<1\n&amp;<\r');
});

it.each([
  ['plain text', 'hello', 1, 5],
  ['a truncated file', '<a>\n  <b>', 2, 5],
  ['swapped end tags', '<a>\n<b></a></b>', 2, 7],
  ['two roots', '<a/><b/>', 1, 7],
  ['an undefined entity', '<a>&nbsp;</a>', 1, 9],
  ['a repeated attribute', '<a x="1" x="2"/>', 1, 16],
  ['a control character', '<a>\u0001</a>', 1, 4],
  ['< in an attribute', '<a x="<"/>', 1, 7],
])('reports the position of the error in %s', (_name, source, line, column) => {
  expect(getFailure(() => parseXmlText(source))).toEqual({ code: 'notXml', line, column });
});

it.each(['', ' \r\n'])('reports %j as empty', (source) => {
  expect(getFailure(() => parseXmlText(source))).toEqual({ code: 'empty' });
});

it('refuses a DOCTYPE that declares entities', () => {
  expect(getFailure(() => parseXmlText('<!DOCTYPE a [<!ENTITY x "y">]><a>&x;</a>'))).toEqual({ code: 'entities' });
});

it('reads 256 nesting levels', () => {
  expect(getFailure(() => parseXmlText(nestElements(256)))).toBeUndefined();
});

it('refuses 257 nesting levels', () => {
  expect(getFailure(() => parseXmlText(nestElements(257)))).toEqual({ code: 'tooDeep', maxDepth: 256 });
});

it('refuses a file over 32 MB', () => {
  expect(getFailure(() => parseXml(new Uint8Array(MAX_FILE_SIZE_BYTES + 1)))).toEqual({
    code: 'tooLarge',
    maxMegabytes: 32,
  });
});

it('refuses bytes that are invalid in their encoding', () => {
  expect(getFailure(() => parseXml(Buffer.from('<a>é</a>', 'latin1')))).toEqual({
    code: 'encoding',
    encoding: 'UTF-8',
  });
});

it('refuses an unknown encoding', () => {
  const bytes = Buffer.from('<?xml version="1.0" encoding="EBCDIC"?><a/>');

  expect(getFailure(() => parseXml(bytes))).toEqual({ code: 'encoding', encoding: 'EBCDIC' });
});
