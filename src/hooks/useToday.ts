import { getToday } from '@/stores/getToday';
import type { LocalDate } from '@offcuff/domain';

import { useClockValue } from './useClockValue';

export function useToday(): LocalDate {
  return useClockValue(getToday);
}
