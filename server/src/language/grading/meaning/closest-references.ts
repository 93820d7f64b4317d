import type { ParsedSentence } from '../sentence/parse-sentence';
import { hasSameWord, hasSynonym, type Word } from '../sentence/word';

/** A reference is close if its similarity to the answer is within this of the highest. */
const DEFAULT_SIMILARITY_MARGIN = 0.15;
const MIN_SIMILARITY = 0.4;

/** A distant reference is left out, because a short or idiomatic one would match any answer. */
export function listClosestReferences(
  answer: ParsedSentence,
  references: ParsedSentence[],
  { similarityMargin = DEFAULT_SIMILARITY_MARGIN } = {},
): ParsedSentence[] {
  const candidates = references.map((reference) => ({
    reference,
    similarity: calculateSimilarity(answer.words, reference.words),
  }));
  const highestSimilarity = Math.max(...candidates.map(({ similarity }) => similarity));
  const threshold = Math.max(highestSimilarity - similarityMargin, MIN_SIMILARITY);
  return candidates
    .filter(({ similarity }) => similarity >= threshold)
    .map(({ reference }) => reference);
}

/** Returns the share of the words of both sentences that the other has, or has a synonym for. */
function calculateSimilarity(first: Word[], second: Word[]): number {
  const isShared = (word: Word, words: Word[]): boolean =>
    word.isContent ? hasSynonym(words, word) : hasSameWord(words, word);
  const sharedWords = [
    ...first.filter((word) => isShared(word, second)),
    ...second.filter((word) => isShared(word, first)),
  ];
  return sharedWords.length / (first.length + second.length);
}
