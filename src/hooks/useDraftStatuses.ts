import type { DraftStatus } from '@offcuff/domain';

import type { Draft } from '@/stores/draftStore';
import { applyItemStates, getDraftStatus } from '@/stores/feedbackStore';

import { useDrafts } from './useDrafts';
import { useRecords } from './useRecords';

export interface DraftWithStatus extends Draft {
  status: DraftStatus;
}

/** Returns the drafts with their status, the most recently edited first. */
export function useDraftStatuses(): DraftWithStatus[] {
  const feedbackRecords = useRecords('feedback');
  const itemStates = useRecords('feedbackItemState');

  return useDrafts().map((draft) => {
    const feedback = feedbackRecords.get(draft.id)?.data ?? null;
    const status = getDraftStatus(draft.body, feedback && applyItemStates(feedback, itemStates));
    return { ...draft, status };
  });
}
