import { and, count, desc, eq, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/database';
import type { MistakeOccurrence } from '../../language/coach/mistake-groups';
import { mistakes } from './tables';

/** Bounds the cost of the history, however long the user has practiced. */
const MAX_OCCURRENCE_COUNT = 300;

/** Returns the latest mistakes that the user has not ignored, newest first. */
export function listRecentMistakes(
  database: Database,
  userId: string,
): Promise<MistakeOccurrence[]> {
  const { id, patternId, sourceType, sourceId, createdAt } = mistakes;
  const { sentence, start, end, suggestion, message } = mistakes;
  return database
    .select({
      id,
      patternId,
      sourceType,
      sourceId,
      createdAt,
      sentence,
      start,
      end,
      suggestion,
      message,
    })
    .from(mistakes)
    .where(and(eq(mistakes.userId, userId), not(mistakes.isIgnored)))
    .orderBy(desc(createdAt))
    .limit(MAX_OCCURRENCE_COUNT);
}

/** Returns, by occurrence key of a conversation's mistakes, how often drafts had the same pattern. */
export async function countWrittenOccurrences(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<Map<string, number>> {
  const written = alias(mistakes, 'written');
  const rows = await database
    .select({ occurrenceKey: mistakes.occurrenceKey, writtenCount: count() })
    .from(mistakes)
    .innerJoin(written, and(eq(written.userId, userId), eq(written.patternId, mistakes.patternId)))
    .where(
      and(
        eq(mistakes.userId, userId),
        eq(mistakes.sourceId, conversationId),
        eq(written.sourceType, 'writing'),
        not(written.isIgnored),
      ),
    )
    .groupBy(mistakes.occurrenceKey);
  return new Map(rows.map(({ occurrenceKey, writtenCount }) => [occurrenceKey, writtenCount]));
}
