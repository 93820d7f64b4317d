import { doSpansOverlap } from '@offcuff/domain';

import type { CheckerItem } from './checker-item';

/** Drops each item that overlaps an earlier one of `candidates`, and sorts the rest by offset. */
export function selectDisjointItems(candidates: CheckerItem[]): CheckerItem[] {
  const selectedItems: CheckerItem[] = [];
  for (const candidate of candidates) {
    if (!selectedItems.some((item) => doSpansOverlap(item, candidate))) {
      selectedItems.push(candidate);
    }
  }
  return selectedItems.sort((first, second) => first.start - second.start);
}
