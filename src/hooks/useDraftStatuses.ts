import type { DraftStatus } from '@offcuff/domain';

import type { Draft } from '@/stores/draftStore';
import { applyItemStates, getDraftStatus } from '@/stores/feedbackStore';

import { useDrafts } from './useDrafts';
import { useRecords } from './useRecords';

export interface DraftWithStatus extends Draft {
  status: DraftStatus;
  /** The suggestions of its latest check that are neither accepted nor ignored. */
  openItemCount: number;
}

/** Returns the drafts with their status, the most recently edited first. */
export function useDraftStatuses(): DraftWithStatus[] {
  const feedbackRecords = useRecords('feedback');
  const itemStates = useRecords('feedbackItemState');

  return useDrafts().map((draft) => {
    const storedFeedback = feedbackRecords.get(draft.id)?.data ?? null;
    const feedback = storedFeedback && applyItemStates(storedFeedback, itemStates);
    const openItemCount = feedback?.items.filter(({ state }) => state === 'open').length ?? 0;
    return { ...draft, status: getDraftStatus(draft.body, feedback), openItemCount };
  });
}
