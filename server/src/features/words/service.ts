import type { LocalDate } from '@offcuff/domain';
import { and, asc, desc, eq, not, or } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { IS_SCHEDULE_OF_ENTRY, IS_USED, matchDueEntries } from './entry-conditions';
import { reviewSchedules, wordEntries } from './tables';

const MAX_SAVED_TERM_COUNT = 2000;

/** Returns the most recently saved terms, as the input for finding their uses in a text. */
export async function listSavedTerms(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .select({ term: wordEntries.term })
    .from(wordEntries)
    .where(eq(wordEntries.userId, userId))
    .orderBy(desc(wordEntries.createdAt))
    .limit(MAX_SAVED_TERM_COUNT);
  return rows.map(({ term }) => term);
}

/** Returns entries that are due or never used: unused first, then due, then newest. */
export function listTermsToUse(
  database: Database,
  userId: string,
  { today, count }: { today: LocalDate; count: number },
): Promise<{ term: string; definition: string; example: string; addedDate: LocalDate }[]> {
  const { term, definition, example, addedDate } = wordEntries;
  const isDue = matchDueEntries(today);
  return database
    .select({ term, definition, example, addedDate })
    .from(wordEntries)
    .leftJoin(reviewSchedules, IS_SCHEDULE_OF_ENTRY)
    .where(and(eq(wordEntries.userId, userId), or(isDue, not(IS_USED))))
    .orderBy(asc(IS_USED), desc(isDue), desc(wordEntries.createdAt))
    .limit(count);
}

/** Returns the text of every entry, oldest first. */
export function listWordContents(
  database: Database,
  userId: string,
): Promise<{ term: string; definition: string; example: string }[]> {
  const { term, definition, example } = wordEntries;
  return database
    .select({ term, definition, example })
    .from(wordEntries)
    .where(eq(wordEntries.userId, userId))
    .orderBy(asc(wordEntries.createdAt));
}
