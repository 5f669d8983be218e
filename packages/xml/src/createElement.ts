import { formatAttribute } from './attributes';
import { escapeText } from './escaping';
import { findPrefix, findUnusedPrefix, getDeclarationName } from './namespaces';
import { createNodeKey, getQualifiedName, NO_CHILDREN, type NodeKey, type XmlElement } from './tree';
import { indentLineBreak } from './whitespace';

/** Describes a new element. Its prefix, indentation and line ending come from the parent that it is inserted into. */
export interface ElementTemplate {
  /** From `createNodeKey`, for a caller that needs the key of the new element. */
  readonly key?: NodeKey;
  readonly localName: string;
  /** Defaults to the parent's namespace. */
  readonly namespace?: string;
  /** Declared on the new element if `namespace` is not in scope. */
  readonly preferredPrefix?: string;
  /** Written in order; `undefined` values are left out. */
  readonly attributes?: Readonly<Record<string, string | undefined>>;
  readonly text?: string;
  readonly children?: readonly ElementTemplate[];
}

type ParentContext = Pick<XmlElement, 'prefix' | 'namespace' | 'scope' | 'format'>;

function formatAttributes(attributes: ElementTemplate['attributes']): string {
  let markup = '';
  for (const name in attributes) {
    const value = attributes[name];
    if (value !== undefined) markup += formatAttribute(name, value);
  }
  return markup;
}

export function createElement(template: ElementTemplate, parent: ParentContext, lineBreak: string): XmlElement {
  const { localName, namespace = parent.namespace, text } = template;
  const { format } = parent;
  const boundPrefix = findPrefix(parent.scope, namespace, parent.prefix);
  const prefix = boundPrefix ?? findUnusedPrefix(parent.scope, template.preferredPrefix ?? 'ns');
  const scope = boundPrefix === undefined ? parent.scope.bind(prefix, namespace) : parent.scope;
  const declaration = boundPrefix === undefined ? formatAttribute(getDeclarationName(prefix), namespace) : '';
  const name = getQualifiedName(prefix, localName);
  const key = template.key ?? createNodeKey();
  const children =
    template.children?.map((child) =>
      createElement(child, { prefix, namespace, scope, format }, indentLineBreak(lineBreak, format)),
    ) ?? NO_CHILDREN;
  const isEmpty = children.length === 0 && text === undefined;
  return {
    key,
    prefix,
    localName,
    namespace,
    scope,
    format,
    leadingMarkup: lineBreak,
    startTag: `<${name}${declaration}${formatAttributes(template.attributes)}${isEmpty ? format.emptyTagEnd : '>'}`,
    children,
    trailingMarkup: children.length > 0 ? lineBreak : escapeText(text ?? '', format.lineEnding),
    endTag: isEmpty ? '' : `</${name}>`,
    source: undefined,
    sourceStart: 0,
    sourceEnd: 0,
  };
}
