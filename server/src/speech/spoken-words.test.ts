import { describe, expect, it } from 'vitest';

import { findSpokenWords, guessPronunciation } from './spoken-words';

describe('findSpokenWords', () => {
  it.each([
    ['Don’t wait, café!', "don't wait cafe"],
    ['up 3.5% to 1,200', 'up three point five percent to one thousand two hundred'],
    ['the 21st, in 2024', 'the twenty first in twenty twenty four'],
    ['gRPC in Q3', 'g r p c in q three'],
    ['1234567890123', 'one two three four five six seven eight nine zero one two three'],
  ])('reads "%s" as "%s"', (text, expectedWords) => {
    const words = findSpokenWords(text).map((word) => word.text);

    expect(words.join(' ')).toBe(expectedWords);
  });

  it('gives the parts of a compound the index of the written word', () => {
    const words = findSpokenWords('a well-known fix');

    expect(words.map(({ wordIndex }) => wordIndex)).toEqual([0, 1, 1, 2]);
  });
});

describe('guessPronunciation', () => {
  it('sounds out a word that no dictionary holds', () => {
    expect(guessPronunciation('shimmeek')).toBe('SH IH M IY K');
  });
});
