import type { XmlElement } from './tree';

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
    previous?.children.forEach((child) => diffChild(child, undefined, previous, visitChange));
    next?.children.forEach((child) => diffChild(undefined, child, next, visitChange));
    return;
  }
  const previousChildren = previous.children;
  const nextChildren = next.children;
  if (previousChildren === nextChildren) return;

  let start = 0;
  let previousEnd = previousChildren.length;
  let nextEnd = nextChildren.length;
  for (; start < previousEnd && start < nextEnd; start += 1) {
    if (previousChildren[start] === nextChildren[start]) continue;
    if (previousChildren[start]?.key !== nextChildren[start]?.key) break;
    diffChild(previousChildren[start], nextChildren[start], next, visitChange);
  }
  while (start < previousEnd && start < nextEnd && previousChildren[previousEnd - 1] === nextChildren[nextEnd - 1]) {
    previousEnd -= 1;
    nextEnd -= 1;
  }

  const unpaired =
    start < previousEnd
      ? new Map(previousChildren.slice(start, previousEnd).map((child) => [child.key, child]))
      : undefined;
  nextChildren.slice(start, nextEnd).forEach((child) => {
    diffChild(unpaired?.get(child.key), child, next, visitChange);
    unpaired?.delete(child.key);
  });
  unpaired?.forEach((child) => diffChild(child, undefined, previous, visitChange));
}
