export function indexByKey<Item extends { key: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [item.key, item]));
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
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
