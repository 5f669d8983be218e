import { parseAttributes, setAttribute } from './attributes';
import { NamespaceScope } from './NamespaceScope';
import { copyElement, type XmlElement } from './tree';

export const ROOT_SCOPE = new NamespaceScope([['xml', 'http://www.w3.org/XML/1998/namespace']]);

export function getDeclarationName(prefix: string): string {
  return prefix === '' ? 'xmlns' : `xmlns:${prefix}`;
}

/** Returns the prefix that an attribute named `attributeName` declares, or `undefined` for any other attribute. */
export function getDeclaredPrefix(attributeName: string): string | undefined {
  return /^xmlns(:|$)/.test(attributeName) ? attributeName.slice('xmlns:'.length) : undefined;
}

/** Returns `parentScope` extended by the declarations in `startTag`; the same object if they add nothing. */
export function extendScope(parentScope: NamespaceScope, startTag: string): NamespaceScope {
  if (!startTag.includes('xmlns')) return parentScope;
  const bindings = new Map<string, string>();
  for (const { name, value } of parseAttributes(startTag)) {
    const prefix = getDeclaredPrefix(name);
    if (prefix !== undefined && parentScope.get(prefix) !== value) bindings.set(prefix, value);
  }
  return bindings.size === 0 ? parentScope : new NamespaceScope(bindings, parentScope);
}

/** Returns a prefix that `scope` binds to `namespace`: `preferredPrefix` if possible, `''` for the default namespace. */
export function findPrefix(scope: NamespaceScope, namespace: string, preferredPrefix = ''): string | undefined {
  if ((scope.get(preferredPrefix) ?? '') === namespace) return preferredPrefix;
  return scope.entries().find(([, boundNamespace]) => boundNamespace === namespace)?.[0];
}

export function findUnusedPrefix(scope: NamespaceScope, preferredPrefix: string): string {
  let prefix = preferredPrefix;
  for (let suffix = 2; scope.get(prefix) !== undefined; suffix += 1) prefix = `${preferredPrefix}${suffix}`;
  return prefix;
}

export function bindPrefix(element: XmlElement, prefix: string, namespace: string): XmlElement {
  const scope = element.scope.bind(prefix, namespace);
  return copyElement(setAttribute(element, getDeclarationName(prefix), namespace), { scope });
}

/**
 * Declares `namespace` on `element` unless it is in scope, for the children that are inserted afterwards.
 * Existing descendants keep their `scope`, so that the edit does not copy them.
 */
export function declareNamespace(element: XmlElement, namespace: string, preferredPrefix: string): XmlElement {
  if (findPrefix(element.scope, namespace) !== undefined) return element;
  return bindPrefix(element, findUnusedPrefix(element.scope, preferredPrefix), namespace);
}
