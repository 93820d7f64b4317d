import { expect, it } from 'vitest';

import { findWordContrast, loadWordContrasts } from './word-contrasts';

const contrasts = loadWordContrasts();

it.each(contrasts)('finds $terms in reverse order and in capitals', (contrast) => {
  const terms = contrast.terms.toReversed().map((term) => term.toUpperCase());

  expect(findWordContrast(contrasts, terms)).toBe(contrast);
});

it('finds nothing for words of two different pairs', () => {
  expect(findWordContrast(contrasts, ['make', 'tell'])).toBeUndefined();
});
