import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';

export const simplifications = pgTable(
  'simplifications',
  {
    /** A hash of the engine version, the owner and the original sentence. */
    cacheKey: text().primaryKey(),
    engineVersion: text().notNull(),
    /** Null for a sentence of a library article, which all users share. */
    userId: defineUserId(),
    simplifiedSentence: text().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.engineVersion),
    index().on(table.createdAt),
  ],
);
