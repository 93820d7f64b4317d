import { addDaysToDate, calculateStreak, type LocalDate } from '@offcuff/domain';

import { useAccountQuery } from './useAccount';
import { usePracticeDates } from './usePractice';
import { useToday } from './useToday';

interface Streak {
  streakDays: number;
  practiceDates: LocalDate[];
}

/** Combines the server's streak with the practice on this device that has not synced yet. */
export function useStreak(): Streak {
  const profile = useAccountQuery().data?.profile;
  const deviceDates = usePracticeDates();
  const today = useToday();
  const streakDates = profile?.lastActiveDate
    ? listDatesUpTo(profile.lastActiveDate, profile.streakDays)
    : [];
  const practiceDates = [...streakDates, ...(profile?.recentPracticeDates ?? []), ...deviceDates];

  return { streakDays: calculateStreak(practiceDates, today), practiceDates };
}

function listDatesUpTo(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(lastDate, -index));
}
