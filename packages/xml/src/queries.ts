import { findChildByKey, listParentCandidates } from './parentIndex';
import type { NodeKey, XmlDocument, XmlElement } from './tree';

/** Returns the first child named `localName` in `namespace`, which defaults to the parent's. */
export function findChild(parent: XmlElement, localName: string, namespace = parent.namespace): XmlElement | undefined {
  for (const child of parent.children) {
    if (child.localName === localName && child.namespace === namespace) return child;
  }
  return undefined;
}

/** Lists the children named `localName` in `namespace`, which defaults to the parent's. */
export function listChildren(parent: XmlElement, localName: string, namespace = parent.namespace): XmlElement[] {
  return parent.children.filter((child) => child.localName === localName && child.namespace === namespace);
}

/** Visits `element` and its descendants in document order. A visitor that returns `false` skips that subtree. */
export function visitElements(element: XmlElement, visitElement: (element: XmlElement) => unknown): void {
  if (visitElement(element) === false) return;
  for (const child of element.children) visitElements(child, visitElement);
}

function searchPath(document: XmlDocument, key: NodeKey, descendantKeys: readonly NodeKey[]): XmlElement[] | undefined {
  if (key === document.root.key) return [document.root];
  // Moves in different revisions can make two keys each other's candidate parent.
  if (descendantKeys.includes(key)) return undefined;
  for (const parentKey of listParentCandidates(document.parentIndex, key)) {
    const path = searchPath(document, parentKey, descendantKeys.concat(key));
    const parent = path?.[path.length - 1];
    const element = parent && findChildByKey(document.parentIndex, parent, key);
    if (path && element) return path.concat(element);
  }
  return undefined;
}

/** Returns the elements from the root down to the one with `key`, or `undefined` if the document lacks it. */
export function findPath(document: XmlDocument, key: NodeKey): XmlElement[] | undefined {
  return searchPath(document, key, []);
}

export function findElementByKey(document: XmlDocument, key: NodeKey): XmlElement | undefined {
  return findPath(document, key)?.pop();
}

export function getElementByKey(document: XmlDocument, key: NodeKey): XmlElement {
  const element = findElementByKey(document, key);
  if (!element) throw new RangeError(`key ${key} is not in the document`);
  return element;
}

export function findParent(document: XmlDocument, key: NodeKey): XmlElement | undefined {
  const path = findPath(document, key);
  return path?.[path.length - 2];
}

/** Caches `compute` per element object. An edit replaces only the elements on its path, so the rest stay cached. */
export function memoizeByElement<Result>(compute: (element: XmlElement) => Result): (element: XmlElement) => Result {
  const cache = new WeakMap<XmlElement, Result>();
  return (element) => {
    const cachedResult = cache.get(element);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(element);
    cache.set(element, result);
    return result;
  };
}
