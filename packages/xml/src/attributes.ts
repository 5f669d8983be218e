import { decodeAttributeValue, escapeAttributeValue } from './escaping';
import { copyElement, type XmlElement } from './tree';

interface XmlAttribute {
  /** As written, with its prefix. */
  readonly name: string;
  readonly value: string;
}

/** Offsets in a start tag. The value lies between its quotes. */
interface AttributeRange {
  readonly nameStart: number;
  readonly valueStart: number;
  readonly valueEnd: number;
}

const ATTRIBUTE_PATTERN = /\s([^\s=]+)\s*=\s*("[^"]*"|'[^']*')/g;

const SPACE_CODE = 0x20;

/** In a well-formed tag, the only characters up to the space are whitespace. */
function isWhitespaceAt(startTag: string, offset: number): boolean {
  return startTag.charCodeAt(offset) <= SPACE_CODE;
}

/** Steps from one `=` outside a value to the next. A pattern for each name would have to be compiled first. */
function findAttribute(startTag: string, name: string): AttributeRange | undefined {
  if (!startTag.includes(name)) return undefined;
  let equalsOffset = startTag.indexOf('=');
  while (equalsOffset !== -1) {
    let nameEnd = equalsOffset;
    while (isWhitespaceAt(startTag, nameEnd - 1)) nameEnd -= 1;
    let quoteOffset = equalsOffset + 1;
    while (isWhitespaceAt(startTag, quoteOffset)) quoteOffset += 1;
    const valueEnd = startTag.indexOf(startTag.charAt(quoteOffset), quoteOffset + 1);
    // XML 1.1 allows further line breaks before the quote.
    if (valueEnd === -1) return undefined;
    const nameStart = nameEnd - name.length;
    if (startTag.startsWith(name, nameStart) && isWhitespaceAt(startTag, nameStart - 1)) {
      return { nameStart, valueStart: quoteOffset + 1, valueEnd };
    }
    equalsOffset = startTag.indexOf('=', valueEnd);
  }
  return undefined;
}

function readAttribute(startTag: string, range: AttributeRange | undefined): string | undefined {
  return range && decodeAttributeValue(startTag.slice(range.valueStart, range.valueEnd));
}

export function formatAttribute(name: string, value: string): string {
  return ` ${name}="${escapeAttributeValue(value, '"')}"`;
}

export function parseAttributes(startTag: string): XmlAttribute[] {
  return Array.from(startTag.matchAll(ATTRIBUTE_PATTERN), ([, name = '', quotedValue = '']) => ({
    name,
    value: decodeAttributeValue(quotedValue.slice(1, -1)),
  }));
}

/** Lists the attributes in document order, namespace declarations included. */
export function listAttributes(element: XmlElement): XmlAttribute[] {
  return parseAttributes(element.startTag);
}

/** Returns the decoded value of the attribute that is written as `name`. */
export function getAttribute({ startTag }: XmlElement, name: string): string | undefined {
  return readAttribute(startTag, findAttribute(startTag, name));
}

function writeAttribute(startTag: string, name: string, value: string | undefined): string {
  const range = findAttribute(startTag, name);
  if (readAttribute(startTag, range) === value) return startTag;
  if (!range) {
    const attributesEnd = startTag.slice(0, startTag.endsWith('/>') ? -2 : -1).trimEnd().length;
    return startTag.slice(0, attributesEnd) + formatAttribute(name, value ?? '') + startTag.slice(attributesEnd);
  }
  const { nameStart, valueStart, valueEnd } = range;
  if (value === undefined) return startTag.slice(0, nameStart).trimEnd() + startTag.slice(valueEnd + 1);
  const quote = startTag.charAt(valueEnd);
  return startTag.slice(0, valueStart) + escapeAttributeValue(value, quote) + startTag.slice(valueEnd);
}

/** Sets each attribute in place, appends it, or removes it if its value is `undefined`. No change returns `element`. */
export function setAttributes(
  element: XmlElement,
  attributes: Readonly<Record<string, string | undefined>>,
): XmlElement {
  let { startTag } = element;
  for (const name in attributes) startTag = writeAttribute(startTag, name, attributes[name]);
  return startTag === element.startTag ? element : copyElement(element, { startTag });
}

export function setAttribute(element: XmlElement, name: string, value: string | undefined): XmlElement {
  return setAttributes(element, { [name]: value });
}
