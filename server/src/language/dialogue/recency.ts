/** Sorts `items` so that those absent from `history` come first, then those used longest ago. */
export function sortByLeastRecent<Item>(
  items: Item[],
  history: string[],
  getText: (item: Item) => string,
): Item[] {
  return items.toSorted(
    (first, second) => history.lastIndexOf(getText(first)) - history.lastIndexOf(getText(second)),
  );
}
