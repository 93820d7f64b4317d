import { GRAMMAR } from './grammar';
import { isYear } from './openers';
import { containsAny, hasTag, isComma, isOneOf, isVerbal, type Word } from './words';

const MAX_TIME_PHRASE_LENGTH = 3;

export function isTimePhrase(words: Word[]): boolean {
  const isOnePhrase = words.every((word, index) => !isComma(word) || isYear(words[index + 1]));
  return (
    isOneOf(words[0], GRAMMAR.movablePrepositions) &&
    isOnePhrase &&
    !containsAny(words, ['this', 'that']) &&
    !words.some(isVerbal) &&
    words.some(isTimeWord)
  );
}

export function isTimeWord(word: Word): boolean {
  return (
    !word.isNested &&
    (isYear(word) ||
      isOneOf(word, [...GRAMMAR.timeUnits, ...GRAMMAR.monthsAndDays, ...GRAMMAR.timeWords]))
  );
}

/** Returns the length of `at the time` or `in 1990` at the start of `words`, or 0. */
export function measureTimePhrase(words: Word[]): number {
  const endIndex = words
    .slice(0, MAX_TIME_PHRASE_LENGTH)
    .findIndex((word) => isYear(word) || word.normal === 'time');
  return hasTag(words[0], 'ADP') ? endIndex + 1 : 0;
}
