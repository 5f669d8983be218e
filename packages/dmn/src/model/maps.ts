import type { NodeKey } from '@terrace/xml';

export function appendToList<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** Lists the values in insertion order. On Hermes, `Array.from(map.values())` takes several times as long. */
export function listValues<Value>(map: ReadonlyMap<unknown, Value>): Value[] {
  const values = new Array<Value>(map.size);
  let index = 0;
  map.forEach((value) => {
    values[index] = value;
    index += 1;
  });
  return values;
}

export function indexByKey<Item extends { readonly key: NodeKey }>(items: readonly Item[]): Map<NodeKey, Item> {
  const itemsByKey = new Map<NodeKey, Item>();
  for (const item of items) itemsByKey.set(item.key, item);
  return itemsByKey;
}

/** On Hermes, `new Map(map)` takes several times as long. */
export function copyMap<Key, Value>(map: ReadonlyMap<Key, Value>): Map<Key, Value> {
  const copy = new Map<Key, Value>();
  map.forEach((value, key) => copy.set(key, value));
  return copy;
}
