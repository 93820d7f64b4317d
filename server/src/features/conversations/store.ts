import { randomUUID } from 'node:crypto';

import { CONVERSATION_LIMITS } from '@offcuff/domain';
import { and, eq, getTableColumns, ne, type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { DialogueState } from '../../language/dialogue/dialogue-state';
import { createRefusal } from './errors';
import { conversations, turns } from './tables';

export type Conversation = typeof conversations.$inferSelect;
export type Turn = typeof turns.$inferSelect;
export type NewTurn = Pick<Turn, 'speaker' | 'text'> &
  Partial<Pick<Turn, 'id' | 'isSample' | 'speakingSeconds' | 'hint' | 'tips'>>;

interface AppendedTurn {
  conversation: Conversation;
  turn: Turn;
}

/** Another user's conversation is refused in the same way as one that does not exist. */
export async function requireConversation(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const [conversation] = await database
    .select()
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), eq(conversations.userId, userId)));
  if (!conversation) {
    throw createRefusal('conversationNotFound');
  }
  return conversation;
}

export function listTurns(database: Database, conversationId: string): Promise<Turn[]> {
  return database
    .select()
    .from(turns)
    .where(eq(turns.conversationId, conversationId))
    .orderBy(turns.turnIndex);
}

export async function findTurn(
  database: Database,
  conversationId: string,
  turnId: string,
): Promise<Turn | undefined> {
  const [turn] = await database
    .select()
    .from(turns)
    .where(and(eq(turns.conversationId, conversationId), eq(turns.id, turnId)));
  return turn;
}

export async function findTurnByIndex(
  database: Database,
  conversationId: string,
  turnIndex: number,
): Promise<Turn | undefined> {
  const [turn] = await database
    .select()
    .from(turns)
    .where(and(eq(turns.conversationId, conversationId), eq(turns.turnIndex, turnIndex)));
  return turn;
}

/**
 * Adds the next turn. Returns null if, since `conversation` was read, it has ended, gained a turn
 * or, for a user turn, moved to another socket. The learner is waiting, so this is one statement,
 * and it locks the conversation's row instead of the user's, which the saving of tips may hold.
 */
export async function appendTurn(
  { database, clock }: ServerContext,
  conversation: Conversation,
  newTurn: NewTurn,
  dialogueState?: DialogueState,
): Promise<AppendedTurn | null> {
  const { id, turnCount, socketId } = conversation;
  const now = clock.getNow();
  const turn: Turn = {
    id: randomUUID(),
    isSample: false,
    speakingSeconds: null,
    hint: null,
    tips: null,
    ...newTurn,
    conversationId: id,
    turnIndex: turnCount,
    createdAt: now,
  };
  const changes = {
    turnCount: turnCount + 1,
    updatedAt: now,
    ...(dialogueState && { dialogueState }),
  };
  const isUnchanged = and(
    eq(conversations.id, id),
    eq(conversations.turnCount, turnCount),
    ne(conversations.status, 'ended'),
    turn.speaker === 'user' ? sql`${conversations.socketId} = ${socketId}` : undefined,
  );

  const updatedRows = database
    .$with('updated_rows')
    .as(
      database
        .update(conversations)
        .set(changes)
        .where(isUnchanged)
        .returning({ id: conversations.id }),
    );
  const { rowCount } = await database
    .with(updatedRows)
    .insert(turns)
    .select(sql`select ${listColumnValues(turn)} from ${updatedRows}`);
  return rowCount === 0 ? null : { conversation: { ...conversation, ...changes }, turn };
}

export function countRemainingTurns({ turnCount }: Pick<Conversation, 'turnCount'>): number {
  return CONVERSATION_LIMITS.maxTurnCount - turnCount;
}

export function isPersonaNext({ turnCount }: Conversation): boolean {
  return turnCount % 2 === 0;
}

function listColumnValues(turn: Turn): SQL {
  const values = Object.entries(getTableColumns(turns)).map(([name, column]) =>
    sql.param(turn[name as keyof Turn], column),
  );
  return sql.join(values, sql`, `);
}
