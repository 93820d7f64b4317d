import { UNLOCK_ITEM_TYPES } from '@offcuff/domain';
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';

export const unlocks = pgTable(
  'unlocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserId().notNull(),
    itemType: text({ enum: UNLOCK_ITEM_TYPES }).notNull(),
    itemId: text().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.itemType, table.itemId)],
);
