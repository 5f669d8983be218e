import type { NamespaceScope } from './NamespaceScope';
import type { ParentIndex } from './parentIndex';

/** Identity of an element: unique across documents, stable across edits and never written to the file. */
export type NodeKey = number;

/** The conventions of a file, which new elements follow. */
export interface XmlFormat {
  readonly lineEnding: string;
  readonly indentUnit: string;
  /** `/>`, with or without a space before it. */
  readonly emptyTagEnd: string;
}

/**
 * An immutable element. Its markup is `startTag`, each child's `leadingMarkup` and markup, `trailingMarkup`, `endTag`.
 * Text, comments, CDATA sections and processing instructions stay undecoded in those strings.
 */
export interface XmlElement {
  readonly key: NodeKey;
  readonly prefix: string;
  readonly localName: string;
  /** The resolved namespace URI, or `''` for none. */
  readonly namespace: string;
  readonly scope: NamespaceScope;
  readonly format: XmlFormat;
  /** Everything between the previous sibling, or the parent's start tag, and this element. */
  readonly leadingMarkup: string;
  readonly startTag: string;
  readonly children: readonly XmlElement[];
  /** Everything between the last child, or the start tag, and the end tag. */
  readonly trailingMarkup: string;
  /** `''` for a self-closing element. */
  readonly endTag: string;
  /** The text that the element was parsed from, or `undefined` once it or a descendant has changed. */
  readonly source: string | undefined;
  readonly sourceStart: number;
  readonly sourceEnd: number;
}

export interface XmlDocument {
  /** The root's `leadingMarkup` is the prolog. */
  readonly root: XmlElement;
  readonly epilog: string;
  readonly parentIndex: ParentIndex;
  /** What the document was read from; `undefined` if it was parsed from text. */
  readonly origin: { readonly root: XmlElement; readonly bytes: Uint8Array } | undefined;
}

type ElementChanges = Partial<Omit<XmlElement, 'source' | 'sourceStart' | 'sourceEnd'>>;

export const NO_CHILDREN: readonly XmlElement[] = [];

let lastNodeKey = 0;

export function createNodeKey(): NodeKey {
  lastNodeKey += 1;
  return lastNodeKey;
}

/** Returns a copy with `changes`. The fields are listed in the parser's order so that all elements share one shape. */
export function copyElement(element: XmlElement, changes: ElementChanges): XmlElement {
  return {
    key: changes.key ?? element.key,
    prefix: changes.prefix ?? element.prefix,
    localName: changes.localName ?? element.localName,
    namespace: changes.namespace ?? element.namespace,
    scope: changes.scope ?? element.scope,
    format: changes.format ?? element.format,
    leadingMarkup: changes.leadingMarkup ?? element.leadingMarkup,
    startTag: changes.startTag ?? element.startTag,
    children: changes.children ?? element.children,
    trailingMarkup: changes.trailingMarkup ?? element.trailingMarkup,
    endTag: changes.endTag ?? element.endTag,
    source: undefined,
    sourceStart: 0,
    sourceEnd: 0,
  };
}

export function getQualifiedName(prefix: string, localName: string): string {
  return prefix === '' ? localName : `${prefix}:${localName}`;
}

/** Replaces the content, turning a self-closing tag into a pair of tags when there is content. */
export function replaceContent(
  element: XmlElement,
  children: readonly XmlElement[],
  trailingMarkup: string,
): XmlElement {
  const needsEndTag = element.endTag === '' && (children.length > 0 || trailingMarkup !== '');
  if (!needsEndTag) return copyElement(element, { children, trailingMarkup });
  const startTag = `${element.startTag.slice(0, -'/>'.length).trimEnd()}>`;
  const endTag = `</${getQualifiedName(element.prefix, element.localName)}>`;
  return copyElement(element, { startTag, children, trailingMarkup, endTag });
}
