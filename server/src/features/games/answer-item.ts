import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/api-error';
import type { Verdict } from '../../language/grading/rewrite-task';
import { runUserTransaction, type UserTransaction } from '../accounts/user-transaction';
import { awardCoins } from '../coins/service';
import { recordPractice } from '../practice/service';
import { gradeAnswer } from './grade-answer';
import type { AnswerRequest, AnswerResult } from './schemas';
import { gameRounds, type RoundItem } from './tables';
import { createAnswerResult } from './views';

const ROUND_LIFETIME_MILLISECONDS = 24 * 60 * 60 * 1000;

interface ItemReference {
  userId: string;
  roundId: string;
  itemId: string;
}

interface StoredItem {
  round: typeof gameRounds.$inferSelect;
  item: RoundItem;
}

/** Grades an item once. A later answer to it gets the first verdict and no coins. */
export async function answerItem(
  context: ServerContext,
  { answer, ...reference }: ItemReference & AnswerRequest,
): Promise<AnswerResult> {
  const { round, item } = await requireItem(context.database, reference);
  if (item.verdict) {
    return createAnswerResult(item, item.verdict, 0);
  }
  if (context.clock.getNow().getTime() - round.playedAt.getTime() > ROUND_LIFETIME_MILLISECONDS) {
    throw new ApiError(409, 'roundExpired', 'This round has ended. Start a new one.');
  }
  const verdict = await gradeAnswer(context, item, answer);

  return runUserTransaction(context, reference.userId, async (transaction) => {
    // Another request may have answered the item while this one was being graded.
    const current = await requireItem(transaction.database, reference);
    return current.item.verdict
      ? createAnswerResult(item, current.item.verdict, 0)
      : saveVerdict(transaction, current, verdict);
  });
}

async function requireItem(
  database: Database,
  { userId, roundId, itemId }: ItemReference,
): Promise<StoredItem> {
  const [round] = await database
    .select()
    .from(gameRounds)
    .where(and(eq(gameRounds.id, roundId), eq(gameRounds.userId, userId)));
  const item = round?.items.find(({ id }) => id === itemId);
  if (!round || !item) {
    throw new ApiError(404, 'itemNotFound', 'We couldn’t find that question. Start a new round.');
  }
  return { round, item };
}

async function saveVerdict(
  transaction: UserTransaction,
  { round, item }: StoredItem,
  verdict: Verdict,
): Promise<AnswerResult> {
  const coinsEarned = verdict.isCorrect ? await awardCoins(transaction, 'gameItem', item.id) : 0;
  const items = round.items.map((other) => (other === item ? { ...item, verdict } : other));
  const isFinished = items.every((other) => other.verdict !== null);
  await transaction.database
    .update(gameRounds)
    .set({
      items,
      correct: items.filter((other) => other.verdict?.isCorrect).length,
      coinsEarned: round.coinsEarned + coinsEarned,
      finishedAt: isFinished ? transaction.now : null,
    })
    .where(eq(gameRounds.id, round.id));
  if (isFinished) {
    await recordPractice(transaction, 'game');
  }
  return createAnswerResult(item, verdict, coinsEarned);
}
