import { XMLParser } from 'fast-xml-parser';

import { decodeBytes } from './encoding';
import { extendScope, ROOT_SCOPE } from './namespaces';
import type { NamespaceScope } from './NamespaceScope';
import { createNodeKey, NO_CHILDREN, type NodeKey, type XmlDocument, type XmlElement } from './tree';
import { validateSyntax } from './validate';
import { detectFormat } from './whitespace';
import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB, XmlParseError } from './XmlParseError';

/** A node of fast-xml-parser's ordered output. Text nodes have neither field. */
interface ParsedNode {
  readonly element?: readonly ParsedNode[];
  readonly [metadata: symbol]: { readonly startIndex: number; readonly endIndex: number } | undefined;
}

const METADATA = XMLParser.getMetaDataSymbol().valueOf();

// The parser supplies the structure and the offsets. Names and values are read from the source, which keeps them exact.
const parser = new XMLParser({
  preserveOrder: true,
  captureMetaData: true,
  ignoreAttributes: true,
  processEntities: false,
  parseTagValue: false,
  jPath: false,
  maxNestedTags: Infinity,
  // One name for all elements, because the parser refuses some valid ones such as `constructor`.
  transformTagName: (name) => (name.endsWith('/') ? 'element/' : 'element'),
});

/** Groups: prefix, local name. */
const START_TAG_PATTERN = /<(?:([^\s/>:]+):)?([^\s/>]+)[^"'>]*(?:(?:"[^"]*"|'[^']*')[^"'>]*)*>/y;

/**
 * Replaces the prolog and the processing instructions with as many spaces. The parser fails on valid ones: it takes an
 * apostrophe in an instruction for an open quote, and reads only part of the DOCTYPE grammar.
 */
function blankDeclarations(source: string, rootOffset: number): string {
  const markup = ' '.repeat(rootOffset) + source.slice(rootOffset);
  if (!markup.includes('<?')) return markup;
  return markup.replace(/<!\[CDATA\[[^]*?]]>|<!--[^]*?-->|<\?[^]*?\?>/g, (token) =>
    token.startsWith('<?') ? ' '.repeat(token.length) : token,
  );
}

function buildDocument(source: string, nodes: readonly ParsedNode[]): XmlDocument {
  const format = detectFormat(source);
  const parsedParentKeys: NodeKey[] = [];

  function buildElements(
    siblings: readonly ParsedNode[],
    contentStart: number,
    parentKey: NodeKey,
    parentScope: NamespaceScope,
  ): readonly XmlElement[] {
    let elements: XmlElement[] | undefined;
    let previousEnd = contentStart;
    for (const node of siblings) {
      const range = node[METADATA];
      if (!node.element || !range) continue;
      const { startIndex, endIndex } = range;
      START_TAG_PATTERN.lastIndex = startIndex;
      const match = START_TAG_PATTERN.exec(source);
      if (!match) throw new Error(`The parser reported a start tag at offset ${startIndex}, which has none`);
      const startTag = match[0];
      const prefix = match[1] ?? '';
      const key = createNodeKey();
      parsedParentKeys.push(parentKey);
      const scope = extendScope(parentScope, startTag);
      const startTagEnd = startIndex + startTag.length;
      const children = buildElements(node.element, startTagEnd, key, scope);
      const endTagStart = startTagEnd === endIndex ? endIndex : source.lastIndexOf('<', endIndex - 1);
      const trailingStart = children.length === 0 ? startTagEnd : children[children.length - 1]?.sourceEnd;
      (elements ??= []).push({
        key,
        prefix,
        localName: match[2] ?? '',
        namespace: scope.get(prefix) ?? '',
        scope,
        format,
        leadingMarkup: source.slice(previousEnd, startIndex),
        startTag,
        children,
        trailingMarkup: source.slice(trailingStart, endTagStart),
        endTag: source.slice(endTagStart, endIndex),
        source,
        sourceStart: startIndex,
        sourceEnd: endIndex,
      });
      previousEnd = endIndex;
    }
    return elements ?? NO_CHILDREN;
  }

  const [root] = buildElements(nodes, 0, 0, ROOT_SCOPE);
  if (!root) throw new Error('The parser reported no root element in well-formed XML');
  const parentIndex = { rootKey: root.key, parsedParentKeys, insertedParentKeys: new Map() };
  return { root, epilog: source.slice(root.sourceEnd), parentIndex, origin: undefined };
}

/** @throws XmlParseError */
export function parseXmlText(source: string): XmlDocument {
  const rootOffset = validateSyntax(source);
  return buildDocument(source, parser.parse(blankDeclarations(source, rootOffset)));
}

/** @throws XmlParseError */
export function parseXml(bytes: Uint8Array): XmlDocument {
  if (bytes.length > MAX_FILE_SIZE_BYTES) throw new XmlParseError({ code: 'tooLarge', maxMegabytes: MAX_FILE_SIZE_MB });
  const document = parseXmlText(decodeBytes(bytes));
  return { ...document, origin: { root: document.root, bytes: new Uint8Array(bytes) } };
}
