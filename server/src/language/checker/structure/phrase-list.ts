import { findWords } from '@offcuff/domain';
import { z } from 'zod';

/** Parses comma-separated phrases into the word sequence of each. */
export const phraseListSchema = z
  .string()
  .transform((text) => text.split(',').map(normalizeWords))
  .pipe(z.array(z.array(z.string()).min(1)));

export type PhraseList = z.output<typeof phraseListSchema>;

/** Returns the words of `text` in lowercase, with straight apostrophes. */
export function normalizeWords(text: string): string[] {
  return findWords(text).map((word) => word.text.toLowerCase().replace(/[’ʼ´]/g, "'"));
}

export function startsWithPhrase(words: string[], phrases: PhraseList): boolean {
  return hasPhraseAt(words, 0, phrases);
}

export function containsPhrase(words: string[], phrases: PhraseList): boolean {
  return words.some((_, index) => hasPhraseAt(words, index, phrases));
}

export function countPhrases(words: string[], phrases: PhraseList): number {
  return words.filter((_, index) => hasPhraseAt(words, index, phrases)).length;
}

function hasPhraseAt(words: string[], index: number, phrases: PhraseList): boolean {
  return phrases.some((phrase) => phrase.every((word, offset) => words[index + offset] === word));
}
