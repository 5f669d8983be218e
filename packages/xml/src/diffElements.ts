import type { NodeKey, XmlElement } from './tree';

/** `previous` is undefined for an inserted child, `next` for a removed one. If both are defined, they have one key. */
interface ChildChange {
  /** In the previous children. An inserted child goes before this index. */
  readonly index: number;
  readonly previous: XmlElement | undefined;
  readonly next: XmlElement | undefined;
}

/** `previous` is undefined for an inserted element, `next` for a removed one. `parent` is in the tree that has it. */
type ChangeVisitor = (previous: XmlElement | undefined, next: XmlElement | undefined, parent: XmlElement) => void;

/**
 * Lists, in order, the changes that turn one list of children into the other. It takes one pass, and is minimal unless
 * children were both inserted and removed; the ones between those then count as removed and inserted again.
 */
export function diffChildren(
  previousChildren: readonly XmlElement[],
  nextChildren: readonly XmlElement[],
): ChildChange[] {
  const changes: ChildChange[] = [];
  const previousCount = previousChildren.length;
  const nextCount = nextChildren.length;
  let index = 0;
  let nextIndex = 0;
  while (index < previousCount || nextIndex < nextCount) {
    const previous = previousChildren[index];
    const next = nextChildren[nextIndex];
    if (previous === next || previous?.key === next?.key) {
      if (previous !== next) changes.push({ index, previous, next });
      index += 1;
      nextIndex += 1;
    } else if (previousCount - index > nextCount - nextIndex) {
      changes.push({ index, previous, next: undefined });
      index += 1;
    } else {
      changes.push({ index, previous: undefined, next });
      nextIndex += 1;
    }
  }
  return changes;
}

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

  const changes = diffChildren(previous.children, next.children);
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
