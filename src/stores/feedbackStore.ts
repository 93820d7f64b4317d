import type { DraftStatus, FeedbackItemState } from '@offcuff/domain';

import type { Feedback } from '@/api/writing';
import type { RecordMap } from '@/sync/recordState';
import type { RecordStore } from '@/sync/recordStore';

import { getCorrectedText } from './feedbackText';

interface ItemStateChange {
  draftId: string;
  feedback: Feedback;
  itemId: string;
  state: FeedbackItemState;
}

export interface FeedbackStore {
  /**
   * Stores the state and, in the same write, the draft's corrected text. Resolves with false, and
   * changes nothing, if that would overwrite edits made since the check.
   */
  setItemState(change: ItemStateChange): Promise<boolean>;
}

export function createFeedbackStore(records: RecordStore): FeedbackStore {
  return {
    setItemState: ({ draftId, feedback, itemId, state }) =>
      records.editRecords((writeRecord, { records: { draft: drafts, feedbackItemState } }) => {
        const { body, items } = applyItemStates(feedback, feedbackItemState);
        const changedItems = items.map((item) => (item.id === itemId ? { ...item, state } : item));
        const currentText = getCorrectedText({ body, items });
        const changedText = getCorrectedText({ body, items: changedItems });

        if (changedText !== currentText) {
          const draft = drafts.get(draftId)?.data;
          if (draft?.body !== currentText) {
            return false;
          }
          writeRecord({ type: 'draft', id: draftId, data: { ...draft, body: changedText } });
        }
        writeRecord({ type: 'feedbackItemState', id: itemId, data: { state } });
        return true;
      }),
  };
}

/** Returns `feedback` with the item states that this device holds, which may be newer. */
export function applyItemStates(
  feedback: Feedback,
  itemStates: RecordMap<'feedbackItemState'>,
): Feedback {
  const items = feedback.items.map((item) => ({ ...item, ...itemStates.get(item.id)?.data }));
  return { ...feedback, items };
}

/** A draft that has been edited since its check is a plain draft again. */
export function getDraftStatus(body: string, feedback: Feedback | null): DraftStatus {
  return feedback && getCorrectedText(feedback) === body ? feedback.status : 'draft';
}
