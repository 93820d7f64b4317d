import type { LocalDate, PracticeType } from '@offcuff/domain';
import { count, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { practiceDays } from './tables';

/** Returns, for each type that the user has completed, its last date and its number of dates. */
export async function getPracticeTotals(
  database: Database,
  userId: string,
): Promise<Partial<Record<PracticeType, { lastDate: LocalDate; dayCount: number }>>> {
  const rows = await database
    .select({
      type: practiceDays.type,
      lastDate: sql`max(${practiceDays.date})`.mapWith(practiceDays.date),
      dayCount: count(),
    })
    .from(practiceDays)
    .where(eq(practiceDays.userId, userId))
    .groupBy(practiceDays.type);
  return Object.fromEntries(rows.map(({ type, ...total }) => [type, total]));
}
