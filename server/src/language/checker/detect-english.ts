import { findWords } from '@offcuff/domain';
import { franc } from 'franc-min';

import { getZipfFrequency } from '../text/word-frequency';
import { maskLiterals } from './literal-spans';

const MIN_KNOWN_ZIPF = 3;
/** Shorter words are English by accident in many languages. */
const MIN_TELLING_WORD_LENGTH = 3;
const MIN_KNOWN_SHARE = 0.7;
/** Enough when the letter trigrams are English too, as they are in badly misspelled English. */
const MIN_KNOWN_SHARE_WITH_ENGLISH_TRIGRAMS = 0.45;

/** Returns false for other languages and for gibberish, and true for faulty English. */
export function isEnglishText(text: string): boolean {
  const { maskedText } = maskLiterals(text);
  const words = findWords(maskedText)
    .map((word) => word.text.split(/['’-]/)[0] ?? '')
    .filter((word) => word.length >= MIN_TELLING_WORD_LENGTH && !/^Xx+$|\d/.test(word));
  const knownCount = words.filter((word) => getZipfFrequency(word) >= MIN_KNOWN_ZIPF).length;
  const knownShare = knownCount / Math.max(words.length, 1);
  if (knownShare >= MIN_KNOWN_SHARE) return true;
  return knownShare >= MIN_KNOWN_SHARE_WITH_ENGLISH_TRIGRAMS && franc(maskedText) === 'eng';
}
