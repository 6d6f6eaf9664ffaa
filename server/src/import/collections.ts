export function indexByKey<Item extends { key: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [item.key, item]));
}

/** Keeps the last item of each key, at the index of the first. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

/** For a key that an earlier step guarantees. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`The map has no value for key ${String(key)}`);
  }
  return value;
}
