import { CONTENT_TOKEN_PATTERN, decodeText, escapeText, wrapInCdata } from './escaping';
import { replaceContent, type XmlElement } from './tree';

/** Returns the decoded character data directly inside `element`, untrimmed and with `\n` line endings. */
export function getText(element: XmlElement): string {
  if (element.children.length === 0) return decodeText(element.trailingMarkup);
  return decodeText(element.children.map((child) => child.leadingMarkup).join('') + element.trailingMarkup);
}

/** Replaces the text of a leaf element. A CDATA section stays one, and comments stay. No change returns `element`. */
export function setText(element: XmlElement, text: string): XmlElement {
  if (getText(element) === text) return element;
  const tokens: readonly string[] = element.trailingMarkup.match(CONTENT_TOKEN_PATTERN) ?? [];
  const encodeText = tokens.some((token) => token.startsWith('<![CDATA[')) ? wrapInCdata : escapeText;
  const comments = tokens.filter((token) => token.startsWith('<!--') || token.startsWith('<?')).join('');
  return replaceContent(element, element.children, comments + encodeText(text, element.format.lineEnding));
}
