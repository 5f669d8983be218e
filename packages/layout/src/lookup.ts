/** Looks up a key that the caller has added to `map`. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new RangeError(`key is not among the ${map.size} keys of map`);
  return value;
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is out of range for ${items.length} items`);
  return item;
}
