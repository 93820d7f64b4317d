import { addDaysToDate, type LocalDate } from './localDate';

/**
 * Returns the length of the latest run of consecutive practice dates, or 0 if that run ended before
 * yesterday. The run may end after `today`, because travel westwards moves the local date back.
 */
export function calculateStreak(practiceDates: readonly LocalDate[], today: LocalDate): number {
  const latestDate = [...practiceDates].sort().at(-1);
  if (latestDate === undefined || latestDate < addDaysToDate(today, -1)) {
    return 0;
  }

  const dateSet = new Set(practiceDates);
  let streakDays = 0;
  while (dateSet.has(addDaysToDate(latestDate, -streakDays))) {
    streakDays += 1;
  }
  return streakDays;
}

/** Returns the streak that a stored run, ending on `lastActiveDate`, still has on `today`. */
export function getCurrentStreak(
  { streakDays, lastActiveDate }: { streakDays: number; lastActiveDate: LocalDate | null },
  today: LocalDate,
): number {
  return lastActiveDate !== null && calculateStreak([lastActiveDate], today) > 0 ? streakDays : 0;
}
