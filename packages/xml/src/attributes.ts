import { decodeAttributeValue, escapeAttributeValue } from './escaping';
import { copyElement, type XmlElement } from './tree';

interface XmlAttribute {
  /** As written, with its prefix. */
  readonly name: string;
  readonly value: string;
}

const QUOTED_VALUE = `"[^"]*"|'[^']*'`;
const ATTRIBUTE_PATTERN = new RegExp(`\\s([^\\s=]+)\\s*=\\s*(${QUOTED_VALUE})`, 'g');

const patternsByName = new Map<string, RegExp>();

/** Matches a start tag up to the end of the attribute. Group 1 is `name=`, group 2 the quoted value. */
function getAttributePattern(name: string): RegExp {
  let pattern = patternsByName.get(name);
  if (!pattern) {
    const otherAttributes = `(?:\\s+[^\\s=]+\\s*=\\s*(?:${QUOTED_VALUE}))*?`;
    pattern = new RegExp(`^<\\S+${otherAttributes}(\\s+${name.replace(/\./g, '\\.')}\\s*=\\s*)(${QUOTED_VALUE})`);
    patternsByName.set(name, pattern);
  }
  return pattern;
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
export function getAttribute(element: XmlElement, name: string): string | undefined {
  const quotedValue = getAttributePattern(name).exec(element.startTag)?.[2];
  return quotedValue === undefined ? undefined : decodeAttributeValue(quotedValue.slice(1, -1));
}

function writeAttribute(startTag: string, name: string, value: string | undefined): string {
  const match = getAttributePattern(name).exec(startTag);
  if (!match) {
    const attributesEnd = startTag.slice(0, startTag.endsWith('/>') ? -2 : -1).trimEnd().length;
    return startTag.slice(0, attributesEnd) + formatAttribute(name, value ?? '') + startTag.slice(attributesEnd);
  }
  const [head, assignment = '', quotedValue = ''] = match;
  const quote = quotedValue.charAt(0);
  const attribute = value === undefined ? '' : assignment + quote + escapeAttributeValue(value, quote) + quote;
  return head.slice(0, -(assignment.length + quotedValue.length)) + attribute + startTag.slice(head.length);
}

/** Sets the attribute in place, appends it, or removes it if `value` is `undefined`. No change returns `element`. */
export function setAttribute(element: XmlElement, name: string, value: string | undefined): XmlElement {
  if (getAttribute(element, name) === value) return element;
  return copyElement(element, { startTag: writeAttribute(element.startTag, name, value) });
}

export function setAttributes(
  element: XmlElement,
  attributes: Readonly<Record<string, string | undefined>>,
): XmlElement {
  return Object.entries(attributes).reduce((result, [name, value]) => setAttribute(result, name, value), element);
}
