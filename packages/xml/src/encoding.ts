import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { XmlParseError } from './XmlParseError';

const MAX_DECLARATION_LENGTH = 256;

/** Group 1 is the declaration up to the encoding name, group 2 the name. */
const DECLARED_ENCODING_PATTERN = /^(<\?xml\s[^>]*?encoding\s*=\s*["'])([^"']*)/;

function detectEncoding(bytes: Uint8Array): string {
  const bomEncoding = getBOMEncoding(bytes);
  if (bomEncoding) return bomEncoding.toUpperCase();
  const head = String.fromCharCode(...bytes.subarray(0, MAX_DECLARATION_LENGTH));
  const declaredEncoding = DECLARED_ENCODING_PATTERN.exec(head)?.[2] ?? 'UTF-8';
  // A declaration that is readable as ASCII is not in UTF-16. .NET writes such files when it serializes to a string.
  return /^utf-?16/i.test(declaredEncoding) ? 'UTF-8' : declaredEncoding;
}

/** Decodes by the byte order mark, else the XML declaration, else as UTF-8. The result has no byte order mark. */
export function decodeBytes(bytes: Uint8Array): string {
  const encoding = detectEncoding(bytes);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw new XmlParseError({ code: 'encoding', encoding }, { cause: error });
  }
}

export function hasUtf8Bom(bytes: Uint8Array): boolean {
  return getBOMEncoding(bytes) === 'utf-8';
}

/** Changes an encoding that `prolog` declares to UTF-8, unless it already is. */
export function declareUtf8(prolog: string): string {
  return prolog.replace(DECLARED_ENCODING_PATTERN, (declaration, head: string, encoding: string) =>
    /^utf-8$/i.test(encoding) ? declaration : `${head}UTF-8`,
  );
}
