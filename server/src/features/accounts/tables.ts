import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lowercase. */
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  /** Incremented by every write transaction of this user. */
  version: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: defineInstant().notNull(),
});

/** One row per sign-in. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Generation of the newest refresh token that has been used. Older ones are invalid. */
    usedGeneration: integer().notNull().default(0),
    expiresAt: defineInstant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
