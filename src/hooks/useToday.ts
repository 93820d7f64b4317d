import type { Clock } from '@/platform/services';
import { getLocalDate, type LocalDate } from '@offcuff/domain';

import { useClockValue } from './useClockValue';

function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock.getNow(), clock.getTimeZone());
}

export function useToday(): LocalDate {
  return useClockValue(getToday);
}
