import type { Comparison } from '../comparison';
import type { ParsedSentence } from '../sentence/parse-sentence';
import {
  hasGrammaticalNegation,
  hasSameWord,
  hasSynonym,
  isOpposite,
  type Word,
} from '../sentence/word';
import { listClosestReferences } from './closest-references';

/** The cost of a lost word. An essential one is in nearly every reference. */
const LOSS_COSTS = { essential: 3.5, other: 2 };
const MIN_ESSENTIAL_SHARE = 0.9;
/** The cost of a word that no reference explains. */
const ADDITION_COST = 3.5;
/** The thesaurus misses some synonyms, so each one that it finds excuses part of a miss. */
const SYNONYM_CREDIT = 1.5;
const CHANGED_MEANING_COST = 4;

interface Difference {
  lostWords: Word[];
  cost: number;
}

/** Refuses an answer that loses or adds too many content words against every close reference. */
export function checkCoverage(comparison: Comparison): string | null {
  const { answer, prompt, references } = comparison;
  const [smallestDifference] = listClosestReferences(answer, references)
    .map((reference) => measureDifference(comparison, reference.words))
    .sort((first, second) => first.cost - second.cost);
  if (smallestDifference && smallestDifference.cost < CHANGED_MEANING_COST) {
    return null;
  }
  const lostWord = smallestDifference?.lostWords.find((word) => hasSameWord(prompt.words, word));
  return lostWord
    ? `We’re not sure that this keeps the meaning: we couldn’t find “${lostWord.text}”, or a word for it.`
    : 'We’re not sure that this keeps the meaning. Compare it with the example.';
}

function measureDifference(
  { answer: { words: answerWords }, acceptedAnswers, references }: Comparison,
  referenceWords: Word[],
): Difference {
  // A negation and an opposite cancel out: `not polite`, `rude`.
  const acceptsOpposites =
    hasGrammaticalNegation(answerWords) !== hasGrammaticalNegation(referenceWords);
  const isExplained = (word: Word, words: Word[]): boolean =>
    hasSynonym(words, word) || (acceptsOpposites && words.some((other) => isOpposite(word, other)));

  const removedWords = referenceWords.filter((word) => !hasSameWord(answerWords, word));
  const addedWords = answerWords.filter((word) => !hasSameWord(referenceWords, word));
  const removedContent = removedWords.filter(({ isContent }) => isContent);
  const unexplainedWords = removedContent.filter((word) => !isExplained(word, addedWords));
  // A word of the prompt that no accepted answer keeps is the fault, which must go.
  const lostWords = unexplainedWords.filter((word) =>
    acceptedAnswers.some(({ words }) => hasSameWord(words, word)),
  );
  const newWords = addedWords
    .filter((word) => word.isContent && !isExplained(word, removedWords))
    .filter((word) => !references.some(({ words }) => hasSynonym(words, word)));
  const lossCost = lostWords.reduce((total, word) => total + getLossCost(word, references), 0);
  const credit = (removedContent.length - unexplainedWords.length) * SYNONYM_CREDIT;
  return { lostWords, cost: lossCost + newWords.length * ADDITION_COST - credit };
}

function getLossCost(word: Word, references: ParsedSentence[]): number {
  const useCount = references.filter(({ words }) => hasSynonym(words, word)).length;
  const isEssential =
    word.partOfSpeech !== 'ADV' && useCount >= references.length * MIN_ESSENTIAL_SHARE;
  return isEssential ? LOSS_COSTS.essential : LOSS_COSTS.other;
}
