import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import type { ParsedSentence } from '../sentence/parse-sentence';
import { hasSameWord, hasTerm, type Word } from '../sentence/word';

/** Refuses an answer that loses a number or a time that every reference has, or has a new number. */
export function checkFacts({ answer, prompt, references }: Comparison): string | null {
  const lostFact = listFacts(prompt)
    .filter((fact) => references.every(({ words }) => hasSameWord(words, fact)))
    .find((fact) => !hasFact(answer, fact));
  const newNumber = answer.words
    .filter(isNumber)
    .find((fact) => !references.some((reference) => hasFact(reference, fact)));
  return lostFact || newNumber ? 'A number or a time seems to be missing or different.' : null;
}

function listFacts({ words }: ParsedSentence): Word[] {
  return words.filter((word) => isNumber(word) || GRADING_WORDS.times.has(word.lemma));
}

function isNumber({ normal }: Word): boolean {
  return GRADING_WORDS.numbers.has(normal);
}

function hasFact({ words }: ParsedSentence, fact: Word): boolean {
  const wordings = GRADING_WORDS.sameFacts.find((group) => hasTerm(fact, group));
  return hasSameWord(words, fact) || words.some((word) => wordings && hasTerm(word, wordings));
}
