import { GAMES, type UnlockItemType } from '@offcuff/domain';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { PERSONA_TINTS } from '../../language/dialogue/persona-definitions';
import { runUserTransaction } from '../accounts/user-transaction';
import { listPersonas } from '../personas/service';
import { requireProfile } from '../profiles/service';
import { getUnlockedItemIds, unlockItem } from './service';

const commonFields = {
  itemId: z.string(),
  title: z.string(),
  description: z.string(),
  coinCost: z.int(),
  isUnlocked: z.boolean(),
};

export const shopItemSchema = z
  .discriminatedUnion('itemType', [
    z.object({
      ...commonFields,
      itemType: z.literal('persona'),
      portraitSvg: z.string(),
      tint: z.enum(PERSONA_TINTS),
    }),
    z.object({ ...commonFields, itemType: z.literal('gamePack'), game: z.enum(GAMES) }),
  ])
  .meta({ id: 'ShopItem' });

type ShopItem = z.infer<typeof shopItemSchema>;

/** Lists everything that costs coins, cheapest first. */
export async function listShopItems(context: ServerContext, userId: string): Promise<ShopItem[]> {
  const personas = await listPersonas(context, userId);
  const unlockedPackIds = await getUnlockedItemIds(context.database, userId, 'gamePack');

  const items: ShopItem[] = [
    ...personas.map((persona) => ({
      itemType: 'persona' as const,
      itemId: persona.id,
      title: persona.name,
      description: `${persona.style}. ${persona.description}`,
      coinCost: persona.coinCost,
      isUnlocked: persona.isUnlocked,
      portraitSvg: persona.portraitSvg,
      tint: persona.tint,
    })),
    ...context.content.gamePacks.map(({ id, ...pack }) => ({
      ...pack,
      itemType: 'gamePack' as const,
      itemId: id,
      isUnlocked: unlockedPackIds.has(id),
    })),
  ];
  return items
    .filter(({ coinCost }) => coinCost > 0)
    .sort((first, second) => first.coinCost - second.coinCost);
}

/** Unlocks an item at its listed cost, and returns the balance afterwards. */
export function buyItem(
  context: ServerContext,
  userId: string,
  item: { itemType: UnlockItemType; itemId: string },
): Promise<number> {
  const coinCost = requireCoinCost(context, item.itemType, item.itemId);
  return runUserTransaction(context, userId, async (transaction) => {
    await unlockItem(transaction, { ...item, coinCost });
    return (await requireProfile(transaction.database, userId)).coins;
  });
}

/** Returns the price of an item, or throws a 404. */
function requireCoinCost(
  { content }: ServerContext,
  itemType: UnlockItemType,
  itemId: string,
): number {
  const items = { persona: content.personas, gamePack: content.gamePacks }[itemType];
  const item = items.find(({ id }) => id === itemId);
  if (!item) {
    throw new ApiError(404, 'itemNotFound', 'That isn’t in the shop any more.');
  }
  return item.coinCost;
}
