import { diffDescendants } from './diffElements';
import type { NodeKey, XmlElement } from './tree';

interface ChildIndex {
  readonly children: readonly XmlElement[];
  readonly childrenByKey: ReadonlyMap<NodeKey, XmlElement>;
}

/**
 * Every parent that a key has had in any revision of a document. The revisions share one append-only index, so an edit
 * copies nothing; a lookup confirms a candidate against the tree of its own revision.
 */
export interface ParentIndex {
  readonly rootKey: NodeKey;
  /** Parsed elements have consecutive keys: the parent of `key` is at `key - rootKey`. */
  readonly parsedParentKeys: readonly NodeKey[];
  readonly insertedParentKeys: Map<NodeKey, readonly NodeKey[]>;
  /** By parent key, for the revision that was searched last. One per revision would grow with the undo history. */
  readonly childIndexes: Map<NodeKey, ChildIndex>;
}

const MAX_LINEAR_SEARCH_LENGTH = 32;

export function createParentIndex(rootKey: NodeKey, parsedParentKeys: readonly NodeKey[]): ParentIndex {
  return { rootKey, parsedParentKeys, insertedParentKeys: new Map(), childIndexes: new Map() };
}

export function listParentCandidates(index: ParentIndex, key: NodeKey): readonly NodeKey[] {
  const insertedKeys = index.insertedParentKeys.get(key);
  if (insertedKeys) return insertedKeys;
  const parsedKey = key > index.rootKey ? index.parsedParentKeys[key - index.rootKey] : undefined;
  return parsedKey === undefined ? [] : [parsedKey];
}

export function findChildByKey(index: ParentIndex, parent: XmlElement, key: NodeKey): XmlElement | undefined {
  const { children } = parent;
  if (children.length <= MAX_LINEAR_SEARCH_LENGTH) return children.find((child) => child.key === key);
  const childIndex = index.childIndexes.get(parent.key);
  if (childIndex?.children === children) return childIndex.childrenByKey.get(key);
  const childrenByKey = new Map<NodeKey, XmlElement>();
  for (const child of children) childrenByKey.set(child.key, child);
  index.childIndexes.set(parent.key, { children, childrenByKey });
  return childrenByKey.get(key);
}

/** Records the parents of the descendants that `element` has gained since `previous`. */
export function indexDescendants(index: ParentIndex, element: XmlElement, previous: XmlElement): void {
  diffDescendants(previous, element, (previousChild, child, parent) => {
    if (previousChild || !child) return;
    const parentKeys = listParentCandidates(index, child.key);
    if (!parentKeys.includes(parent.key)) index.insertedParentKeys.set(child.key, parentKeys.concat(parent.key));
  });
}
