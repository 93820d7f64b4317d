import { countWords, isReviewDue, type LocalDate } from '@offcuff/domain';

import type { WordEntry } from '@/stores/wordEntry';

/** A longer entry is a saved sentence, which would not fit another draft. */
const MAX_TERM_WORD_COUNT = 6;

/**
 * Returns the entries worth trying in a draft: those never used, then those due for review. The
 * corrections that were saved from the draft itself are left out.
 */
export function rankPhrases(
  entries: readonly WordEntry[],
  draftId: string,
  today: LocalDate,
): WordEntry[] {
  const candidates = entries.filter(
    ({ term, sourceId }) => sourceId !== draftId && countWords(term) <= MAX_TERM_WORD_COUNT,
  );
  return [
    ...candidates.filter(({ usage }) => usage === null),
    ...candidates.filter((entry) => entry.usage !== null && isReviewDue(entry, today)),
  ];
}
