import type { LocalDate } from '@offcuff/domain';

import { getToday } from '@/stores/getToday';

import { useClockValue } from './useClockValue';

export function useToday(): LocalDate {
  return useClockValue(getToday);
}
