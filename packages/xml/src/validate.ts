import { SyntaxValidator, ValidationError } from 'fast-xml-validator';

import { XmlParseError } from './XmlParseError';

const validator = new SyntaxValidator({ multipleRoots: false, invalidCharSequence: { attrLt: true } });

/** Skips comments, CDATA and processing instructions. Group 1 is an entity declaration, group 2 an undefined entity. */
const ENTITY_PATTERN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:]]>|$)|<\?[^]*?(?:\?>|$)|(<!ENTITY)|(&(?!(?:lt|gt|amp|quot|apos|#\d+|#x[\da-fA-F]+);))/g;

export function createSyntaxError(source: string, offset: number): XmlParseError {
  const lines = source.slice(0, offset).split(/\r\n?|\n/);
  return new XmlParseError({ code: 'notXml', line: lines.length, column: (lines.pop() ?? '').length + 1 });
}

function validateEntities(source: string): void {
  for (const match of source.matchAll(ENTITY_PATTERN)) {
    if (match[1]) throw new XmlParseError({ code: 'entities' });
    if (match[2]) throw createSyntaxError(source, match.index);
  }
}

/** Throws an `XmlParseError` unless `source` is well-formed. fast-xml-parser alone accepts malformed XML. */
export function validateSyntax(source: string): void {
  if (!/\S/.test(source)) throw new XmlParseError({ code: 'empty' });
  validateEntities(source);
  try {
    validator.validate(source);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new XmlParseError({ code: 'notXml', line: error.line, column: error.col }, { cause: error });
  }
}
