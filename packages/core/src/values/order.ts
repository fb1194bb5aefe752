/** A sorted copy. Hermes has no `toSorted`. */
export function sortedBy<Item>(items: Iterable<Item>, rank: (item: Item) => number): Item[] {
  return [...items].sort((a, b) => rank(a) - rank(b));
}

export function inOrder<Item extends { order: number }>(items: Iterable<Item>): Item[] {
  return sortedBy(items, (item) => item.order);
}
