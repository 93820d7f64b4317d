import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';

import { tokenizeText } from './tokenize';

describe('tokenizeText', () => {
  it.each(["I'm late", 'I’m late'])('splits the contraction in %j', (text) => {
    expect(tokenizeText(text).map(({ normal }) => normal)).toEqual(['i', 'am', 'late']);
  });

  it('splits a possessive from its noun', () => {
    const tokens = tokenizeText('the company’s plan');

    expect(tokens.map(({ text }) => text)).toEqual(['the', 'company', '’s', 'plan']);
  });

  it('counts offsets in UTF-16 code units', () => {
    expect(tokenizeText('🎉🎉\u00a0we').at(-1)).toMatchObject({ text: 'we', start: 5, end: 7 });
  });

  it('returns the same tokens after reading other unknown words', () => {
    const firstTokens = tokenizeText('We blorfed the zinks.');
    tokenizeText('A zink can blorf. Zinks blorfed.');

    expect(tokenizeText('We blorfed the zinks.')).toEqual(firstTokens);
  });

  it('returns ordered, non-empty spans for any text', () => {
    fastCheck.assert(
      fastCheck.property(fastCheck.string({ unit: 'binary' }), (text) => {
        let previousEnd = 0;
        for (const { start, end } of tokenizeText(text)) {
          expect(start).toBeGreaterThanOrEqual(previousEnd);
          expect(end).toBeGreaterThan(start);
          previousEnd = end;
        }
      }),
    );
  });
});
