import type { XmlElement, XmlFormat } from './tree';

const FORMAT_SAMPLE_LENGTH = 65_536;
const DEFAULT_INDENT_UNIT = '  ';

/** Infers the conventions of a file from its beginning. */
export function detectFormat(source: string): XmlFormat {
  const sample = source.slice(0, FORMAT_SAMPLE_LENGTH);
  return {
    lineEnding: /\r\n?|\n/.exec(sample)?.[0] ?? '\n',
    indentUnit: /[\r\n]([ \t]+)<[^!?/]/.exec(sample)?.[1] ?? DEFAULT_INDENT_UNIT,
    emptyTagEnd: / ?\/>/.exec(sample)?.[0] ?? ' />',
  };
}

/** Returns the last line break of `markup` with the indentation after it, or `''` if it does not end that way. */
function getFinalLineBreak(markup: string): string {
  const whitespace = markup.slice(markup.trimEnd().length);
  const lastIndex = Math.max(whitespace.lastIndexOf('\n'), whitespace.lastIndexOf('\r'));
  if (lastIndex === -1) return '';
  return whitespace.slice(whitespace.endsWith('\r\n', lastIndex + 1) ? lastIndex - 1 : lastIndex);
}

/** Returns the line break and indentation before `element`, or `''` if it shares its line. */
export function getLineBreak(element: XmlElement): string {
  return getFinalLineBreak(element.leadingMarkup);
}

/** Returns the line break and indentation that a new child of `parent` gets. */
export function getChildLineBreak(parent: XmlElement): string {
  const sibling = parent.children[parent.children.length - 1];
  if (sibling) return getLineBreak(sibling);
  const lineBreak = getFinalLineBreak(parent.trailingMarkup) || getLineBreak(parent);
  return indentLineBreak(lineBreak, parent.format);
}

export function indentLineBreak(lineBreak: string, format: XmlFormat): string {
  return lineBreak === '' ? '' : lineBreak + format.indentUnit;
}

export function isWhitespace(markup: string): boolean {
  return !/[^ \t\r\n]/.test(markup);
}
