import type { OutlineSentence } from '../structure/draft-outline';
import { SCORE_WORDS } from './score-words';

/** Makes `negotiate` and `negotiation` one word without a tagger. */
const STEM_LENGTH = 5;
const MAX_LINK_DISTANCE_SENTENCES = 4;

/** Counts the sentences that have no linking word and share no content word with a nearby one. */
export function countUnlinkedSentences(sentences: OutlineSentence[]): number {
  const stemSets = sentences.map(collectStems);
  return sentences.filter(
    ({ words }, index) =>
      !words.some((word) => SCORE_WORDS.linkingWords.has(word)) && !hasSharedStem(stemSets, index),
  ).length;
}

function collectStems({ words }: OutlineSentence): Set<string> {
  const contentWords = words.filter((word) => !SCORE_WORDS.functionWords.has(word));
  return new Set(contentWords.map((word) => word.slice(0, STEM_LENGTH)));
}

function hasSharedStem(stemSets: Set<string>[], index: number): boolean {
  const nearbySets = [
    ...stemSets.slice(Math.max(0, index - MAX_LINK_DISTANCE_SENTENCES), index),
    ...stemSets.slice(index + 1, index + 1 + MAX_LINK_DISTANCE_SENTENCES),
  ];
  return [...(stemSets[index] ?? [])].some((stem) => nearbySets.some((stems) => stems.has(stem)));
}
