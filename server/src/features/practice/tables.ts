import { PRACTICE_TYPES } from '@offcuff/domain';
import { date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

/** One row per local date on which the user completed a type of practice. */
export const practiceDays = pgTable(
  'practice_days',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    type: text({ enum: PRACTICE_TYPES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.type] })],
);
