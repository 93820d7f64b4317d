import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';

/** One row per mail. Only a user's newest code is accepted; the rest count toward the mail limit. */
export const passwordResetCodes = pgTable(
  'password_reset_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: defineUserId().notNull(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    createdAt: defineInstant().notNull(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.createdAt)],
);
