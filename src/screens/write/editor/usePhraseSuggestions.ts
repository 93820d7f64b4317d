import { useState } from 'react';

import { useDraft } from '@/hooks/useDrafts';
import { useToday } from '@/hooks/useToday';
import { useUserScope } from '@/hooks/useUserScope';
import type { WordEntry } from '@/stores/wordEntry';
import { findTermWords } from '@/wording/findTermWords';

import { rankPhrases } from './rankPhrases';

const SHOWN_PHRASE_COUNT = 3;

export interface PhraseSuggestion extends WordEntry {
  isUsed: boolean;
}

export interface PhraseSuggestions {
  phrases: PhraseSuggestion[];
  /** Undefined if the wordbook has no other phrase to offer. */
  showOtherPhrases: (() => void) | undefined;
}

/** Reads the saved draft instead of the form, so that it runs once per save, not per keystroke. */
export function usePhraseSuggestions(draftId: string): PhraseSuggestions {
  const { words, records } = useUserScope();
  const today = useToday();
  const body = useDraft(draftId)?.body ?? '';
  // Read once, so that a sync does not replace a phrase that the learner is about to use.
  const [queue, setQueue] = useState(() =>
    rankPhrases(words.selectEntries(records.store.getState()), draftId, today),
  );
  const shownEntries = queue.slice(0, SHOWN_PHRASE_COUNT);
  const otherEntries = queue.slice(SHOWN_PHRASE_COUNT);

  return {
    phrases: shownEntries.map((entry) => ({
      ...entry,
      isUsed: findTermWords(body, entry.term).length > 0,
    })),
    showOtherPhrases:
      otherEntries.length > 0 ? () => setQueue([...otherEntries, ...shownEntries]) : undefined,
  };
}
