import { describe, expect, it } from 'vitest';

import { LEXICON_GROUPS } from './lexicon';
import { replaceWords } from './replace-words';

describe.each(LEXICON_GROUPS)(
  'the $context group of $example.input',
  ({ example, counterExample }) => {
    it('rewrites its example', () => {
      expect(replaceWords(example.input)).toBe(example.output);
    });

    it('leaves its counter-example', () => {
      expect(replaceWords(counterExample)).toBe(counterExample);
    });
  },
);

describe('the lexicon', () => {
  it('covers at least 1,000 distinct words and phrases', () => {
    const terms = new Set(LEXICON_GROUPS.flatMap(({ replacements }) => Object.keys(replacements)));

    expect(terms.size).toBeGreaterThanOrEqual(1000);
  });
});
