import { SaxesParser } from 'saxes';

import { MAX_NESTING_DEPTH, XmlParseError } from './XmlParseError';

/**
 * Throws an `XmlParseError` unless `source` is well-formed and within the limits. fast-xml-parser accepts malformed XML,
 * and its companion fast-xml-validator needs `Buffer` and a full `TextDecoder`, which phones lack.
 *
 * @returns the offset of the root element's start tag
 */
export function validateSyntax(source: string): number {
  if (!/\S/.test(source)) throw new XmlParseError({ code: 'empty' });
  const parser = new SaxesParser();
  let depth = 0;
  let rootOffset = 0;
  parser.on('error', (cause) => {
    throw new XmlParseError({ code: 'notXml', line: parser.line, column: Math.max(parser.column, 1) }, { cause });
  });
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) throw new XmlParseError({ code: 'entities' });
  });
  parser.on('opentagstart', () => {
    if (depth === 0) rootOffset = source.lastIndexOf('<', parser.position - 1);
    depth += 1;
    if (depth > MAX_NESTING_DEPTH) throw new XmlParseError({ code: 'tooDeep', maxDepth: MAX_NESTING_DEPTH });
  });
  parser.on('closetag', () => {
    depth -= 1;
  });
  parser.write(source).close();
  return rootOffset;
}
