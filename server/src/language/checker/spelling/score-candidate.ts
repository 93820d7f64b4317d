import { findLexiconEntry, getClassShare, type LexiconEntry } from '../words/lexicon';
import { estimateWrittenFrequency, isFunctionWord } from './vocabulary';

export interface SpellingContext {
  previousWord: string;
  paragraphWords: Set<string>;
}

export interface SpellingCandidate {
  text: string;
  /** 0 for a listed correction. */
  distance: number;
}

/** Returns how well a word fits after another one, from 0 to 1. */
type FitMeasure = (entry: LexiconEntry | undefined) => number;

// Weights, in Zipf units.
const DISTANCE_WEIGHT = 3.5;
const CONTEXT_WEIGHT = 1.6;
const REPEATED_WORD_BONUS = 1;
const SAME_ENDING_BONUS = 0.6;
/** Writers omit letters more often than they add them. */
const LETTER_BONUS = 0.4;

const FITS_BY_PREVIOUS_WORD: [previousWord: RegExp, measureFit: FitMeasure][] = [
  [
    /^(?:to|will|would|can|could|should|must|may|might)$/,
    (entry) => Number(entry?.verbForms.includes('base') ?? false),
  ],
  [/^(?:i|you|he|she|it|we|they|who)$/, (entry) => getClassShare(entry, 'VERB')],
  [
    /^(?:is|are|was|were|be|been|have|has|had)$/,
    (entry) => (entry?.verbForms.includes('participle') ? 1 : getClassShare(entry, 'ADJ')),
  ],
  [
    /^(?:an?|the|my|your|his|its|our|their|these|many|some|every|other|of|in|for|with)$/,
    (entry) => getClassShare(entry, 'NOUN') + getClassShare(entry, 'ADJ'),
  ],
  [
    /^(?:very|too|so|more|most|quite)$/,
    (entry) => getClassShare(entry, 'ADJ') + getClassShare(entry, 'ADV'),
  ],
];

/** Returns a higher score for a likelier correction of the lowercase `word`. */
export function scoreCandidate(
  word: string,
  { text, distance }: SpellingCandidate,
  { previousWord, paragraphWords }: SpellingContext,
): number {
  const parts = text.split(' ');
  const frequency = Math.min(...parts.map(estimateWrittenFrequency)) - (parts.length - 1);
  const measureFit = FITS_BY_PREVIOUS_WORD.find(([pattern]) => pattern.test(previousWord))?.[1];
  return (
    frequency -
    distance * DISTANCE_WEIGHT +
    text.length * LETTER_BONUS +
    (measureFit?.(findLexiconEntry(text)) ?? 0) * CONTEXT_WEIGHT +
    (paragraphWords.has(text) && !isFunctionWord(text) ? REPEATED_WORD_BONUS : 0) +
    (getEnding(text) === getEnding(word) ? SAME_ENDING_BONUS : 0)
  );
}

function getEnding(word: string): string | undefined {
  return /(?:ing|ed|ly|(?<!s)s)$/.exec(word)?.[0];
}
