import { dictionary } from 'cmu-pronouncing-dictionary';

const STRESS_DIGIT_PATTERN = /\d$/;

/** Returns the CMUdict variants of a lowercase `word`, as ARPAbet phones with stress digits. */
export function getPronunciations(word: string): string[][] {
  const variants: string[][] = [];
  for (let key = word; Object.hasOwn(dictionary, key); key = `${word}(${variants.length + 1})`) {
    const [phones = ''] = dictionary[key]?.split(' #') ?? [];
    variants.push(phones.split(' '));
  }
  return variants;
}

/** Takes a CMUdict phone, where exactly the vowels have a stress digit. */
export function isVowel(phone: string): boolean {
  return STRESS_DIGIT_PATTERN.test(phone);
}

export function removeStressDigit(phone: string): string {
  return phone.replace(STRESS_DIGIT_PATTERN, '');
}

/**
 * Returns the index of the syllable with the primary stress. Null if `word` is unknown, can have one
 * syllable, or can be stressed in several ways, like `record`.
 */
export function getStressedSyllableIndex(word: string): number | null {
  const variantVowels = getPronunciations(word).map((phones) => phones.filter(isVowel));
  if (variantVowels.some((vowels) => vowels.length < 2)) {
    return null;
  }

  const stressedIndexes = new Set(
    variantVowels.flatMap((vowels) =>
      vowels.flatMap((vowel, index) => (vowel.endsWith('1') ? [index] : [])),
    ),
  );
  const [stressedIndex] = stressedIndexes;
  return stressedIndexes.size === 1 ? (stressedIndex ?? null) : null;
}
