/** Distributes `items`, in order, over `columnCount` columns of about equal height. An item goes where its middle lies. */
export function splitIntoColumns<Item>(
  items: readonly Item[],
  columnCount: number,
  getHeight: (item: Item) => number,
): Item[][] {
  const columns = Array.from({ length: columnCount }, (): Item[] => []);
  const columnHeight = items.reduce((sum, item) => sum + getHeight(item), 0) / columnCount;
  let offset = 0;
  for (const item of items) {
    const columnIndex = Math.floor((offset + getHeight(item) / 2) / columnHeight);
    columns[Math.min(columnIndex, columnCount - 1)]?.push(item);
    offset += getHeight(item);
  }
  return columns;
}
