import { and, eq, inArray } from 'drizzle-orm';

import { deleteOldestRows } from '../../db/delete-oldest-rows';
import type { CheckerItem } from '../../language/checker/checker-item';
import { findSentenceSpan } from '../../language/text/find-sentence-span';
import { splitSentences } from '../../language/text/split-sentences';
import type { UserTransaction } from '../accounts/user-transaction';
import { mistakes } from './tables';

const MAX_MISTAKE_COUNT = 20_000;

type MistakeSource = Pick<typeof mistakes.$inferSelect, 'sourceType' | 'sourceId'>;

interface MistakeOccurrence extends CheckerItem {
  /** Unique within the source and at most 200 characters. Recording a key again adds nothing. */
  occurrenceKey: string;
}

/** Adds `occurrences`, whose spans are offsets into `text`, to the user's mistake history. */
export async function recordMistakes(
  { database, userId, now }: UserTransaction,
  source: MistakeSource,
  text: string,
  occurrences: MistakeOccurrence[],
): Promise<void> {
  if (occurrences.length === 0) {
    return;
  }
  const sentences = splitSentences(text);
  const rows = occurrences.map((occurrence) => {
    const { start: sentenceStart, end: sentenceEnd } = findSentenceSpan(sentences, occurrence);
    return {
      ...source,
      userId,
      occurrenceKey: occurrence.occurrenceKey,
      patternId: occurrence.patternId,
      ruleId: occurrence.ruleId,
      category: occurrence.category,
      sentence: text.slice(sentenceStart, sentenceEnd),
      start: occurrence.start - sentenceStart,
      end: occurrence.end - sentenceStart,
      suggestion: occurrence.suggestion,
      message: occurrence.message,
      createdAt: now,
    };
  });
  await database.insert(mistakes).values(rows).onConflictDoNothing();
  await deleteOldestRows(database, mistakes, {
    userId,
    orderColumn: mistakes.createdAt,
    keptCount: MAX_MISTAKE_COUNT,
  });
}

/** An ignored mistake stays stored, so that Undo can restore it, but is left out of the history. */
export async function setMistakesIgnored(
  { database, userId }: UserTransaction,
  { sourceId, occurrenceKeys }: { sourceId: string; occurrenceKeys: string[] },
  isIgnored: boolean,
): Promise<void> {
  await database
    .update(mistakes)
    .set({ isIgnored })
    .where(
      and(
        eq(mistakes.userId, userId),
        eq(mistakes.sourceId, sourceId),
        inArray(mistakes.occurrenceKey, occurrenceKeys),
      ),
    );
}

export async function deleteMistakes(
  { database, userId }: UserTransaction,
  sourceId: string,
): Promise<void> {
  await database
    .delete(mistakes)
    .where(and(eq(mistakes.userId, userId), eq(mistakes.sourceId, sourceId)));
}

export async function listIgnoredOccurrenceKeys(
  { database, userId }: UserTransaction,
  sourceId: string,
): Promise<Set<string>> {
  const rows = await database
    .select({ occurrenceKey: mistakes.occurrenceKey })
    .from(mistakes)
    .where(and(eq(mistakes.userId, userId), eq(mistakes.sourceId, sourceId), mistakes.isIgnored));
  return new Set(rows.map(({ occurrenceKey }) => occurrenceKey));
}
