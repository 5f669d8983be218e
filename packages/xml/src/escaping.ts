import { decodeXML } from 'entities/decode';

const CHARACTER_REFERENCES: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/**
 * Matches a surrogate pair, or a code unit outside the `Char` production of XML 1.0. It avoids the `u` flag, which Babel
 * compiles to a pattern that consumes the character before a lone surrogate.
 */
const PAIR_OR_ILLEGAL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[^\t\n\r\u0020-\ud7ff\ue000-\ufffd]/g;

/** Most values are IDs, numbers or the `-` of an empty cell, which have nothing to escape. */
const NON_WORD_PATTERN = /[^\w.#-]/;

/** Replaces control characters and lone surrogates, which XML cannot hold even as references, with U+FFFD. */
function replaceIllegalCharacters(text: string): string {
  return text.replace(PAIR_OR_ILLEGAL_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}

function getCharacterReference(character: string): string {
  return CHARACTER_REFERENCES[character] ?? character;
}

// The encoders of `entities` do not fit: they write `&nbsp;`, or leave the line breaks that a reader would normalize.
export function escapeAttributeValue(value: string, quote: string): string {
  if (!NON_WORD_PATTERN.test(value)) return value;
  const pattern = quote === '"' ? /[&<>"\t\n\r]/g : /[&<>'\t\n\r]/g;
  return replaceIllegalCharacters(value).replace(pattern, getCharacterReference);
}

export function escapeText(text: string, lineEnding: string): string {
  if (!NON_WORD_PATTERN.test(text)) return text;
  return replaceIllegalCharacters(text)
    .replace(/[&<>\r]/g, getCharacterReference)
    .replace(/\n/g, lineEnding);
}

export function wrapInCdata(text: string, lineEnding: string): string {
  const content = replaceIllegalCharacters(text)
    .replace(/]]>/g, ']]]]><![CDATA[>')
    .replace(/\r/g, ']]>&#13;<![CDATA[')
    .replace(/\n/g, lineEnding);
  return `<![CDATA[${content}]]>`;
}

const ENCODED_ATTRIBUTE_PATTERN = /[&\t\n\r]/;

export function decodeAttributeValue(markup: string): string {
  return ENCODED_ATTRIBUTE_PATTERN.test(markup) ? decodeXML(markup.replace(/\r\n|[\t\n\r]/g, ' ')) : markup;
}

/** Matches a CDATA section (group 1 is its content), a comment, a processing instruction, or character data (group 2). */
export const CONTENT_TOKEN_PATTERN = /<!\[CDATA\[([^]*?)]]>|<!--[^]*?-->|<\?[^]*?\?>|([^<]+)/g;

export function decodeText(markup: string): string {
  if (!markup.includes('<') && !markup.includes('\r')) return decodeXML(markup);
  return markup
    .replace(/\r\n?/g, '\n')
    .replace(CONTENT_TOKEN_PATTERN, (_token, cdata?: string, data?: string) => cdata ?? decodeXML(data ?? ''));
}
