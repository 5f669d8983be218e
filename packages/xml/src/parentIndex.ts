import { diffDescendants } from './diffElements';
import type { NodeKey, XmlElement } from './tree';

/**
 * Every parent that a key has had in any revision of a document. The revisions share one append-only index, so an edit
 * copies nothing; a lookup confirms a candidate against the tree of its own revision.
 */
export interface ParentIndex {
  readonly rootKey: NodeKey;
  /** Parsed elements have consecutive keys: the parent of `key` is at `key - rootKey`. */
  readonly parsedParentKeys: readonly NodeKey[];
  readonly insertedParentKeys: Map<NodeKey, readonly NodeKey[]>;
}

const MAX_LINEAR_SEARCH_LENGTH = 32;

const childMaps = new WeakMap<readonly XmlElement[], Map<NodeKey, XmlElement>>();

export function listParentCandidates(index: ParentIndex, key: NodeKey): readonly NodeKey[] {
  const insertedKeys = index.insertedParentKeys.get(key);
  if (insertedKeys) return insertedKeys;
  const parsedKey = key > index.rootKey ? index.parsedParentKeys[key - index.rootKey] : undefined;
  return parsedKey === undefined ? [] : [parsedKey];
}

export function findChildByKey({ children }: XmlElement, key: NodeKey): XmlElement | undefined {
  if (children.length <= MAX_LINEAR_SEARCH_LENGTH) return children.find((child) => child.key === key);
  let childMap = childMaps.get(children);
  if (!childMap) {
    childMap = new Map();
    for (const child of children) childMap.set(child.key, child);
    childMaps.set(children, childMap);
  }
  return childMap.get(key);
}

/** Records the parents of the descendants that `element` has gained since `previous`. */
export function indexDescendants(index: ParentIndex, element: XmlElement, previous: XmlElement): void {
  diffDescendants(previous, element, (previousChild, child, parent) => {
    if (previousChild || !child) return;
    const parentKeys = listParentCandidates(index, child.key);
    if (!parentKeys.includes(parent.key)) index.insertedParentKeys.set(child.key, parentKeys.concat(parent.key));
  });
}
