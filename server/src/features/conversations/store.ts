import { CONVERSATION_LIMITS } from '@offcuff/domain';
import { and, eq, ne } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { requireFirstRow } from '../../db/rows';
import type { DialogueState } from '../../language/dialogue/dialogue-state';
import { createRefusal } from './errors';
import { conversations, turns } from './tables';

export type Conversation = typeof conversations.$inferSelect;
export type Turn = typeof turns.$inferSelect;
export type NewTurn = Omit<typeof turns.$inferInsert, 'conversationId' | 'turnIndex' | 'createdAt'>;

export interface AppendedTurn {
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
  if (!conversation) throw createRefusal('conversationNotFound');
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
 * or, for a user turn, moved to another socket. The conversation's row lock orders the writers, so
 * the user's row is not locked and a reply cannot wait behind the transaction that saves tips.
 */
export function appendTurn(
  { database, clock }: ServerContext,
  conversation: Conversation,
  newTurn: NewTurn,
  dialogueState?: DialogueState,
): Promise<AppendedTurn | null> {
  const { id, turnCount, socketId } = conversation;
  const now = clock.getNow();
  const changes = {
    turnCount: turnCount + 1,
    updatedAt: now,
    ...(dialogueState && { dialogueState }),
  };
  const isUnchanged = and(
    eq(conversations.id, id),
    eq(conversations.turnCount, turnCount),
    ne(conversations.status, 'ended'),
    newTurn.speaker === 'user' ? eq(conversations.socketId, socketId ?? '') : undefined,
  );

  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction.update(conversations).set(changes).where(isUnchanged);
    if (rowCount === 0) return null;
    const insertedTurns = await transaction
      .insert(turns)
      .values({ ...newTurn, conversationId: id, turnIndex: turnCount, createdAt: now })
      .returning();
    return { conversation: { ...conversation, ...changes }, turn: requireFirstRow(insertedTurns) };
  });
}

export function countRemainingTurns({ turnCount }: Pick<Conversation, 'turnCount'>): number {
  return CONVERSATION_LIMITS.maxTurnCount - turnCount;
}

export function isPersonaNext({ turnCount }: Conversation): boolean {
  return turnCount % 2 === 0;
}
