import { WORD_SOURCE_TYPES, WORD_STATUSES } from '@offcuff/domain';
import {
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';

export const wordEntries = pgTable(
  'word_entries',
  {
    userId: defineUserId().notNull(),
    /** Derived from the term key, which makes terms unique per user. */
    id: uuid().notNull(),
    term: text().notNull(),
    definition: text().notNull(),
    example: text().notNull(),
    sourceType: text({ enum: WORD_SOURCE_TYPES }).notNull(),
    sourceId: text(),
    sourceTitle: text(),
    /** The user's local date at `createdAt`, on which the entry is first due. */
    addedDate: date().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.createdAt),
  ],
);

/** No row until the first review. It syncs apart from its entry, so it has no foreign key to it. */
export const reviewSchedules = pgTable(
  'review_schedules',
  {
    userId: defineUserId().notNull(),
    wordId: uuid().notNull(),
    status: text({ enum: WORD_STATUSES }).notNull(),
    ease: doublePrecision().notNull(),
    intervalDays: integer().notNull(),
    nextReview: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.wordId] })],
);

/** One row per saved term and the draft or conversation in which the user used it. */
export const termUsages = pgTable(
  'term_usages',
  {
    userId: defineUserId().notNull(),
    wordId: uuid().notNull(),
    sourceType: text({ enum: ['writing', 'speaking'] }).notNull(),
    sourceId: text().notNull(),
    sentence: text().notNull(),
    usedAt: defineInstant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.wordId, table.sourceType, table.sourceId] }),
    foreignKey({
      columns: [table.userId, table.wordId],
      foreignColumns: [wordEntries.userId, wordEntries.id],
    }).onDelete('cascade'),
  ],
);
