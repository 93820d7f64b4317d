import { findWords } from '@offcuff/domain';
import numberToWords from 'number-to-words';
import { z } from 'zod';

import { readContentFile } from '../content-files';
import { getPronunciations, removeStressDigit } from './pronunciations';

export interface SpokenWord {
  /** Lowercase letters and apostrophes. */
  text: string;
  /** Index of the written word. A number, a compound or an acronym gives several spoken words. */
  wordIndex: number;
}

const SOUNDS_BY_LETTERS = readContentFile(
  'speech/letter-pronunciations.yaml',
  z.record(z.string(), z.string()),
);
const LETTER_GROUP_PATTERN = new RegExp(
  Object.keys(SOUNDS_BY_LETTERS)
    .toSorted((first, second) => second.length - first.length)
    .join('|'),
  'g',
);
const PART_PATTERN = /\d+(?:,\d{3})*(?:st|nd|rd|th|\.\d+)?|[a-z]+(?:'[a-z]+)*/gi;
const ACRONYM_PATTERN = /^[a-z]?[A-Z]{2,5}s?$/;
const YEAR_PATTERN = /^(19|20)([1-9]\d)$/;
const MAX_NUMBER_DIGITS = 12;

/** Returns the words that a reader of `text` says. Words in other scripts are left out. */
export function findSpokenWords(text: string): SpokenWord[] {
  return findWords(text).flatMap((word, wordIndex) => {
    const asciiWord = word.text.replace(/[’ʼ´]/g, "'").normalize('NFKD').replace(/\p{M}/gu, '');
    const parts = asciiWord.match(PART_PATTERN)?.flatMap(expandPart) ?? [];
    const unit = text[word.end] === '%' ? ['percent'] : [];
    return [...parts, ...unit].map((part) => ({ text: part, wordIndex }));
  });
}

/** Returns space-separated phones without stress digits, from CMUdict or else from the letters. */
export function guessPronunciation(word: string): string {
  const [phones] = getPronunciations(word);
  if (phones) {
    return phones.map(removeStressDigit).join(' ');
  }

  const soundedLetters = word.replace(/(?<=...)e$/, '').replace(/([^eo])\1/g, '$1');
  const letterGroups = soundedLetters.match(LETTER_GROUP_PATTERN) ?? [];
  return letterGroups.map((letters) => SOUNDS_BY_LETTERS[letters]).join(' ');
}

function expandPart(part: string): string[] {
  if (/^\d/.test(part)) {
    return spellNumber(part).split(/[^a-z]+/);
  }
  const word = part.toLowerCase();
  const isSpelledOut = ACRONYM_PATTERN.test(part) && getPronunciations(word).length === 0;
  return isSpelledOut ? [...word] : [word];
}

function spellNumber(numeral: string): string {
  const year = YEAR_PATTERN.exec(numeral);
  if (year) {
    return year.slice(1).map(spellNumber).join(' ');
  }

  const [integer = '', fraction] = numeral.replace(/[^\d.]/g, '').split('.');
  if (integer.length > MAX_NUMBER_DIGITS) {
    return spellDigits(integer);
  }
  if (/[a-z]$/i.test(numeral)) {
    return numberToWords.toWordsOrdinal(integer);
  }
  const integerWords = numberToWords.toWords(integer);
  return fraction ? `${integerWords} point ${spellDigits(fraction)}` : integerWords;
}

function spellDigits(digits: string): string {
  return [...digits].map((digit) => numberToWords.toWords(digit)).join(' ');
}
