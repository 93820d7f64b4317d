import { describe, expect, it } from 'vitest';

import { getTermKey, trimTerm } from './termKey';

describe('getTermKey', () => {
  it.each([
    ['I’m in', "i'm in"],
    ['I´m in', "i'm in"],
    ['IDEA', 'idea'],
    ['caf\u00E9', 'cafe\u0301'],
    ['follow\u00A0up', ' follow  up '],
    ['trade‑off', 'trade-off'],
    ['“Deadline.”', 'deadline'],
  ])('is equal for %j and %j', (firstTerm, secondTerm) => {
    expect(getTermKey(firstTerm)).toBe(getTermKey(secondTerm));
  });

  it.each([
    ['resume', 'résumé'],
    ['C', 'C++'],
    ['net', '.NET'],
  ])('differs for %j and %j', (firstTerm, secondTerm) => {
    expect(getTermKey(firstTerm)).not.toBe(getTermKey(secondTerm));
  });
});

describe('trimTerm', () => {
  it('keeps the capitals that the learner typed', () => {
    expect(trimTerm(' Catch-22, ')).toBe('Catch-22');
  });
});
