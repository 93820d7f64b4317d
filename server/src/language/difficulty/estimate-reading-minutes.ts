import { countWords } from '@offcuff/domain';

/** Below a native speaker's pace, to allow for a second language and for looking words up. */
const WORDS_PER_MINUTE = 150;

/** Returns the whole minutes that a learner needs to read `text`, at least 1. */
export function estimateReadingMinutes(text: string): number {
  return Math.max(1, Math.round(countWords(text) / WORDS_PER_MINUTE));
}
