import { describe, expect, it } from 'vitest';

import { matchLetterCase } from './letter-case';

describe('matchLetterCase', () => {
  it.each([
    ['utilise', 'use'],
    ['Utilise', 'Use'],
    ['UTILISE', 'USE'],
    ['A', 'Use'],
  ])('follows the case of %j', (original, expected) => {
    expect(matchLetterCase('use', original)).toBe(expected);
  });
});
