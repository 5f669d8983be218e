import { diffLists } from './diffLists';
import type { NodeKey, XmlElement } from './tree';

/** `previous` is undefined for an inserted element, `next` for a removed one. `parent` is in the tree that has it. */
type ChangeVisitor = (previous: XmlElement | undefined, next: XmlElement | undefined, parent: XmlElement) => void;

function diffChild(
  previous: XmlElement | undefined,
  next: XmlElement | undefined,
  parent: XmlElement,
  visitChange: ChangeVisitor,
): void {
  if (previous === next) return;
  visitChange(previous, next, parent);
  diffDescendants(previous, next, visitChange);
}

/**
 * Visits the descendants that differ between two revisions of an element, pairing children by key. Shared subtrees are
 * skipped, so the cost is that of the changed elements and their siblings.
 */
export function diffDescendants(
  previous: XmlElement | undefined,
  next: XmlElement | undefined,
  visitChange: ChangeVisitor,
): void {
  if (!previous || !next) {
    const parent = previous ?? next;
    if (!parent) return;
    for (const child of parent.children) diffChild(previous && child, next && child, parent, visitChange);
    return;
  }
  if (previous.children === next.children) return;

  const changes = diffLists(previous.children, next.children);
  const unpairedChildren = new Map<NodeKey, XmlElement>();
  for (const change of changes) {
    if (change.previous && !change.next) unpairedChildren.set(change.previous.key, change.previous);
  }
  for (const change of changes) {
    if (!change.next) continue;
    diffChild(change.previous ?? unpairedChildren.get(change.next.key), change.next, next, visitChange);
    unpairedChildren.delete(change.next.key);
  }
  unpairedChildren.forEach((child) => diffChild(child, undefined, previous, visitChange));
}
