import { CONVERSATION_LIMITS } from '@offcuff/domain';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { mergeMemoryNotes } from '../../language/dialogue/memory-notes';
import { listConversationNotes } from '../../language/dialogue/record-answer';
import { runUserTransaction, type UserTransaction } from '../accounts/user-transaction';
import { awardCoins } from '../coins/service';
import { getMemoryNotes, saveMemoryNotes } from '../personas/memory';
import { recordPractice } from '../practice/service';
import { getStateAfterAnswer } from './reply';
import type { Summary } from './schemas';
import { type Conversation, listTurns, requireConversation, type Turn } from './store';
import { summarizeTranscript, type TranscriptSummary } from './summary';
import { conversations } from './tables';
import { createTips, isAwaitingTips } from './tips';

/** Ends an active or interrupted conversation. Repeating it returns the same summary and pays nothing. */
export async function endConversation(
  context: ServerContext,
  userId: string,
  conversationId: string,
): Promise<Summary> {
  const conversation = await detachSocket(context, userId, conversationId);
  if (conversation.summary) {
    return conversation.summary;
  }

  const turns = await listAnalyzedTurns(context, conversation);
  const transcriptSummary = await summarizeTranscript(context, conversation, turns);
  const lastTurn = turns.at(-1);
  const newMemoryNotes = listConversationNotes(
    lastTurn?.speaker === 'user'
      ? getStateAfterAnswer(context, conversation, lastTurn)
      : conversation.dialogueState,
  );

  return runUserTransaction(context, userId, async (transaction) => {
    const { database } = transaction;
    const { summary: concurrentSummary } = await requireConversation(
      database,
      userId,
      conversationId,
    );
    if (concurrentSummary) {
      return concurrentSummary;
    }

    await rememberNotes(context, transaction, conversation.personaId, newMemoryNotes);
    const coinsEarned = await rewardPractice(transaction, transcriptSummary);
    const summary = { ...transcriptSummary, coinsEarned, newMemoryNotes };
    await database
      .update(conversations)
      .set({ summary, status: 'ended', endedAt: transaction.now })
      .where(eq(conversations.id, conversationId));
    return summary;
  });
}

/** Returns the conversation, to which no user turn can be added while its summary is prepared. */
async function detachSocket(
  { database }: ServerContext,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await requireConversation(database, userId, conversationId);
  if (conversation.status !== 'ended') {
    await database
      .update(conversations)
      .set({ socketId: null })
      .where(eq(conversations.id, conversationId));
  }
  return conversation;
}

/** Completes tips that a stopped process left undone. A failure leaves that turn without tips. */
async function listAnalyzedTurns(
  context: ServerContext,
  conversation: Conversation,
): Promise<Turn[]> {
  const turns = await listTurns(context.database, conversation.id);
  return Promise.all(
    turns.map(async (turn) => {
      if (!isAwaitingTips(turn)) {
        return turn;
      }
      try {
        return { ...turn, tips: await createTips(context, conversation, turn) };
      } catch (error) {
        context.logger.error({ err: error }, 'turn analysis failed');
        return turn;
      }
    }),
  );
}

async function rememberNotes(
  { content }: ServerContext,
  transaction: UserTransaction,
  personaId: string,
  newNotes: string[],
): Promise<void> {
  if (newNotes.length === 0) {
    return;
  }
  const notes = await getMemoryNotes(transaction.database, transaction.userId, personaId);
  await saveMemoryNotes(
    transaction,
    personaId,
    mergeMemoryNotes(content.dialogue, notes, newNotes),
  );
}

/** Returns the coins paid. */
async function rewardPractice(
  transaction: UserTransaction,
  { conversationId, userTurnCount }: TranscriptSummary,
): Promise<number> {
  if (userTurnCount > 0) {
    await recordPractice(transaction, 'speaking');
  }
  return userTurnCount >= CONVERSATION_LIMITS.minRewardedUserTurnCount
    ? awardCoins(transaction, 'conversation', conversationId)
    : 0;
}
