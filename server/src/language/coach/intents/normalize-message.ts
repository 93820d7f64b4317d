import { findWords, type WordSpan } from '@offcuff/domain';

import { measureSpellingDistance } from '../../checker/spelling/spelling-distance';
import { getZipfFrequency } from '../../text/word-frequency';
import type { IntentContent } from './intent-content';

/** A word that is at least this frequent is taken as meant. */
const MIN_REAL_WORD_ZIPF = 3;
/** A word that is at least this frequent says nothing about the subject of a message. */
const MIN_FAMILIAR_WORD_ZIPF = 5.5;
const MAX_DISTANCE_PER_LETTER = 0.25;
const MAX_LENGTH_DIFFERENCE = 2;

/**
 * Returns the words of `message` in lowercase, with abbreviations expanded and misspelled cue words
 * corrected. Each span still refers to what was typed.
 */
export function normalizeMessage(content: IntentContent, message: string): WordSpan[] {
  return findWords(message).flatMap((word) =>
    normalizeWord(content, word.text).map((text) => ({ ...word, text })),
  );
}

/** Normalizes the same words, and keeps the digits and punctuation that a date is written with. */
export function normalizeSpelling(content: IntentContent, message: string): string {
  return message.replace(/\b\p{L}+\b/gu, (word) => normalizeWord(content, word).join(' '));
}

export function isFamiliarWord({ cueWords }: IntentContent, word: string): boolean {
  return cueWords.has(word) || getZipfFrequency(word) >= MIN_FAMILIAR_WORD_ZIPF;
}

function normalizeWord({ expansions, cueWords }: IntentContent, word: string): string[] {
  const text = word.toLowerCase().replace(/['’ʼ´]/g, '');
  return expansions.get(text) ?? [correctSpelling(cueWords, text)];
}

function correctSpelling(cueWords: Set<string>, word: string): string {
  if (cueWords.has(word) || getZipfFrequency(word) >= MIN_REAL_WORD_ZIPF) {
    return word;
  }
  const [closest] = [...cueWords]
    .filter((cueWord) => cueWord[0] === word[0])
    .filter((cueWord) => Math.abs(cueWord.length - word.length) <= MAX_LENGTH_DIFFERENCE)
    .map((cueWord) => ({ cueWord, distance: measureSpellingDistance(word, cueWord) }))
    .filter(({ distance }) => distance <= word.length * MAX_DISTANCE_PER_LETTER)
    .sort((first, second) => first.distance - second.distance);
  return closest?.cueWord ?? word;
}
