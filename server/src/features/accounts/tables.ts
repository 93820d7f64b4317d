import {
  bigint,
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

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

/** Declares the owner of a row. Deleting that user deletes the row. */
export function defineUserId(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => users.id, { onDelete: 'cascade' });
}

/** One row per sign-in. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserId().notNull(),
    /** Generation of the newest refresh token that has been used. Older ones are invalid. */
    usedGeneration: integer().notNull().default(0),
    expiresAt: defineInstant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
