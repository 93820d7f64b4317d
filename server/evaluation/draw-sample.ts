import { calculateDigest } from '../src/digest';

/** Returns `count` of `items` with distinct keys. The same `seed` gives the same draw. */
export function drawSample<Item>(
  items: Item[],
  { count, seed, getKey }: { count: number; seed: string; getKey: (item: Item) => string },
): Item[] {
  const itemsByDigest = new Map(items.map((item) => [calculateDigest([seed, getKey(item)]), item]));
  return [...itemsByDigest]
    .sort(([first], [second]) => first.localeCompare(second))
    .slice(0, count)
    .map(([, item]) => item);
}
