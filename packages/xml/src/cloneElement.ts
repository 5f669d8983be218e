import { listAttributes, setAttribute } from './attributes';
import { bindPrefix, extendScope, findPrefix, getDeclaredPrefix } from './namespaces';
import { NamespaceScope } from './NamespaceScope';
import { copyElement, createNodeKey, getQualifiedName, NO_CHILDREN, type XmlElement } from './tree';
import { getLineBreak, indentLineBreak, isWhitespace } from './whitespace';

/**
 * Copies a subtree with new keys. `transformCopy` receives each copy after its children, with its original, to replace
 * IDs for example.
 */
export function cloneElement(
  element: XmlElement,
  transformCopy: (copy: XmlElement, original: XmlElement) => XmlElement = (copy) => copy,
): XmlElement {
  const key = createNodeKey();
  const children =
    element.children.length === 0 ? NO_CHILDREN : element.children.map((child) => cloneElement(child, transformCopy));
  return transformCopy(copyElement(element, { key, children }), element);
}

/** Moves a subtree from each key of `replacements` to its value, in preparation for an insertion elsewhere. */
export function replaceNamespaces(element: XmlElement, replacements: ReadonlyMap<string, string>): XmlElement {
  const replaceNamespace = (namespace: string): string => replacements.get(namespace) ?? namespace;
  const redeclared = listAttributes(element)
    .filter(({ name }) => getDeclaredPrefix(name) !== undefined)
    .reduce((result, { name, value }) => setAttribute(result, name, replaceNamespace(value)), element);
  return copyElement(redeclared, {
    namespace: replaceNamespace(element.namespace),
    scope: new NamespaceScope(
      element.scope.entries().map(([prefix, namespace]) => [prefix, replaceNamespace(namespace)]),
    ),
    children: element.children.map((child) => replaceNamespaces(child, replacements)),
  });
}

/** Lists the prefixes of attribute names, and of values that are qualified names such as `typeRef="feel:string"`. */
function listAttributePrefixes(element: XmlElement): string[] {
  return listAttributes(element)
    .filter(({ name }) => getDeclaredPrefix(name) === undefined)
    .flatMap(({ name, value }) => [name, value])
    .flatMap((text) => /^([^\s:]+):[^\s:/]+$/.exec(text)?.[1] ?? []);
}

function setPrefix(element: XmlElement, prefix: string): XmlElement {
  if (prefix === element.prefix) return element;
  const previousName = getQualifiedName(element.prefix, element.localName);
  const name = getQualifiedName(prefix, element.localName);
  const startTag = `<${name}${element.startTag.slice(previousName.length + 1)}`;
  return copyElement(element, { prefix, startTag, endTag: element.endTag && `</${name}>` });
}

function rebindPrefixes(element: XmlElement, parent: XmlElement): XmlElement {
  let result = copyElement(element, { scope: extendScope(parent.scope, element.startTag) });
  for (const prefix of listAttributePrefixes(element)) {
    const namespace = element.scope.get(prefix);
    if (namespace !== undefined && result.scope.get(prefix) !== namespace) {
      result = bindPrefix(result, prefix, namespace);
    }
  }
  const prefix = findPrefix(result.scope, element.namespace, element.prefix);
  return prefix === undefined ? bindPrefix(result, element.prefix, element.namespace) : setPrefix(result, prefix);
}

function adaptSubtree(element: XmlElement, parent: XmlElement, lineBreak: string): XmlElement {
  const { format } = parent;
  const rebound = copyElement(rebindPrefixes(element, parent), { format });
  const reindentMarkup = (markup: string, replacement: string): string =>
    isWhitespace(markup) && /[\r\n]/.test(markup) ? replacement : markup;
  const childLineBreak = indentLineBreak(lineBreak, format);
  return copyElement(rebound, {
    leadingMarkup: reindentMarkup(element.leadingMarkup, lineBreak),
    children: element.children.map((child) => adaptSubtree(child, rebound, childLineBreak)),
    trailingMarkup:
      element.children.length > 0 ? reindentMarkup(element.trailingMarkup, lineBreak) : element.trailingMarkup,
  });
}

/** Fits an element from elsewhere to the prefixes and indentation of `parent`. Keys stay; missing prefixes are declared. */
export function adoptElement(element: XmlElement, parent: XmlElement, lineBreak: string): XmlElement {
  const isFitting = element.scope === parent.scope && getLineBreak(element) === lineBreak;
  return copyElement(isFitting ? element : adaptSubtree(element, parent, lineBreak), { leadingMarkup: lineBreak });
}
