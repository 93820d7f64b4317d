import { getLocalDate } from '@offcuff/domain';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { deleteOldestRows } from '../../db/delete-oldest-rows';
import { requireFirstRow } from '../../db/rows';
import { createDialogueState } from '../../language/dialogue/agenda';
import { runUserTransaction } from '../accounts/user-transaction';
import { getMemoryNotes } from '../personas/memory';
import { requireUnlockedPersona } from '../personas/service';
import { requireProfile } from '../profiles/service';
import { listTermsToUse } from '../words/service';
import { createRefusal } from './errors';
import type { StartRequest } from './socket-events';
import { type Conversation, requireConversation } from './store';
import { conversations } from './tables';

const GOAL_COUNT = 3;
const MAX_CONVERSATION_COUNT = 10_000;
/** Questions from this many earlier conversations are avoided. */
const QUESTION_HISTORY_CONVERSATION_COUNT = 12;

export interface Participant {
  userId: string;
  socketId: string;
}

/** Creates a conversation with its plan and its wordbook goals. It has no turn yet. */
export async function startConversation(
  context: ServerContext,
  { userId, socketId }: Participant,
  request: StartRequest,
): Promise<Conversation> {
  const { database, content, clock } = context;
  const { personaId, scenario } = request;
  const scenarioContext = request.scenarioContext || null;
  const { timeZone } = await requireProfile(database, userId);
  const persona = await requireUnlockedPersona(context, userId, personaId);
  if (!persona.scenarios.includes(scenario)) {
    throw createRefusal('scenarioUnsupported');
  }

  const today = getLocalDate(clock.getNow(), timeZone);
  const [terms, memoryNotes, earlierConversations] = await Promise.all([
    listTermsToUse(database, userId, { today, count: GOAL_COUNT }),
    getMemoryNotes(database, userId, personaId),
    listEarlierLines(database, userId, scenario),
  ]);
  const dialogueState = createDialogueState(
    { content: content.dialogue, persona, scenario },
    { scenarioContext, memoryNotes, earlierConversations },
  );

  return runUserTransaction(context, userId, async (transaction) => {
    const insertedRows = await transaction.database
      .insert(conversations)
      .values({
        userId,
        socketId,
        personaId,
        scenario,
        scenarioContext,
        dialogueState,
        status: 'active',
        goals: terms.map(({ term, definition }) => ({ term, definition })),
        startedAt: transaction.now,
        updatedAt: transaction.now,
      })
      .returning();
    await deleteOldestRows(transaction.database, conversations, {
      userId,
      orderColumn: conversations.startedAt,
      keptCount: MAX_CONVERSATION_COUNT,
    });
    return requireFirstRow(insertedRows);
  });
}

/** Makes `socketId` the conversation's socket, whichever process held it before. */
export async function resumeConversation(
  { database, clock }: ServerContext,
  { userId, socketId }: Participant,
  conversationId: string,
): Promise<Conversation> {
  await requireConversation(database, userId, conversationId);
  const [conversation] = await database
    .update(conversations)
    .set({ status: 'active', socketId, updatedAt: clock.getNow() })
    .where(and(eq(conversations.id, conversationId), ne(conversations.status, 'ended')))
    .returning();
  if (!conversation) {
    throw createRefusal('conversationEnded');
  }
  return conversation;
}

/** Does nothing if the conversation has ended or another socket has resumed it. */
export async function interruptConversation(
  database: Database,
  { socketId }: Participant,
  conversationId: string,
): Promise<void> {
  await database
    .update(conversations)
    .set({ status: 'interrupted' })
    .where(
      and(
        eq(conversations.id, conversationId),
        eq(conversations.socketId, socketId),
        eq(conversations.status, 'active'),
      ),
    );
}

/** Returns the conversation if it is open and `socketId` is its current socket. */
export async function requireOpenConversation(
  database: Database,
  { userId, socketId }: Participant,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await requireConversation(database, userId, conversationId);
  if (conversation.status === 'ended') {
    throw createRefusal('conversationEnded');
  }
  if (conversation.socketId !== socketId) {
    throw createRefusal('conversationMoved');
  }
  return conversation;
}

async function listEarlierLines(
  database: Database,
  userId: string,
  scenario: Conversation['scenario'],
): Promise<string[][]> {
  const rows = await database
    .select({ usedLines: sql<string[]>`${conversations.dialogueState} -> 'usedLines'` })
    .from(conversations)
    .where(and(eq(conversations.userId, userId), eq(conversations.scenario, scenario)))
    .orderBy(desc(conversations.startedAt))
    .limit(QUESTION_HISTORY_CONVERSATION_COUNT);
  return rows.map(({ usedLines }) => usedLines).reverse();
}
