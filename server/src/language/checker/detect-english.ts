import { findWords } from '@offcuff/domain';
import { franc } from 'franc-min';

import { isCapitalized } from '../text/letter-case';
import { getZipfFrequency } from '../text/word-frequency';
import { maskLiterals } from './literal-spans';
import { isAcceptedSpelling } from './spelling/vocabulary';

const MIN_KNOWN_ZIPF = 3;
/** Shorter words are English by accident in many languages. */
const MIN_TELLING_WORD_LENGTH = 3;
const MIN_KNOWN_SHARE = 0.8;
/** Enough when the letter trigrams are English too, as they are in badly misspelled English. */
const MIN_KNOWN_SHARE_WITH_ENGLISH_TRIGRAMS = 0.45;

/** Returns false for other languages and for gibberish, and true for faulty English. */
export function isEnglishText(text: string): boolean {
  const { maskedText } = maskLiterals(text);
  const words = findWords(maskedText)
    .map((word) => word.text.split(/['’-]/)[0] ?? '')
    .filter((word) => word.length >= MIN_TELLING_WORD_LENGTH && !/\d/.test(word));
  const knownCount = words.filter(isKnownWord).length;
  // An unknown word with a capital may be a name, which counts for neither side.
  const unknownCount = words.filter((word) => !isKnownWord(word) && !isCapitalized(word)).length;
  const knownShare = knownCount / Math.max(knownCount + unknownCount, 1);
  if (knownShare >= MIN_KNOWN_SHARE) {
    return true;
  }
  return knownShare >= MIN_KNOWN_SHARE_WITH_ENGLISH_TRIGRAMS && franc(maskedText) === 'eng';
}

function isKnownWord(word: string): boolean {
  return getZipfFrequency(word) >= MIN_KNOWN_ZIPF || isAcceptedSpelling(word.toLowerCase());
}
