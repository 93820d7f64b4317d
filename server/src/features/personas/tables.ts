import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { users } from '../accounts/tables';

export const personaMemories = pgTable(
  'persona_memories',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    personaId: text().notNull(),
    /** One note per line, oldest first. */
    notes: text().notNull(),
    updatedAt: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.personaId] })],
);
