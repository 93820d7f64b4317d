import type { FeedbackItemState } from '@offcuff/domain';
import { useEffect, useState } from 'react';

import type { Feedback, FeedbackItem } from '@/api/writing';
import { useServices } from '@/hooks/useServices';
import { useErrorToast, useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';
import type { Draft } from '@/stores/draftStore';
import { getCorrectedSentence } from '@/stores/feedbackText';
import type { NewWord } from '@/stores/wordStore';

import { extractPhrase } from './extractPhrase';

const STALE_MESSAGE = 'You’ve edited this draft. Check it again first.';

export interface ItemReview {
  selectedItem: FeedbackItem | undefined;
  selectItem(item: FeedbackItem | undefined): void;
  /** Accepts or ignores `item`, offers Undo, and moves to the next open item. */
  resolveItem(item: FeedbackItem, state: 'accepted' | 'ignored'): void;
  reopenItem(item: FeedbackItem): void;
  /** Returns the correction as a wordbook entry, or null if it has no words to keep. */
  createPhrase(item: FeedbackItem): NewWord | null;
}

export function useItemReview(draft: Draft, feedback: Feedback): ItemReview {
  const { feedback: feedbackStore } = useUserScope();
  const { haptics } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const openItems = feedback.items.filter(({ state }) => state === 'open');
  const [selectedId, setSelectedId] = useState(openItems[0]?.id);

  // Undo would make no sense on another screen.
  useEffect(() => () => showToast(null), [showToast]);

  function changeState(item: FeedbackItem, state: FeedbackItemState, onChanged: () => void): void {
    feedbackStore
      .setItemState({ draftId: draft.id, feedback, itemId: item.id, state })
      .then(
        (isChanged) => (isChanged ? onChanged() : showToast({ message: STALE_MESSAGE })),
        showErrorToast,
      );
  }

  function reopenItem(item: FeedbackItem): void {
    changeState(item, 'open', () => setSelectedId(item.id));
  }

  return {
    selectedItem: feedback.items.find(({ id }) => id === selectedId),
    selectItem: (item) => setSelectedId(item?.id),
    resolveItem: (item, state) =>
      changeState(item, state, () => {
        const otherItems = openItems.filter(({ id }) => id !== item.id);
        setSelectedId((otherItems.find(({ start }) => start > item.start) ?? otherItems[0])?.id);
        haptics.playEffect('selection');
        showToast({
          message: state === 'accepted' ? 'Accepted' : 'Ignored',
          action: { label: 'Undo', onPress: () => reopenItem(item) },
        });
      }),
    reopenItem,
    createPhrase: (item) => createPhrase(draft, feedback, item),
  };
}

function createPhrase(draft: Draft, feedback: Feedback, item: FeedbackItem): NewWord | null {
  const phrase = extractPhrase(feedback.body, item);
  if (!phrase) {
    return null;
  }
  return {
    ...phrase,
    example: getCorrectedSentence(feedback, item),
    sourceType: 'writing',
    sourceId: draft.id,
    sourceTitle: draft.title.trim() || null,
  };
}
