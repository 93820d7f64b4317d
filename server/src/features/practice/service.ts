import { calculateStreak, getLocalDate, type LocalDate, type PracticeType } from '@offcuff/domain';
import { and, eq, gte } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { UserTransaction } from '../accounts/user-transaction';
import { requireProfile, saveStreak } from '../profiles/service';
import { practiceDays } from './tables';

/** Records completed practice and updates the streak. `date` defaults to the user's today. */
export async function recordPractice(
  transaction: UserTransaction,
  type: PracticeType,
  date?: LocalDate,
): Promise<void> {
  const { database, userId, now } = transaction;
  const { timeZone } = await requireProfile(database, userId);
  const insertedRows = await database
    .insert(practiceDays)
    .values({ userId, type, date: date ?? getLocalDate(now, timeZone) })
    .onConflictDoNothing()
    .returning({ date: practiceDays.date });
  if (insertedRows.length > 0) {
    await updateStreak(transaction);
  }
}

/** Returns the distinct practice dates from `startDate`, or all of them, in ascending order. */
export async function listPracticeDates(
  database: Database,
  userId: string,
  startDate?: LocalDate,
): Promise<LocalDate[]> {
  const isInRange = startDate === undefined ? undefined : gte(practiceDays.date, startDate);
  const rows = await database
    .selectDistinct({ date: practiceDays.date })
    .from(practiceDays)
    .where(and(eq(practiceDays.userId, userId), isInRange))
    .orderBy(practiceDays.date);
  return rows.map(({ date }) => date);
}

/** Recalculates from every date, because a late sync can fill a gap in the past. */
async function updateStreak(transaction: UserTransaction): Promise<void> {
  const dates = await listPracticeDates(transaction.database, transaction.userId);
  const lastActiveDate = dates.at(-1);
  if (lastActiveDate) {
    const streakDays = calculateStreak(dates, lastActiveDate);
    await saveStreak(transaction, { streakDays, lastActiveDate });
  }
}
