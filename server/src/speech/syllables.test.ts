import { describe, expect, it } from 'vitest';

import { DIFFICULT_STRESS_WORDS, findGeneralStressTip } from './stress-tips';
import { formatStress } from './syllables';

describe('formatStress', () => {
  it.each([
    ['develop', 'de·VEL·op'],
    ['committee', 'com·MIT·tee'],
    ['colleague', 'COL·league'],
    ['idea', 'i·DE·a'],
    ['little', 'LIT·tle'],
    ['technique', 'tech·NIQUE'],
    ['innovation', 'in·no·VA·tion'],
  ])('shows %s as %s', (word, expectedDisplay) => {
    expect(formatStress(word)).toBe(expectedDisplay);
  });

  it.each([
    ['one syllable', 'strength'],
    ['two stress patterns', 'record'],
    ['no dictionary entry', 'offcuff'],
  ])('returns null for a word with %s', (_, word) => {
    expect(formatStress(word)).toBeNull();
  });

  it('keeps the spelling of every commonly mis-stressed word', () => {
    const words = [...DIFFICULT_STRESS_WORDS];

    const spellings = words.map((word) => formatStress(word)?.replaceAll('·', '').toLowerCase());

    expect(spellings).toEqual(words);
  });
});

describe('findGeneralStressTip', () => {
  const text = 'My Colleague will develop it.';

  it('returns the first commonly mis-stressed word', () => {
    expect(findGeneralStressTip(text)).toEqual({ word: 'colleague', display: 'COL·league' });
  });

  it('skips a word that already had its tip', () => {
    expect(findGeneralStressTip(text, ['colleague'])?.word).toBe('develop');
  });

  it('returns null if the learner used no such word', () => {
    expect(findGeneralStressTip('We had a good day.')).toBeNull();
  });
});
