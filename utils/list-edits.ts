/** Returns a copy with the item at `fromIndex` moved to `toIndex`, or unmoved if either is invalid. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  if (fromIndex in items && toIndex in items) {
    movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  }
  return movedItems;
}

/** Returns a copy in which `item` replaces the one with its id, or is appended. */
export function putItem<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
    : [...items, item];
}

export function removeItem<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter((item) => item.id !== id);
}
