import { getAttribute, setAttribute } from './attributes';
import { parseXml } from './parse';
import { serializeXml } from './serialize';
import type { XmlDocument } from './tree';
import { updateElement } from './updateElements';

const createSource = (encoding: string, name: string) =>
  `<?xml version="1.0" encoding="${encoding}"?><a name="${name}"/>`;

function editRoot(document: XmlDocument): XmlDocument {
  return updateElement(document, document.root.key, (root) => setAttribute(root, 'x', '日'));
}

const [shiftJisHead = '', shiftJisTail = ''] = createSource('Shift_JIS', '|').split('|');

describe.each([
  ['UTF-8', 'Київ 判定 😀', Buffer.from(createSource('UTF-8', 'Київ 判定 😀'))],
  ['UTF-16LE', '判定 😀', Buffer.from(`\ufeff${createSource('UTF-16', '判定 😀')}`, 'utf16le')],
  ['UTF-16BE', '判定 😀', Buffer.from(`\ufeff${createSource('UTF-16', '判定 😀')}`, 'utf16le').swap16()],
  ['ISO-8859-1', 'Größe', Buffer.from(createSource('ISO-8859-1', 'Größe'), 'latin1')],
  ['Shift_JIS', 'あ', Buffer.concat([Buffer.from(shiftJisHead), Buffer.from([0x82, 0xa0]), Buffer.from(shiftJisTail)])],
  ['UTF-8 that declares UTF-16', 'Größe', Buffer.from(createSource('utf-16', 'Größe'))],
])('a file in %s', (_encoding, name, bytes) => {
  it('is decoded', () => {
    expect(getAttribute(parseXml(bytes).root, 'name')).toBe(name);
  });

  it('is saved as its original bytes while unedited', () => {
    expect(Buffer.from(serializeXml(parseXml(bytes)))).toEqual(bytes);
  });

  it('is saved as declared UTF-8 after an edit', () => {
    const savedText = Buffer.from(serializeXml(editRoot(parseXml(bytes)))).toString();

    expect(savedText).toBe(`<?xml version="1.0" encoding="UTF-8"?><a name="${name}" x="日"/>`);
  });
});

it('keeps a UTF-8 byte order mark and the spelling of the declaration', () => {
  const document = editRoot(parseXml(Buffer.from("\ufeff<?xml version='1.0' encoding='utf-8'?><a/>")));

  expect(Buffer.from(serializeXml(document)).toString()).toBe(
    `\ufeff<?xml version='1.0' encoding='utf-8'?><a x="日"/>`,
  );
});

it('does not share memory with the bytes that it was given', () => {
  const bytes = Buffer.from('<a/>');
  const document = parseXml(bytes);

  bytes.fill(0);

  expect(Buffer.from(serializeXml(document)).toString()).toBe('<a/>');
});
