import type { ServerContext } from '../../context';
import { getUnlockedItemIds } from '../unlocks/service';
import { countMistakeItems } from './history';
import type { GameMenu } from './schemas';

export async function getGameMenu(context: ServerContext, userId: string): Promise<GameMenu> {
  const { gamePacks, itemBank } = context.content;
  const [unlockedIds, mistakeItemCount] = await Promise.all([
    getUnlockedItemIds(context.database, userId, 'gamePack'),
    countMistakeItems(context, { userId }),
  ]);
  const packs = gamePacks.map((pack) => ({
    ...pack,
    itemCount: itemBank.itemsByPackId.get(pack.id)?.length ?? 0,
    isUnlocked: unlockedIds.has(pack.id),
  }));
  return { packs, mistakeItemCount };
}
