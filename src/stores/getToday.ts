import { getLocalDate, type LocalDate } from '@offcuff/domain';

import type { Clock } from '@/platform/services';

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock.getNow(), clock.getTimeZone());
}
