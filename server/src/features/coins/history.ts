import { COIN_REASONS } from '@offcuff/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { createPage } from '../../db/paging';
import { getUnlockKey } from '../unlocks/service';
import { coinTxns } from './tables';

const PAGE_SIZE = 20;

const coinTxnSchema = z
  .object({
    id: z.string(),
    amount: z.int().describe('Positive when earned, negative when spent'),
    reason: z.enum(COIN_REASONS),
    itemTitle: z.string().nullable().describe('What an unlock paid for'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'CoinTxn' });

export const coinHistoryPageSchema = z
  .object({ transactions: z.array(coinTxnSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'CoinHistoryPage' });

/** Lists the ledger, newest first. `cursor` is the last id of the previous page. */
export async function listCoinHistory(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<z.infer<typeof coinHistoryPageSchema>> {
  const rows = await context.database
    .select()
    .from(coinTxns)
    .where(and(eq(coinTxns.userId, userId), cursor ? lt(coinTxns.id, Number(cursor)) : undefined))
    .orderBy(desc(coinTxns.id))
    .limit(PAGE_SIZE + 1);
  const page = createPage(rows, PAGE_SIZE, ({ id }) => String(id));
  const titlesByUnlockKey = getTitlesByUnlockKey(context);

  const transactions = page.rows.map((row) => ({
    id: String(row.id),
    amount: row.amount,
    reason: row.reason,
    itemTitle: titlesByUnlockKey.get(row.idempotencyKey) ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
  return { transactions, nextCursor: page.nextCursor };
}

function getTitlesByUnlockKey({ content }: ServerContext): Map<string, string> {
  return new Map([
    ...content.personas.map(({ id, name }) => [getUnlockKey('persona', id), name] as const),
    ...content.gamePacks.map(({ id, title }) => [getUnlockKey('gamePack', id), title] as const),
  ]);
}
