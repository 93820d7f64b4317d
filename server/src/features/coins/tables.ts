import { COIN_REASONS } from '@offcuff/domain';
import { bigint, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';

export const coinTxns = pgTable(
  'coin_txns',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: defineUserId().notNull(),
    /** Positive when earned, negative when spent. */
    amount: integer().notNull(),
    reason: text({ enum: COIN_REASONS }).notNull(),
    /** What was paid for, such as a draft id or a date. Unique per user and reason. */
    idempotencyKey: text().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.reason, table.idempotencyKey),
    index().on(table.userId, table.id),
  ],
);
