import { mapChildren } from './children';
import { indexDescendants, listParentCandidates } from './parentIndex';
import type { NodeKey, XmlDocument, XmlElement } from './tree';

/** Returns the edited element, or `undefined` to remove it. */
export type ElementUpdate = (element: XmlElement) => XmlElement | undefined;

function collectAncestorKeys(document: XmlDocument, keys: Iterable<NodeKey>): Set<NodeKey> {
  const ancestorKeys = new Set<NodeKey>();
  const pendingKeys = Array.from(keys);
  for (let key = pendingKeys.pop(); key !== undefined; key = pendingKeys.pop()) {
    for (const parentKey of listParentCandidates(document.parentIndex, key)) {
      if (!ancestorKeys.has(parentKey)) pendingKeys.push(parentKey);
      ancestorKeys.add(parentKey);
    }
  }
  return ancestorKeys;
}

/**
 * Applies all `updates` in one pass over their ancestors, descendants first. Keys that are not in the document are
 * ignored. No change returns `document`; fields that a subtype adds are kept.
 */
export function updateElements<Document extends XmlDocument>(
  document: Document,
  updates: ReadonlyMap<NodeKey, ElementUpdate>,
): Document {
  const ancestorKeys = collectAncestorKeys(document, updates.keys());

  function applyUpdates(element: XmlElement): XmlElement | undefined {
    const current = ancestorKeys.has(element.key) ? mapChildren(element, applyUpdates) : element;
    const update = updates.get(element.key);
    if (!update) return current;
    const result = update(current);
    if (!result) return undefined;
    if (result.key !== element.key) {
      throw new Error(`The update of key ${element.key} returned an element with key ${result.key}`);
    }
    indexDescendants(document.parentIndex, result, current);
    return result;
  }

  const root = applyUpdates(document.root);
  if (!root) throw new Error('The root element cannot be removed');
  return root === document.root ? document : { ...document, root };
}

export function updateElement<Document extends XmlDocument>(
  document: Document,
  key: NodeKey,
  update: ElementUpdate,
): Document {
  return updateElements(document, new Map([[key, update]]));
}

export function removeElements<Document extends XmlDocument>(document: Document, keys: Iterable<NodeKey>): Document {
  const removeElement: ElementUpdate = () => undefined;
  return updateElements(document, new Map(Array.from(keys, (key) => [key, removeElement])));
}
