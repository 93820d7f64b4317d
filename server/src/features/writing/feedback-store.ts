import { countWords } from '@offcuff/domain';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { DraftScores } from '../../language/checker/scores/calculate-scores';
import type { UserTransaction } from '../accounts/user-transaction';
import { deleteMistakes } from '../mistakes/service';
import { markRecordsChanged } from '../sync/record-versions';
import { deleteSourceUsages } from '../words/usages';
import { draftChecks, draftScores, feedbackItems } from './tables';

export const FEEDBACK_RECORD_TYPE = 'feedback';
export const ITEM_STATE_RECORD_TYPE = 'feedbackItemState';

/** Keeps an insert below PostgreSQL's 65,535 parameters. */
const MAX_ITEM_COUNT = 1000;

type DraftCheck = typeof draftChecks.$inferSelect;
type CheckProgress = Pick<DraftCheck, 'status' | 'isFullReview' | 'coinsEarned' | 'leaseExpiresAt'>;

export type FeedbackItem = Omit<typeof feedbackItems.$inferSelect, 'userId' | 'draftId'>;

export interface FeedbackContent extends DraftScores, CheckProgress {
  draftId: string;
  body: string;
  inputDigest: string;
  items: FeedbackItem[];
}

export interface Feedback extends FeedbackContent {
  version: number;
}

export async function listFeedback(
  database: Database,
  userId: string,
  draftIds: string[],
): Promise<Feedback[]> {
  const rows = await database
    .select({ check: draftChecks, score: draftScores })
    .from(draftChecks)
    .innerJoin(
      draftScores,
      and(eq(draftScores.userId, draftChecks.userId), eq(draftScores.draftId, draftChecks.draftId)),
    )
    .where(matchDrafts(draftChecks, userId, draftIds));
  const items = await database
    .select()
    .from(feedbackItems)
    .where(matchDrafts(feedbackItems, userId, draftIds))
    .orderBy(feedbackItems.start);

  return rows.map(({ check, score: { grammar, wordChoice, tone, structure, reasons } }) => ({
    ...check,
    items: items.filter(({ draftId }) => draftId === check.draftId),
    scores: { grammar, wordChoice, tone, structure },
    scoreReasons: reasons,
  }));
}

export async function findFeedback(
  { database, userId }: UserTransaction,
  draftId: string,
): Promise<Feedback | null> {
  const [feedback] = await listFeedback(database, userId, [draftId]);
  return feedback ?? null;
}

/** Replaces the draft's feedback, and marks it for the next pull. */
export async function saveFeedback(
  transaction: UserTransaction,
  content: FeedbackContent,
): Promise<Feedback> {
  const { database, userId, version, now } = transaction;
  const { draftId, body, inputDigest, status, isFullReview, coinsEarned, leaseExpiresAt } = content;
  const items = content.items
    .toSorted((first, second) => first.start - second.start)
    .slice(0, MAX_ITEM_COUNT);

  const check = { version, body, inputDigest, status, isFullReview, coinsEarned, leaseExpiresAt };
  await database
    .insert(draftChecks)
    .values({
      ...check,
      userId,
      draftId,
      firstWordCount: countWords(body),
      firstItemCount: items.length,
      firstCheckedAt: now,
    })
    .onConflictDoUpdate({ target: [draftChecks.userId, draftChecks.draftId], set: check });

  const score = { ...content.scores, reasons: content.scoreReasons };
  await database
    .insert(draftScores)
    .values({ ...score, userId, draftId })
    .onConflictDoUpdate({ target: [draftScores.userId, draftScores.draftId], set: score });

  await deleteItems(transaction, [draftId]);
  if (items.length > 0) {
    await database
      .insert(feedbackItems)
      .values(items.map((item) => ({ ...item, userId, draftId })));
  }
  await markRecordsChanged(transaction, FEEDBACK_RECORD_TYPE, [draftId]);
  return { ...content, items, version };
}

export function countCheckedDrafts({ database, userId }: UserTransaction): Promise<number> {
  return database.$count(draftChecks, eq(draftChecks.userId, userId));
}

export async function renewLease(
  { database, userId }: UserTransaction,
  draftId: string,
  leaseExpiresAt: Date,
): Promise<void> {
  await database
    .update(draftChecks)
    .set({ leaseExpiresAt })
    .where(matchDrafts(draftChecks, userId, [draftId]));
}

/** Deletes everything that holds the text of the drafts: feedback, mistakes and term usages. */
export async function deleteFeedback(
  transaction: UserTransaction,
  draftIds: string[],
): Promise<void> {
  await deleteItems(transaction, draftIds);
  await deleteSourceUsages(transaction, draftIds);
  const deletedChecks = await transaction.database
    .delete(draftChecks)
    .where(matchDrafts(draftChecks, transaction.userId, draftIds))
    .returning({ draftId: draftChecks.draftId });
  const checkedDraftIds = deletedChecks.map(({ draftId }) => draftId);
  for (const draftId of checkedDraftIds) {
    await deleteMistakes(transaction, draftId);
  }
  await markRecordsChanged(transaction, FEEDBACK_RECORD_TYPE, checkedDraftIds);
}

/** Returns the first check of each of the newest `count` drafts, newest first. */
export function listFirstChecks(
  database: Database,
  userId: string,
  count: number,
): Promise<{ draftId: string; wordCount: number; itemCount: number; checkedAt: Date }[]> {
  return database
    .select({
      draftId: draftChecks.draftId,
      wordCount: draftChecks.firstWordCount,
      itemCount: draftChecks.firstItemCount,
      checkedAt: draftChecks.firstCheckedAt,
    })
    .from(draftChecks)
    .where(eq(draftChecks.userId, userId))
    .orderBy(desc(draftChecks.firstCheckedAt))
    .limit(count);
}

/** Also marks the state records of those items, so that devices drop them. */
async function deleteItems(transaction: UserTransaction, draftIds: string[]): Promise<void> {
  const deletedItems = await transaction.database
    .delete(feedbackItems)
    .where(matchDrafts(feedbackItems, transaction.userId, draftIds))
    .returning({ id: feedbackItems.id, state: feedbackItems.state });
  const answeredIds = deletedItems.filter(({ state }) => state !== 'open').map(({ id }) => id);
  await markRecordsChanged(transaction, ITEM_STATE_RECORD_TYPE, answeredIds);
}

function matchDrafts(
  table: typeof draftChecks | typeof feedbackItems,
  userId: string,
  draftIds: string[],
): SQL | undefined {
  return and(eq(table.userId, userId), inArray(table.draftId, draftIds));
}
