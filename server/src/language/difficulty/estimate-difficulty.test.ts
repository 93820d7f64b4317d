import { describe, expect, it } from 'vitest';

import { estimateDifficulty } from './estimate-difficulty';
import { estimateReadingMinutes } from './estimate-reading-minutes';

describe('estimateDifficulty', () => {
  it('rates short sentences of common words B1', () => {
    expect(estimateDifficulty('We went to the shop. It was closed, so we came home.')).toBe('B1');
  });

  it('rates a long sentence of rare words C1', () => {
    const text =
      'Notwithstanding their ostensible rigour, such methodologies frequently obfuscate the contingent assumptions underpinning their conclusions.';

    expect(estimateDifficulty(text)).toBe('C1');
  });

  it('does not count names as rare words', () => {
    expect(estimateDifficulty('We met Oluwaseun Adeyemi and Wojciech in Ljubljana.')).toBe('B1');
  });

  it('rates a text without words B1', () => {
    expect(estimateDifficulty('…')).toBe('B1');
  });
});

describe('estimateReadingMinutes', () => {
  it.each([
    [1, 1],
    [450, 3],
    [10_000, 67],
  ])('gives %i words %i minutes', (wordCount, expectedMinutes) => {
    expect(estimateReadingMinutes('word '.repeat(wordCount))).toBe(expectedMinutes);
  });
});
