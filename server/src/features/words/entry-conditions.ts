import type { LocalDate, WordStatus } from '@offcuff/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { reviewSchedules, termUsages, wordEntries } from './tables';

// Conditions for a query of `wordEntries` left-joined on `IS_SCHEDULE_OF_ENTRY`. An entry with no
// schedule is struggling, and due from the date on which it was added.

export const IS_SCHEDULE_OF_ENTRY = and(
  eq(reviewSchedules.userId, wordEntries.userId),
  eq(reviewSchedules.wordId, wordEntries.id),
);

export const IS_USED = sql`exists (select from ${termUsages} where ${and(
  eq(termUsages.userId, wordEntries.userId),
  eq(termUsages.wordId, wordEntries.id),
)})`;

export function matchDueEntries(today: LocalDate): SQL {
  return sql`coalesce(${reviewSchedules.nextReview}, ${wordEntries.addedDate}) <= ${today}`;
}

export function matchStatus(status: WordStatus): SQL {
  return sql`coalesce(${reviewSchedules.status}, 'struggling') = ${status}`;
}
