import { z } from 'zod';

import { readContentFile } from '../content-files';
import {
  getPronunciations,
  getStressedSyllableIndex,
  isVowel,
  removeStressDigit,
} from './pronunciations';

interface SpellingMatch {
  /** The letters of each phone. A silent letter belongs to the phone before it. */
  spellings: string[];
  irregularityCount: number;
}

const SPELLINGS_BY_PHONE = readContentFile(
  'speech/phone-spellings.yaml',
  z.record(z.string(), z.array(z.string())),
);
const MAX_SPELLING_LENGTH = 5;
const ONSET_PATTERN =
  /^(?:(?:S )?[PKTBDGF] R|(?:S )?[PKBGF] L|(?:S )?K W|TH R|S [PTK]|(?!NG)\w+)(?: Y)?$/;
/** Vowels that cannot end a stressed syllable. */
const CHECKED_VOWEL_PATTERN = /^(AA|AE|AH|EH|IH|UH)[12]$/;
/** A doubled consonant is one phone, but is written on both sides of the boundary. */
const DOUBLED_CONSONANT_PATTERN = /·([^aeiou·])\1|([^aeiou·])\2·(?=[aeiouy]|le)/g;
const SYLLABLE_SEPARATOR = '·';

/** Returns a form such as `de·VEL·op`, or null if the lowercase `word` has no fixed stress. */
export function formatStress(word: string): string | null {
  const stressedIndex = getStressedSyllableIndex(word);
  const [phones] = getPronunciations(word);
  if (stressedIndex === null || !phones) {
    return null;
  }

  const syllables = splitSyllables(word, phones);
  if (!syllables[stressedIndex]) {
    return null;
  }
  return syllables
    .map((syllable, index) => (index === stressedIndex ? syllable.toUpperCase() : syllable))
    .filter((syllable) => syllable !== '')
    .join(SYLLABLE_SEPARATOR);
}

function splitSyllables(word: string, phones: readonly string[]): string[] {
  const spellings = matchSpellings(word, phones);
  const syllableStarts = findSyllableStarts(phones);
  return spellings
    .map((letters, index) => (syllableStarts.has(index) ? SYLLABLE_SEPARATOR + letters : letters))
    .join('')
    .replace(DOUBLED_CONSONANT_PATTERN, `$1$2${SYLLABLE_SEPARATOR}$1$2`)
    .split(SYLLABLE_SEPARATOR);
}

/** Returns the phone index of each syllable after the first, by the maximal onset principle. */
function findSyllableStarts(phones: readonly string[]): Set<number> {
  const vowelIndexes = phones.flatMap((phone, index) => (isVowel(phone) ? [index] : []));
  const starts = vowelIndexes.slice(1).map((vowelIndex, index) => {
    const previousVowelIndex = vowelIndexes[index] ?? 0;
    const needsCoda =
      CHECKED_VOWEL_PATTERN.test(phones[previousVowelIndex] ?? '') &&
      !phones[vowelIndex]?.endsWith('1');
    let start = Math.min(previousVowelIndex + (needsCoda ? 2 : 1), vowelIndex);
    while (start < vowelIndex && !ONSET_PATTERN.test(phones.slice(start, vowelIndex).join(' '))) {
      start += 1;
    }
    return start;
  });
  return new Set(starts);
}

/** Divides the letters of `word` among `phones`, with as few irregular spellings as possible. */
function matchSpellings(word: string, phones: readonly string[]): string[] {
  let matchesByLetterCount = new Map<number, SpellingMatch>([
    [0, { spellings: [], irregularityCount: 0 }],
  ]);
  for (const phone of phones) {
    const extendedMatches = new Map<number, SpellingMatch>();
    for (const [start, match] of matchesByLetterCount) {
      for (let end = start; end <= Math.min(start + MAX_SPELLING_LENGTH, word.length); end += 1) {
        const letters = word.slice(start, end);
        const irregularityCount = match.irregularityCount + countIrregularities(phone, letters);
        if (irregularityCount < (extendedMatches.get(end)?.irregularityCount ?? Infinity)) {
          extendedMatches.set(end, { spellings: [...match.spellings, letters], irregularityCount });
        }
      }
    }
    matchesByLetterCount = extendedMatches;
  }
  return matchesByLetterCount.get(word.length)?.spellings ?? [];
}

/** Counts the silent letters after a usual spelling, or every letter of an unusual one, plus 1. */
function countIrregularities(phone: string, letters: string): number {
  const silentLetterCounts = (SPELLINGS_BY_PHONE[removeStressDigit(phone)] ?? [])
    .filter((spelling) => letters.startsWith(spelling))
    .map((spelling) => letters.length - spelling.length);
  return Math.min(letters.length + 1, ...silentLetterCounts);
}
