import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';

export const personaMemories = pgTable(
  'persona_memories',
  {
    userId: defineUserId().notNull(),
    personaId: text().notNull(),
    /** One note per line, oldest first. */
    notes: text().notNull(),
    updatedAt: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.personaId] })],
);
