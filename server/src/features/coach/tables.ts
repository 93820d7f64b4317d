import { bigint, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import type { ReplyContext } from '../../language/coach/intents/intent';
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
    /** Null for a learner's message, and for a reply that release 0.1.0 wrote. */
    context: jsonb().$type<ReplyContext>(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    uniqueIndex().on(table.userId, table.requestId, table.role),
  ],
);

/** An interview, exam or deadline. Its row is deleted once the Coach has asked how it went. */
export const coachEvents = pgTable(
  'coach_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: defineUserId().notNull(),
    /** One of the names in `content/coach/events.yaml`. */
    name: text().notNull(),
    startDate: date().notNull(),
    /** Later than `startDate` if the learner named only a week or a month. */
    endDate: date().notNull(),
  },
  (table) => [index().on(table.userId, table.startDate)],
);
