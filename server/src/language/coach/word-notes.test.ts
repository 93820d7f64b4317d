import { expect, it } from 'vitest';

import { findAlternatives, findWordContrast, loadWordNotes } from './word-notes';

const notes = loadWordNotes();

it.each(notes.contrasts)('finds $terms in reverse order and in capitals', (contrast) => {
  const terms = contrast.terms.toReversed().map((term) => term.toUpperCase());

  expect(findWordContrast(notes, terms)).toBe(contrast.explanation);
});

it('finds nothing for words of two different pairs', () => {
  expect(findWordContrast(notes, ['make', 'tell'])).toBeUndefined();
});

it.each(notes.alternatives)(
  'finds the alternatives to each of $terms',
  ({ terms, explanation }) => {
    expect(new Set(terms.map((term) => findAlternatives(notes, term)))).toEqual(
      new Set([explanation]),
    );
  },
);
