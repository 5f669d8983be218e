import { XMLParser } from 'fast-xml-parser';

import { decodeBytes } from './encoding';
import { extendScope, ROOT_SCOPE } from './namespaces';
import type { NamespaceScope } from './NamespaceScope';
import { createParentIndex } from './parentIndex';
import { createNodeKey, NO_CHILDREN, type NodeKey, type XmlDocument, type XmlElement } from './tree';
import { validateSyntax } from './validate';
import { detectFormat } from './whitespace';
import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB, XmlParseError } from './XmlParseError';

/** A node of fast-xml-parser's ordered output. */
interface ParsedNode {
  /** Undefined for a text node. */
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

/** Group 1 is the qualified name. */
const START_TAG_PATTERN = /<([^\s/>]+)[^"'>]*(?:(?:"[^"]*"|'[^']*')[^"'>]*)*>/y;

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

function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}

function isElementNode({ element }: ParsedNode): boolean {
  return element !== undefined;
}

function splitName(qualifiedName: string): Pick<XmlElement, 'prefix' | 'localName'> {
  const separatorIndex = qualifiedName.indexOf(':');
  const hasPrefix = separatorIndex > 0 && separatorIndex < qualifiedName.length - 1;
  return hasPrefix
    ? { prefix: qualifiedName.slice(0, separatorIndex), localName: qualifiedName.slice(separatorIndex + 1) }
    : { prefix: '', localName: qualifiedName };
}

function buildDocument(source: string, nodes: readonly ParsedNode[]): XmlDocument {
  const format = detectFormat(source);
  const parsedParentKeys: NodeKey[] = [];

  const getName = memoizeByText(splitName);
  // Indentation and end tags repeat throughout a file. Sharing their strings saves a fifth of the tree's memory.
  const shareText = memoizeByText((text) => text);

  function buildElement(
    node: ParsedNode,
    leadingStart: number,
    parentKey: NodeKey,
    parentScope: NamespaceScope,
  ): XmlElement {
    const range = node[METADATA];
    START_TAG_PATTERN.lastIndex = range?.startIndex ?? 0;
    const match = START_TAG_PATTERN.exec(source);
    if (!range || !match)
      throw new Error(`The parser reported an element after offset ${leadingStart}, which has none`);
    const { startIndex, endIndex } = range;
    const startTag = match[0];
    const { prefix, localName } = getName(match[1] ?? '');
    const key = createNodeKey();
    parsedParentKeys.push(parentKey);
    const scope = extendScope(parentScope, startTag);
    let contentOffset = startIndex + startTag.length;
    const isSelfClosing = contentOffset === endIndex;
    const childNodes = node.element?.filter(isElementNode) ?? [];
    const children =
      childNodes.length === 0
        ? NO_CHILDREN
        : childNodes.map((childNode) => {
            const child = buildElement(childNode, contentOffset, key, scope);
            contentOffset = child.sourceEnd;
            return child;
          });
    const endTagStart = isSelfClosing ? endIndex : source.lastIndexOf('<', endIndex - 1);
    const trailingMarkup = source.slice(contentOffset, endTagStart);
    return {
      key,
      prefix,
      localName,
      namespace: scope.get(prefix) ?? '',
      scope,
      format,
      leadingMarkup: shareText(source.slice(leadingStart, startIndex)),
      startTag,
      children,
      trailingMarkup: children.length === 0 ? trailingMarkup : shareText(trailingMarkup),
      endTag: isSelfClosing ? '' : shareText(source.slice(endTagStart, endIndex)),
      source,
      sourceStart: startIndex,
      sourceEnd: endIndex,
    };
  }

  const rootNode = nodes.find(isElementNode);
  if (!rootNode) throw new Error('The parser reported no root element in well-formed XML');
  const root = buildElement(rootNode, 0, 0, ROOT_SCOPE);
  const parentIndex = createParentIndex(root.key, parsedParentKeys);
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
