import type { Comparison } from './comparison';
import { containsWords } from './normalize-answer';
import type { ParsedSentence } from './sentence/parse-sentence';
import { hasSameWord, listKeyWords, type Word } from './sentence/word';

/**
 * Refuses an answer that rewords around a fault but keeps all of its words, including one that no
 * accepted answer has: `a complaint was done` for `did a complaint`.
 */
export function checkFaultyWords(comparison: Comparison): string | null {
  const [keptWord] = comparison.task.faults.flatMap((fault) => listKeptWords(comparison, fault));
  return keptWord ? `“${keptWord.text}” still seems to need changing.` : null;
}

function listKeptWords({ prompt, answer, acceptedAnswers }: Comparison, fault: string): Word[] {
  const faultWords = listKeyWords(prompt.words).filter(({ text }) => containsWords(fault, text));
  const isFaultKept = faultWords
    .filter((word) => word.partOfSpeech !== 'AUX' || isMeaningful(word, prompt))
    .every((word) => hasSameWord(answer.words, word));
  if (!isFaultKept) {
    return [];
  }
  return answer.words
    .filter((word) => isMeaningful(word, answer) && hasSameWord(faultWords, word))
    .filter((word) => !acceptedAnswers.some(({ words }) => hasSameWord(words, word)));
}

/** Leaves out grammar words, which often survive a valid fix. */
function isMeaningful(word: Word, { clauses }: ParsedSentence): boolean {
  return word.isContent || clauses.some(({ verb }) => verb === word && verb.lemma !== 'be');
}
