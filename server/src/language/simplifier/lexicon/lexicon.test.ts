import { describe, expect, it } from 'vitest';

import { LEXICON_GROUPS } from './lexicon';
import { replaceWords } from './replace-words';

describe.each(LEXICON_GROUPS)('the $context context', ({ examples, counterExamples }) => {
  it.each(Object.entries(examples))('rewrites “%s”', (input, expected) => {
    expect(replaceWords(input)).toBe(expected);
  });

  it.each(counterExamples)('leaves “%s”', (input) => {
    expect(replaceWords(input)).toBe(input);
  });
});

describe('the lexicon', () => {
  it('covers at least 1,000 distinct words and phrases', () => {
    const terms = new Set(LEXICON_GROUPS.flatMap(({ replacements }) => Object.keys(replacements)));

    expect(terms.size).toBeGreaterThanOrEqual(1000);
  });

  it('lists exceptions only for terms that it replaces', () => {
    const unknownTerms = LEXICON_GROUPS.flatMap(({ replacements, exceptions }) =>
      Object.keys(exceptions).filter((term) => !(term in replacements)),
    );

    expect(unknownTerms).toEqual([]);
  });
});
