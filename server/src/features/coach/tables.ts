import { bigint, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import type { Suggestion } from '../../language/coach/suggestion';
import { defineUserId } from '../accounts/tables';
import { COACH_ROLES } from './schemas';

export const coachMessages = pgTable(
  'coach_messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: defineUserId().notNull(),
    /** Shared by a message and its reply, so that a repeated request adds neither again. */
    requestId: uuid().notNull(),
    role: text({ enum: COACH_ROLES }).notNull(),
    text: text().notNull(),
    suggestion: jsonb().$type<Suggestion>(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    uniqueIndex().on(table.userId, table.requestId, table.role),
  ],
);
