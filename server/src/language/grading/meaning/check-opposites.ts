import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import { listLocalEdits } from '../sentence/local-edits';
import type { ParsedSentence } from '../sentence/parse-sentence';
import {
  hasGrammaticalNegation,
  hasSameWord,
  hasSynonym,
  hasTerm,
  isNegated,
  isNoun,
  isOpposite,
  isSynonym,
  type Word,
} from '../sentence/word';

/** Refuses a word that turns the meaning around: `late` for `early`, or a new `cancel`. */
export function checkOpposites({ answer, acceptedAnswers, references }: Comparison): string | null {
  // With a negation on one side only, an opposite may keep the meaning: `not well`, `ill`.
  const isComparable = (other: ParsedSentence): boolean => isInverted(other) === isInverted(answer);
  const word =
    findOppositeInSlot(answer, acceptedAnswers.filter(isComparable)) ??
    findNewOpposite(answer.words, references.filter(isComparable)) ??
    findNewReversal(answer.words, references);
  return word ? `“${word.text}” seems to change the meaning.` : null;
}

function isInverted({ words }: ParsedSentence): boolean {
  const hasLess = words.some((word, index) => !isNoun(word) && words[index - 1]?.normal === 'less');
  return hasLess || hasGrammaticalNegation(words);
}

function findOppositeInSlot(
  answer: ParsedSentence,
  references: ParsedSentence[],
): Word | undefined {
  return listLocalEdits(answer, references).find(
    ({ removed, added }) => removed && added && isOpposite(removed, added),
  )?.added;
}

function findNewOpposite(answerWords: Word[], references: ParsedSentence[]): Word | undefined {
  const referenceWords = references.flatMap(({ words }) => words);
  const isReplaced = (word: Word): boolean =>
    !hasSameWord(answerWords, word) && !referenceWords.some((other) => isOpposite(word, other));
  return answerWords.find((word) =>
    references.some(({ words }) =>
      words
        .filter((other) => isOpposite(word, other) && isReplaced(other))
        .some(
          // A small word has many uses, so it must apply to the same word: `by Friday`, `after Friday`.
          (other) =>
            (word.isContent && other.isContent) ||
            isSameTarget(findTarget(word, answerWords), findTarget(other, words)),
        ),
    ),
  );
}

function findTarget(word: Word, words: Word[]): Word | undefined {
  return words.slice(words.indexOf(word) + 1).find(({ isContent }) => isContent);
}

function isSameTarget(first: Word | undefined, second: Word | undefined): boolean {
  return first && second ? isSynonym(first, second) : first === second;
}

function findNewReversal(answerWords: Word[], references: ParsedSentence[]): Word | undefined {
  const referenceWords = references.flatMap(({ words }) => words);
  return answerWords
    .filter((word) => hasTerm(word, GRADING_WORDS.reversals) && !isNegated(word, answerWords))
    .find((word) => !hasSynonym(referenceWords, word));
}
