import type { CheckerItem } from '../src/language/checker/checker-item';

/** Returns `text` with every suggestion of the sorted, non-overlapping `items` accepted. */
export function applyItems(text: string, items: CheckerItem[]): string {
  return items.reduceRight(
    (result, { start, end, suggestion }) =>
      suggestion === null ? result : result.slice(0, start) + suggestion + result.slice(end),
    text,
  );
}
