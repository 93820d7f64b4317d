import type { LocalDate } from '@offcuff/domain';

import { selectPendingCoins } from '@/stores/practiceStore';

import { useRecords, useRecordState } from './useRecords';

/** Returns the coins earned on this device that are not in the balance yet. */
export function usePendingCoins(): number {
  return useRecordState(selectPendingCoins);
}

/** Returns the dates of finished reviews and articles, including those that have not synced. */
export function usePracticeDates(): LocalDate[] {
  const dates = [...useRecords('practice').values()].flatMap(({ data, rejectionReason }) =>
    data && rejectionReason === null ? [data.date] : [],
  );
  return [...new Set(dates)].sort();
}
