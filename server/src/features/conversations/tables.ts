import { SCENARIOS } from '@offcuff/domain';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  customType,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import type { DialogueState, Hint } from '../../language/dialogue/dialogue-state';
import { defineUserId } from '../accounts/tables';
import { CONVERSATION_STATUSES, SPEAKERS, type Summary, type Tips } from './schemas';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserId().notNull(),
    personaId: text().notNull(),
    scenario: text({ enum: SCENARIOS }).notNull(),
    scenarioContext: text(),
    status: text({ enum: CONVERSATION_STATUSES }).notNull(),
    /** The socket that last started or resumed it. No other can add a user turn or interrupt it. */
    socketId: text(),
    /** The persona speaks first and the speakers alternate, so a user turn has an odd index. */
    turnCount: integer().notNull().default(0),
    goals: jsonb().$type<{ term: string; definition: string }[]>().notNull(),
    dialogueState: jsonb().$type<DialogueState>().notNull(),
    summary: jsonb().$type<Summary>(),
    startedAt: defineInstant().notNull(),
    updatedAt: defineInstant().notNull(),
    endedAt: defineInstant(),
  },
  (table) => [
    index().on(table.userId, table.startedAt, table.id),
    index().on(table.userId, table.scenario, table.startedAt),
    index().on(table.userId, table.endedAt),
  ],
);

export const turns = pgTable(
  'turns',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** A UUID, stored as text so that a client gets its `turnId` back in the same letter case. */
    id: text().notNull(),
    turnIndex: integer().notNull(),
    speaker: text({ enum: SPEAKERS }).notNull(),
    text: text().notNull(),
    isSample: boolean().notNull(),
    /** Null for a typed turn and for the persona. */
    speakingSeconds: real(),
    hint: jsonb().$type<Hint>(),
    /** Null for the persona, and until a user turn is analyzed. */
    tips: jsonb().$type<Tips>(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.id] }),
    uniqueIndex().on(table.conversationId, table.turnIndex),
  ],
);

/** A cache of synthesized replies, so that range requests to any process read the same bytes. */
export const replyAudio = pgTable(
  'reply_audio',
  {
    conversationId: uuid().notNull(),
    turnId: text().notNull(),
    mp3Data: bytea().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.turnId] }),
    foreignKey({
      name: 'reply_audio_turn_fk',
      columns: [table.conversationId, table.turnId],
      foreignColumns: [turns.conversationId, turns.id],
    }).onDelete('cascade'),
    index().on(table.createdAt),
  ],
);

/** Read and written only by `@socket.io/postgres-adapter`, which dictates its columns. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: defineInstant().default(sql`now()`),
  payload: bytea(),
});
