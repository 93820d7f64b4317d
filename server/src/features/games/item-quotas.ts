import { type Game, type Level, LEVELS } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import type { GameItem, LeveledItem } from './items/game-item';
import { sampleLibraryItems } from './items/library-items';
import { listMistakeItems } from './items/mistake-items';
import type { ItemQuota } from './select-items';

const ITEM_COUNTS = { mistake: 2, focusedMistake: 3, library: 1, phrase: 1 };

export interface RoundPlan {
  userId: string;
  level: Level;
  game: Game;
  patternId?: string;
}

/** Returns the sources of a free round, in the order in which they fill it. */
export async function listItemQuotas(
  context: ServerContext,
  plan: RoundPlan,
): Promise<ItemQuota[]> {
  const { database, content } = context;
  const { userId, level, game, patternId } = plan;
  const [mistakeItems, libraryItems] = await Promise.all([
    listMistakeItems(database, content.itemBank, { userId, patternId }),
    game === 'toneShift' ? [] : sampleLibraryItems(database, content.itemBank.confusions, level),
  ]);
  const [ownLevelItems = [], ...easierItems] = groupByLevel(content.itemBank.items, level);
  const generalQuotas = [
    { items: libraryItems, count: ITEM_COUNTS.library },
    { items: ownLevelItems.filter(({ source }) => source === 'phrase'), count: ITEM_COUNTS.phrase },
    { items: ownLevelItems.filter(({ source }) => source === 'written') },
    { items: [...ownLevelItems, ...libraryItems] },
    ...easierItems.map((items) => ({ items })),
  ];

  const hasPattern = (item: GameItem): boolean => item.patternId === patternId;
  const personalQuotas: ItemQuota[] = patternId
    ? [
        { items: mistakeItems, count: ITEM_COUNTS.focusedMistake, allowsRepeats: true },
        { items: [...ownLevelItems, ...easierItems.flat()].filter(hasPattern) },
        { items: content.itemBank.ruleItems.filter(hasPattern) },
      ]
    : [{ items: mistakeItems, count: ITEM_COUNTS.mistake }];

  return [...personalQuotas, ...generalQuotas].map((quota) => ({
    ...quota,
    items: quota.items.filter((item) => item.game === game),
  }));
}

/** A pack's items of the learner's level and below come first, but every item is reachable. */
export function listPackQuotas(packItems: LeveledItem[], level: Level): ItemQuota[] {
  return [{ items: groupByLevel(packItems, level).flat() }, { items: packItems }];
}

/** Returns the items of `level`, then those of each easier level. */
function groupByLevel(items: LeveledItem[], level: Level): LeveledItem[][] {
  return LEVELS.slice(0, LEVELS.indexOf(level) + 1)
    .reverse()
    .map((groupLevel) => items.filter((item) => item.level === groupLevel));
}
