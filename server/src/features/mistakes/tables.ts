import { FEEDBACK_CATEGORIES } from '@offcuff/domain';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';

export const mistakes = pgTable(
  'mistakes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserId().notNull(),
    sourceType: text({ enum: ['writing', 'speaking'] }).notNull(),
    /** A draft id or a conversation id. */
    sourceId: uuid().notNull(),
    /** Identifies the mistake within its source, so that a re-check does not count it again. */
    occurrenceKey: text().notNull(),
    patternId: text().notNull(),
    ruleId: text().notNull(),
    category: text({ enum: FEEDBACK_CATEGORIES }).notNull(),
    /** The learner's sentence. `start` and `end` are offsets into it. */
    sentence: text().notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    suggestion: text(),
    message: text().notNull(),
    isIgnored: boolean().notNull().default(false),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.sourceId, table.occurrenceKey),
    index().on(table.userId, table.createdAt),
  ],
);
