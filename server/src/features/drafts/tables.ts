import { AUDIENCES, DRAFT_TYPES } from '@offcuff/domain';
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineUserId } from '../accounts/tables';

/** A draft's status is derived from its feedback, and its `updatedAt` is in `record_versions`. */
export const writingDrafts = pgTable(
  'writing_drafts',
  {
    userId: defineUserId().notNull(),
    id: uuid().notNull(),
    type: text({ enum: DRAFT_TYPES }).notNull(),
    title: text().notNull(),
    prompt: text(),
    audience: text({ enum: AUDIENCES }),
    body: text().notNull(),
    wordCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
