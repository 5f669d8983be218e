import { findPrefix } from './namespaces';
import { copyElement, type XmlElement } from './tree';

/**
 * Adds to the scope of `element` the prefix that `declareNamespace` bound on `ancestor` after `element` was created, so
 * that new children do not declare `namespace` again. The markup is unchanged.
 */
export function inheritNamespace(element: XmlElement, ancestor: XmlElement, namespace: string): XmlElement {
  const prefix = findPrefix(ancestor.scope, namespace);
  if (!prefix || element.scope.get(prefix) !== undefined) return element;
  return copyElement(element, { scope: element.scope.bind(prefix, namespace) });
}
