import { PRACTICE_TYPES } from '@offcuff/domain';
import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineUserId } from '../accounts/tables';

/** One row per local date on which the user completed a type of practice. */
export const practiceDays = pgTable(
  'practice_days',
  {
    userId: defineUserId().notNull(),
    date: date().notNull(),
    type: text({ enum: PRACTICE_TYPES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.type] })],
);
