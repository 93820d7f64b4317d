import { getTermKey } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { loadPhraseLexicon } from './phrase-lexicon';

const lexicon = loadPhraseLexicon();
const spellings = lexicon.phrases.flatMap(({ term, variants }) => [term, ...variants]);

describe('content/phrases', () => {
  it('has no duplicate term or variant', () => {
    const keys = spellings.map(getTermKey);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it.each(
    lexicon.phrases.flatMap((phrase) =>
      [phrase, ...phrase.otherSenses].map(({ example }) => [phrase.term, example]),
    ),
  )('matches “%s” in its example “%s”', (term, example) => {
    expect(lexicon.findTermUsages(example, [term])).not.toEqual([]);
  });

  it.each(
    lexicon.phrases.flatMap(({ term, literalUse }) =>
      literalUse ? [[term, literalUse.example]] : [],
    ),
  )('does not match “%s” in its literal use “%s”', (term, example) => {
    expect(lexicon.findTermUsages(example, [term])).toEqual([]);
  });
});
