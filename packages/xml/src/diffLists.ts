import type { NodeKey } from './tree';

/** `previous` is undefined for an inserted item, `next` for a removed one. If both are defined, they have one key. */
export interface ListChange<Item> {
  /** In the previous list. An inserted item goes before this index. */
  readonly index: number;
  readonly previous: Item | undefined;
  readonly next: Item | undefined;
}

/**
 * Lists, in order, the changes that turn one revision of a list into another. It takes one pass, and is minimal unless
 * items were both inserted and removed; the ones between those then count as removed and inserted again.
 */
export function diffLists<Item extends { readonly key: NodeKey }>(
  previousItems: readonly Item[],
  nextItems: readonly Item[],
): ListChange<Item>[] {
  const changes: ListChange<Item>[] = [];
  const previousCount = previousItems.length;
  const nextCount = nextItems.length;
  let index = 0;
  let nextIndex = 0;
  while (index < previousCount || nextIndex < nextCount) {
    const previous = previousItems[index];
    const next = nextItems[nextIndex];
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
