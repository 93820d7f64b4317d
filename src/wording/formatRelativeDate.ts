import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns `Today`, `Yesterday`, `Tomorrow`, `4 Mar` or `4 Mar 2026`. */
export function formatRelativeDate(date: Date, now: Date): string {
  return (
    NEARBY_DAY_NAMES[differenceInCalendarDays(date, now)] ??
    format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy')
  );
}
