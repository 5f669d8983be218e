interface FitParameters<Item> {
  readonly availableWidth: number;
  getItemWidth(item: Item): number;
}

/** Leaves out optional items, the last one first, until the rest fit into `availableWidth`. */
export function fitToolbarItems<Item extends { readonly isOptional?: boolean }>(
  items: readonly Item[],
  { availableWidth, getItemWidth }: FitParameters<Item>,
): Item[] {
  const omittedItems = new Set<Item>();
  let width = items.reduce((sum, item) => sum + getItemWidth(item), 0);
  for (const item of items.filter(({ isOptional }) => isOptional).reverse()) {
    if (width > availableWidth) {
      omittedItems.add(item);
      width -= getItemWidth(item);
    }
  }
  return items.filter((item) => !omittedItems.has(item));
}
