/** Returns whether two lists hold the same items in the same order. */
export function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  areItemsEqual: (firstItem: Item, secondItem: Item) => boolean = Object.is,
): boolean {
  if (first === second) return true;
  if (first.length !== second.length) return false;
  return first.every((item, index) => {
    const otherItem = second[index];
    return item === otherItem || (otherItem !== undefined && areItemsEqual(item, otherItem));
  });
}

/** Returns `previous` if it has the same items as `list`, so that an unchanged list keeps its identity. */
export function reuseList<Item>(list: readonly Item[], previous: readonly Item[] | undefined): readonly Item[] {
  return previous && areListsEqual(list, previous) ? previous : list;
}
