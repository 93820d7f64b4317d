import { WORD_LIMITS } from '@offcuff/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { findSentenceSpan } from '../../language/text/find-sentence-span';
import { replaceInvalidCharacters } from '../../language/text/invalid-characters';
import { splitSentences } from '../../language/text/split-sentences';
import type { UserTransaction } from '../accounts/user-transaction';
import { markRecordsChanged } from '../sync/record-versions';
import { termUsages, wordEntries } from './tables';
import { usageHandler } from './usage-records';
import { getWordId } from './word-id';

export interface TermUsage {
  term: string;
  sentence: string;
}

interface TermUsages {
  sourceType: (typeof termUsages.$inferSelect)['sourceType'];
  /** The id of the draft or conversation. */
  sourceId: string;
  usages: TermUsage[];
}

/** Returns each use of one of `terms` in `text`, in any inflection, with its sentence. */
export async function findTermUsages(
  { workers }: ServerContext,
  text: string,
  terms: string[],
): Promise<TermUsage[]> {
  if (terms.length === 0) {
    return [];
  }
  const matches = await workers.dictionary.runTask('findTermUsages', { text, terms });
  const sentences = splitSentences(text);
  return matches.flatMap(({ term, spans: [firstSpan] }) => {
    if (!firstSpan) {
      return [];
    }
    const { start, end } = findSentenceSpan(sentences, firstSpan);
    return [{ term, sentence: text.slice(start, end) }];
  });
}

/**
 * Records that the user used saved terms, once per term and source. Terms that are not in the
 * wordbook are skipped. No entry or review schedule changes.
 */
export async function recordTermUsages(
  transaction: UserTransaction,
  { sourceType, sourceId, usages }: TermUsages,
): Promise<void> {
  const { database, userId, now } = transaction;
  const rows = usages.map(({ term, sentence }) => ({
    userId,
    wordId: getWordId(userId, term),
    sourceType,
    sourceId,
    sentence: replaceInvalidCharacters(sentence.slice(0, WORD_LIMITS.maxExampleLength)),
    usedAt: now,
  }));
  const savedIds = await findSavedIds(
    transaction,
    rows.map(({ wordId }) => wordId),
  );
  if (savedIds.size === 0) {
    return;
  }
  const insertedRows = await database
    .insert(termUsages)
    .values(rows.filter(({ wordId }) => savedIds.has(wordId)))
    .onConflictDoNothing()
    .returning({ wordId: termUsages.wordId });
  await markUsagesChanged(transaction, insertedRows);
}

export function deleteWordUsages(transaction: UserTransaction, wordIds: string[]): Promise<void> {
  return deleteUsages(transaction, inArray(termUsages.wordId, wordIds));
}

export function deleteSourceUsages(
  transaction: UserTransaction,
  sourceIds: string[],
): Promise<void> {
  return deleteUsages(transaction, inArray(termUsages.sourceId, sourceIds));
}

async function deleteUsages(transaction: UserTransaction, condition: SQL): Promise<void> {
  const deletedRows = await transaction.database
    .delete(termUsages)
    .where(and(eq(termUsages.userId, transaction.userId), condition))
    .returning({ wordId: termUsages.wordId });
  await markUsagesChanged(transaction, deletedRows);
}

async function findSavedIds(
  { database, userId }: UserTransaction,
  wordIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .select({ id: wordEntries.id })
    .from(wordEntries)
    .where(and(eq(wordEntries.userId, userId), inArray(wordEntries.id, wordIds)));
  return new Set(rows.map(({ id }) => id));
}

function markUsagesChanged(
  transaction: UserTransaction,
  rows: { wordId: string }[],
): Promise<void> {
  const wordIds = rows.map(({ wordId }) => wordId);
  return markRecordsChanged(transaction, usageHandler.type, wordIds);
}
