import type { UnlockItemType } from '@offcuff/domain';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { UserTransaction } from '../accounts/user-transaction';
import { spendCoins } from '../coins/service';
import { unlocks } from './tables';

interface UnlockableItem {
  itemType: UnlockItemType;
  itemId: string;
  coinCost: number;
}

export async function getUnlockedItemIds(
  database: Database,
  userId: string,
  itemType: UnlockItemType,
): Promise<Set<string>> {
  const rows = await database
    .select({ itemId: unlocks.itemId })
    .from(unlocks)
    .where(and(eq(unlocks.userId, userId), eq(unlocks.itemType, itemType)));
  return new Set(rows.map(({ itemId }) => itemId));
}

/** Records the unlock and its charge together. Repeating it charges nothing. */
export async function unlockItem(
  transaction: UserTransaction,
  { itemType, itemId, coinCost }: UnlockableItem,
): Promise<void> {
  const insertedRows = await transaction.database
    .insert(unlocks)
    .values({ userId: transaction.userId, itemType, itemId, createdAt: transaction.now })
    .onConflictDoNothing()
    .returning({ id: unlocks.id });
  if (insertedRows.length > 0 && coinCost > 0) {
    await spendCoins(transaction, coinCost, getUnlockKey(itemType, itemId));
  }
}

/** Returns the idempotency key of the coin transaction that pays for an item. */
export function getUnlockKey(itemType: UnlockItemType, itemId: string): string {
  return `${itemType}:${itemId}`;
}
