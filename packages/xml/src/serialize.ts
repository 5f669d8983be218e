import { utf8fromString } from '@exodus/bytes/utf8.js';

import { declareUtf8, hasUtf8Bom } from './encoding';
import type { XmlDocument, XmlElement } from './tree';

function appendMarkup(element: XmlElement, parts: string[]): void {
  if (element.source !== undefined) {
    parts.push(element.source.slice(element.sourceStart, element.sourceEnd));
    return;
  }
  parts.push(element.startTag);
  for (const child of element.children) {
    parts.push(child.leadingMarkup);
    appendMarkup(child, parts);
  }
  parts.push(element.trailingMarkup, element.endTag);
}

/** Returns the markup of `element` from its start tag to its end tag. */
export function serializeElement(element: XmlElement): string {
  const parts: string[] = [];
  appendMarkup(element, parts);
  return parts.join('');
}

/** Returns the text that `serializeXml` encodes, without a byte order mark. */
export function serializeXmlToText({ root, epilog, origin }: XmlDocument): string {
  const parts = [root === origin?.root ? root.leadingMarkup : declareUtf8(root.leadingMarkup)];
  appendMarkup(root, parts);
  parts.push(epilog);
  return parts.join('');
}

/** Returns the original bytes of an unedited document, else UTF-8. A UTF-8 byte order mark is kept. */
export function serializeXml(document: XmlDocument): Uint8Array {
  const { root, origin } = document;
  if (root === origin?.root) return new Uint8Array(origin.bytes);
  const bom = origin && hasUtf8Bom(origin.bytes) ? '\ufeff' : '';
  return utf8fromString(bom + serializeXmlToText(document));
}
