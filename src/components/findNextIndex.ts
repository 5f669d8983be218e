const PAGE_ROW_COUNT = 8;

/**
 * Returns the row of a list that `key` moves to from `index`, which is -1 before the first move, or undefined for any
 * other key and for an empty list. Arrows wrap around; page keys stop at the end.
 */
export function findNextIndex(key: string, index: number, rowCount: number): number | undefined {
  const nextIndexes: Record<string, number> = {
    ArrowDown: index + 1 < rowCount ? index + 1 : 0,
    ArrowUp: index > 0 ? index - 1 : rowCount - 1,
    PageDown: Math.min(index + PAGE_ROW_COUNT, rowCount - 1),
    PageUp: Math.max(index - PAGE_ROW_COUNT, 0),
  };
  return rowCount > 0 ? nextIndexes[key] : undefined;
}
