/** Leaves out optional items, the last one first, until the rest fit into `availableWidth`. */
export function fitToolbarItems<Item extends { readonly width: number; readonly isOptional?: boolean }>(
  items: readonly Item[],
  availableWidth: number,
): Item[] {
  const omittedItems = new Set<Item>();
  let width = items.reduce((sum, item) => sum + item.width, 0);
  for (const item of items.filter(({ isOptional }) => isOptional).reverse()) {
    if (width > availableWidth) {
      omittedItems.add(item);
      width -= item.width;
    }
  }
  return items.filter((item) => !omittedItems.has(item));
}
