import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import type { ParsedSentence } from '../sentence/parse-sentence';
import {
  hasGrammaticalNegation,
  hasNegation,
  hasSameWord,
  hasSynonym,
  hasTerm,
  isNegated,
  isNegation,
  isOpposite,
  type Word,
} from '../sentence/word';
import { listClosestReferences } from './closest-references';

/** Refuses an answer that adds a negation, or drops one. */
export function checkPolarity({ answer, references }: Comparison): string | null {
  const isKept =
    !hasLostNegation(answer.words, references) &&
    !hasNewNegation(answer.words, references) &&
    listClosestReferences(answer, references, { similarityMargin: 0 }).some(({ words }) =>
      hasSamePolarity(answer.words, words),
    );
  return isKept ? null : 'This may say the opposite. Check words such as “not” and “no”.';
}

function hasSamePolarity(first: Word[], second: Word[]): boolean {
  if (hasNegation(first) === hasNegation(second)) {
    return true;
  }
  const [negated, affirmed] = hasNegation(first) ? [first, second] : [second, first];
  return isNegationExplained(negated, affirmed);
}

/** An opposite explains a negation (`is not well`, `is ill`), and so does a synonym (`declined`, `fell`). */
function isNegationExplained(negated: Word[], affirmed: Word[]): boolean {
  const negatedPredicate = listPredicates(negated).find((word) => isNegated(word, negated));
  const isNegatedCopy = negatedPredicate && hasSameWord(listPredicates(affirmed), negatedPredicate);
  const newWords = affirmed.filter((word) => !hasSameWord(negated, word));
  const lostWords = negated.filter((word) => !hasSameWord(affirmed, word));
  const hasOpposite = newWords.some(
    (word) =>
      hasTerm(word, GRADING_WORDS.implicitNegations) ||
      (hasGrammaticalNegation(negated) && lostWords.some((other) => isOpposite(word, other))),
  );
  const hasPlainSynonyms = negated.filter(isNegation).every(
    (word) =>
      word.isContent &&
      hasSynonym(
        newWords.filter(({ isContent }) => isContent),
        word,
      ),
  );
  return hasPlainSynonyms || (hasOpposite && !isNegatedCopy);
}

/** Returns whether an answer with no negation uses a word that the references always negate. */
function hasLostNegation(answerWords: Word[], references: ParsedSentence[]): boolean {
  const isAlwaysNegated = (word: Word): boolean => {
    const negationStates = references.flatMap(({ words }) =>
      listPredicates(words)
        .filter((use) => hasSameWord([use], word))
        .map((use) => isNegated(use, words)),
    );
    return negationStates.length > 0 && negationStates.every(Boolean);
  };
  const isNegative =
    hasNegation(answerWords) ||
    answerWords.some((word) => hasTerm(word, GRADING_WORDS.implicitNegations));
  return !isNegative && listPredicates(answerWords).some(isAlwaysNegated);
}

/** Returns whether `not` comes before a word that the references use only with no other negation. */
function hasNewNegation(answerWords: Word[], references: ParsedSentence[]): boolean {
  return answerWords
    .filter((word, index) => word.isContent && answerWords[index - 1]?.normal === 'not')
    .some((word) => {
      const counterparts = references.filter(({ words }) => hasSameWord(words, word));
      const otherWords = counterparts
        .flatMap(({ words }) => words)
        .filter((other) => !hasSameWord([word], other));
      return counterparts.length > 0 && !hasNegation(otherWords);
    });
}

function listPredicates(words: Word[]): Word[] {
  return words.filter(({ isContent, partOfSpeech }) => isContent && /VERB|ADJ/.test(partOfSpeech));
}
