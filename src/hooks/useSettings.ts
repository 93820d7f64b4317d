import { selectSettings, type Settings } from '@/stores/settingsStore';

import { useAccountQuery } from './useAccount';
import { useRecordState } from './useRecords';

/** Returns the level and goals, including an edit that has not synced. Null before onboarding. */
export function useSettings(): Settings | null {
  const profile = useAccountQuery().data?.profile;
  return useRecordState(selectSettings) ?? profile ?? null;
}
