/** A sorted copy. Hermes has no `toSorted`. */
export function sortedBy<Item>(items: Iterable<Item>, rank: (item: Item) => number): Item[] {
  return [...items].sort((a, b) => rank(a) - rank(b));
}

export function inOrder<Item extends { order: number }>(items: Iterable<Item>): Item[] {
  return sortedBy(items, (item) => item.order);
}

/** The `order` that puts a new item last. */
export function nextOrder(items: readonly { order: number }[]): number {
  return Math.max(-1, ...items.map((item) => item.order)) + 1;
}

/** Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
