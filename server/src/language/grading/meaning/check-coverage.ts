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
const LOSS_COSTS = { essential: 4, other: 2, adverb: 1 };
const MIN_ESSENTIAL_SHARE = 0.9;
/** The cost of a word that no reference explains. A new verb or adjective changes the most. */
const ADDITION_COSTS = { predicate: 2, other: 1 };
/** The thesaurus misses some synonyms, so each one that it finds excuses part of a miss. */
const SYNONYM_CREDIT = 0.5;
const CHANGED_MEANING_COST = 4;

interface Difference {
  lostWords: Word[];
  cost: number;
}

/** Refuses an answer that loses or adds too many content words against every close reference. */
export function checkCoverage({ answer, prompt, references }: Comparison): string | null {
  const [smallestDifference] = listClosestReferences(answer, references)
    .map((reference) => measureDifference(answer.words, reference.words, references))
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
  answerWords: Word[],
  referenceWords: Word[],
  references: ParsedSentence[],
): Difference {
  // A negation and an opposite cancel out: `not polite`, `rude`.
  const acceptsOpposites =
    hasGrammaticalNegation(answerWords) !== hasGrammaticalNegation(referenceWords);
  const isExplained = (word: Word, words: Word[]): boolean =>
    hasSynonym(words, word) || (acceptsOpposites && words.some((other) => isOpposite(word, other)));

  const removedWords = referenceWords.filter((word) => !hasSameWord(answerWords, word));
  const addedWords = answerWords.filter((word) => !hasSameWord(referenceWords, word));
  const removedContent = removedWords.filter(({ isContent }) => isContent);
  const lostWords = removedContent.filter((word) => !isExplained(word, addedWords));
  const newWords = addedWords
    .filter((word) => word.isContent && !isExplained(word, removedWords))
    .filter((word) => !references.some(({ words }) => hasSameWord(words, word)));
  const costs = [
    ...lostWords.map((word) => getLossCost(word, references)),
    ...newWords.map(getAdditionCost),
  ];
  const credit = (removedContent.length - lostWords.length) * SYNONYM_CREDIT;
  return { lostWords, cost: costs.reduce((total, cost) => total + cost, 0) - credit };
}

function getLossCost(word: Word, references: ParsedSentence[]): number {
  if (word.partOfSpeech === 'ADV') {
    return LOSS_COSTS.adverb;
  }
  const useCount = references.filter(({ words }) => hasSynonym(words, word)).length;
  const isEssential = useCount >= references.length * MIN_ESSENTIAL_SHARE;
  return isEssential ? LOSS_COSTS.essential : LOSS_COSTS.other;
}

function getAdditionCost({ partOfSpeech }: Word): number {
  const isPredicate = partOfSpeech === 'VERB' || partOfSpeech === 'ADJ';
  return isPredicate ? ADDITION_COSTS.predicate : ADDITION_COSTS.other;
}
