import { addDaysToDate, DAYS_PER_WEEK, type LocalDate } from '@offcuff/domain';
import { count, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { requireFirstRow } from '../../db/rows';
import { IS_SCHEDULE_OF_ENTRY, IS_USED, matchDueEntries, matchStatus } from './entry-conditions';
import { reviewSchedules, wordEntries } from './tables';

export interface WordbookStatistics {
  totalCount: number;
  knownCount: number;
  halfKnownCount: number;
  strugglingCount: number;
  dueCount: number;
  /** Entries that the user has used in a draft or a conversation. */
  usedCount: number;
}

export async function getWordbookStatistics(
  database: Database,
  userId: string,
  today: LocalDate,
): Promise<WordbookStatistics> {
  const rows = await database
    .select({
      totalCount: count(),
      knownCount: countMatches(matchStatus('known')),
      halfKnownCount: countMatches(matchStatus('halfKnown')),
      strugglingCount: countMatches(matchStatus('struggling')),
      dueCount: countMatches(matchDueEntries(today)),
      usedCount: countMatches(IS_USED),
    })
    .from(wordEntries)
    .leftJoin(reviewSchedules, IS_SCHEDULE_OF_ENTRY)
    .where(eq(wordEntries.userId, userId));
  return requireFirstRow(rows);
}

/** Returns how many of the current entries existed at weekly dates, the last of which is `today`. */
export async function listWordbookGrowth(
  database: Database,
  userId: string,
  { today, weekCount }: { today: LocalDate; weekCount: number },
): Promise<{ date: LocalDate; totalCount: number }[]> {
  const days = await database
    .select({ addedDate: wordEntries.addedDate, addedCount: count() })
    .from(wordEntries)
    .where(eq(wordEntries.userId, userId))
    .groupBy(wordEntries.addedDate);

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const date = addDaysToDate(today, (weekIndex + 1 - weekCount) * DAYS_PER_WEEK);
    const totalCount = days
      .filter(({ addedDate }) => addedDate <= date)
      .reduce((sum, { addedCount }) => sum + addedCount, 0);
    return { date, totalCount };
  });
}

function countMatches(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
