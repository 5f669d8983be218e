import { appendChildren, insertChildren, removeChildren } from './children';
import { cloneElement, replaceNamespaces } from './cloneElement';
import { parseXmlText } from './parse';
import { serializeElement } from './serialize';

const parseRoot = (source: string) => parseXmlText(source).root;

const TEMPLATE = { localName: 'c', attributes: { x: '1', y: undefined }, children: [{ localName: 'd' }] };

describe('a new element', () => {
  it('follows the prefix, indentation, line ending and empty tags of the file', () => {
    const root = parseRoot('<p:a xmlns:p="urn:1">\r\n\t<p:b/>\r\n</p:a>');

    expect(serializeElement(appendChildren(root, [TEMPLATE]))).toBe(
      '<p:a xmlns:p="urn:1">\r\n\t<p:b/>\r\n\t<p:c x="1">\r\n\t\t<p:d/>\r\n\t</p:c>\r\n</p:a>',
    );
  });

  it('stays on the line in a file without line breaks', () => {
    expect(serializeElement(insertChildren(parseRoot('<a><b/></a>'), 0, [TEMPLATE]))).toBe(
      '<a><c x="1"><d/></c><b/></a>',
    );
  });

  it('opens a self-closing parent', () => {
    const [parent] = parseRoot('<a>\n    <b />\n</a>').children;

    expect(parent && serializeElement(appendChildren(parent, [{ localName: 'c' }]))).toBe(
      '<b>\n        <c />\n    </b>',
    );
  });

  it('declares a missing namespace under a prefix that is free', () => {
    const template = { localName: 'b', namespace: 'urn:2', preferredPrefix: 'p' };

    expect(serializeElement(appendChildren(parseRoot('<a xmlns:p="urn:1"/>'), [template]))).toBe(
      '<a xmlns:p="urn:1"><p2:b xmlns:p2="urn:2"/></a>',
    );
  });

  it('is refused beyond the last child', () => {
    expect(() => insertChildren(parseRoot('<a/>'), 1, [TEMPLATE])).toThrow(
      'index 1 is out of range for 0 children of a',
    );
  });
});

describe('a removed element', () => {
  const removeB = (source: string) =>
    serializeElement(removeChildren(parseRoot(source), (child) => child.localName === 'b'));

  it.each([
    ['takes its line with it', '<a>\n  <b/>\n  <c/>\n</a>', '<a>\n  <c/>\n</a>'],
    [
      'leaves the comment before it',
      '<a>\n  <!-- note -->\n  <b/>\n  <c/>\n</a>',
      '<a>\n  <!-- note -->\n  <c/>\n</a>',
    ],
    [
      'leaves a comment in an otherwise empty parent',
      '<a>\n  <!-- note -->\n  <b/>\n</a>',
      '<a>\n  <!-- note -->\n</a>',
    ],
    ['makes an empty parent self-closing', '<a>\n  <b/>\n</a>', '<a/>'],
  ])('%s', (_name, source, expectedSource) => {
    expect(removeB(source)).toBe(expectedSource);
  });
});

describe('an element from another document', () => {
  const pasteElement = (source: string, target: string) =>
    serializeElement(
      appendChildren(
        parseRoot(target),
        parseRoot(source).children.map((child) => cloneElement(child)),
      ),
    );

  it('takes the prefix and indentation of the target', () => {
    expect(
      pasteElement('<a xmlns="urn:1">\n\t<b>\n\t\t<c> x </c>\n\t</b>\n</a>', '<p:a xmlns:p="urn:1">\n  <p:z/>\n</p:a>'),
    ).toBe('<p:a xmlns:p="urn:1">\n  <p:z/>\n  <p:b>\n    <p:c> x </p:c>\n  </p:b>\n</p:a>');
  });

  it('declares the prefixes of its name, its attributes and its qualified values', () => {
    expect(
      pasteElement(
        '<a xmlns:p="urn:1" xmlns:q="urn:2" xmlns:r="urn:3"><p:b q:x="r:y"/></a>',
        '<a xmlns:q="urn:other"/>',
      ),
    ).toBe('<a xmlns:q="urn:other"><p:b q:x="r:y" xmlns:q="urn:2" xmlns:r="urn:3" xmlns:p="urn:1"/></a>');
  });

  it('stays outside the default namespace of the target', () => {
    expect(pasteElement('<a><b/></a>', '<a xmlns="urn:1"/>')).toBe('<a xmlns="urn:1"><b xmlns=""/></a>');
  });

  it('can be converted to the namespace of the target', () => {
    const converted = replaceNamespaces(
      parseRoot('<p:b xmlns:p="urn:old"><p:c/></p:b>'),
      new Map([['urn:old', 'urn:new']]),
    );

    expect(serializeElement(appendChildren(parseRoot('<a/>'), [converted]))).toBe(
      '<a><p:b xmlns:p="urn:new"><p:c/></p:b></a>',
    );
  });
});
