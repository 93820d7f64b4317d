import { describe, expect, it } from 'vitest';

import { loadPhraseLexicon } from '../phrases/phrase-lexicon';
import { Dictionary } from './dictionary';
import { createTextAnnotations } from './glossary';

const dictionary = new Dictionary(loadPhraseLexicon());

function listGlossaryTerms(text: string): [key: string, term: string][] {
  return createTextAnnotations(dictionary, text).glossary.map(({ key, term }) => [key, term]);
}

describe('createTextAnnotations', () => {
  it('lists a harder word under its written form, with its base form', () => {
    expect(listGlossaryTerms('We mitigated the problem.')).toEqual([['mitigated', 'mitigate']]);
  });

  it('lists a phrase under its base form', () => {
    expect(listGlossaryTerms('We called it off.')).toEqual([['call off', 'call off']]);
  });

  it('lists a repeated word once', () => {
    expect(listGlossaryTerms('Mitigate it. We must mitigate it.')).toHaveLength(1);
  });

  it('leaves out names and numbers', () => {
    expect(listGlossaryTerms('We met Lander in 1987.')).toEqual([]);
  });

  it('gives phrase spans as offsets into the whole text', () => {
    const { phrases } = createTextAnnotations(dictionary, 'Hello.\n\nWrap it up.');

    expect(phrases[0]?.spans).toEqual([
      { start: 8, end: 12 },
      { start: 16, end: 18 },
    ]);
  });
});
