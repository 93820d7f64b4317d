import type { Clock } from '@/platform/services';
import { getLocalDate, type LocalDate } from '@offcuff/domain';

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock.getNow(), clock.getTimeZone());
}
