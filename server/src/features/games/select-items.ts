import { GAME_LIMITS } from '@offcuff/domain';

import { shuffleItems } from '../../collections/shuffle-items';
import type { GameItem } from './items/game-item';

export interface ItemQuota {
  items: GameItem[];
  /** The most items to take. Omit it to fill the round. */
  count?: number;
  /** Whether the quota is filled with seen items when too few are unseen. */
  allowsRepeats?: boolean;
}

/**
 * Fills a round from `quotas` in order, with unseen items at random, and then with the items that
 * were seen longest ago. `seenSentences` is newest first.
 */
export function selectItems(quotas: ItemQuota[], seenSentences: string[]): GameItem[] {
  const { roundItemCount } = GAME_LIMITS;
  const getAge = ({ exampleSentence }: GameItem): number => {
    const index = seenSentences.indexOf(exampleSentence);
    return index < 0 ? seenSentences.length : index;
  };
  const lastResort: ItemQuota = {
    items: quotas.flatMap(({ items }) => items),
    allowsRepeats: true,
  };
  const selectedItems = new Map<string, GameItem>();

  for (const { items, count = roundItemCount, allowsRepeats } of [...quotas, lastResort]) {
    const targetSize = Math.min(selectedItems.size + count, roundItemCount);
    if (selectedItems.size === targetSize) {
      break;
    }
    const candidates = shuffleItems(items)
      .map((item) => ({ item, age: getAge(item) }))
      .filter(({ age }) => allowsRepeats || age === seenSentences.length)
      .sort((first, second) => second.age - first.age);
    for (const { item } of candidates) {
      if (selectedItems.size < targetSize && !selectedItems.has(item.exampleSentence)) {
        selectedItems.set(item.exampleSentence, item);
      }
    }
  }
  return shuffleItems([...selectedItems.values()]);
}
