import { and, desc, eq, not } from 'drizzle-orm';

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
