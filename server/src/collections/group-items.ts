/** Returns `[key, items]` pairs in order of first appearance. Node 20 has no `Map.groupBy`. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups];
}
