import type { Draft } from '@/stores/draftStore';

import { useRecordState } from './useRecords';
import { useUserScope } from './useUserScope';

/** Returns the drafts, the most recently edited first. */
export function useDrafts(): Draft[] {
  return useRecordState(useUserScope().drafts.selectDrafts);
}

export function useDraft(id: string): Draft | undefined {
  const { drafts } = useUserScope();
  return useRecordState((state) => drafts.selectDrafts(state).find((draft) => draft.id === id));
}
