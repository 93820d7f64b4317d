import { findWords } from '@offcuff/domain';

import { normalizeTypography } from '../../text/tokenize';
import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import { containsWords } from '../normalize-answer';

/** Refuses a word such as `you’re` where an accepted answer has `your` before the same word. */
export function checkHomophones({ task, answerText }: Comparison): string | null {
  const words = findWords(normalizeTypography(answerText).toLowerCase()).map(({ text }) => text);
  const isAccepted = (text: string): boolean =>
    task.acceptedAnswers.some((acceptedAnswer) => containsWords(acceptedAnswer, text));

  for (const [index, word] of words.slice(0, -1).entries()) {
    const homophones = GRADING_WORDS.homophones.find((group) => group.includes(word)) ?? [];
    const fitsNextWord = (candidate: string): boolean =>
      isAccepted(`${candidate} ${words[index + 1]}`);
    const expectedWord = homophones.find(fitsNextWord);
    if (expectedWord && !fitsNextWord(word)) {
      return `Did you mean “${expectedWord.replace("'", '’')}”?`;
    }
  }
  return null;
}
