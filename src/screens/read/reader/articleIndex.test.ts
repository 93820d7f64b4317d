import { createAnnotatedArticle, createArticle } from '@test/readingFixtures';

import { getTargetText, listTapTargets } from './articleIndex';

function listTerms(article): string[] {
  return listTapTargets(article, article.paragraphs[0].sentences[0]).map(getTargetText);
}

describe('listTapTargets', () => {
  it('makes a hyphenated word and a contraction one target each', () => {
    expect(listTerms(createArticle([['A well-known fix—don’t wait.']]))).toEqual([
      'A',
      'well-known',
      'fix',
      'don’t',
      'wait',
    ]);
  });

  it('leaves quotation marks out of a term', () => {
    expect(listTerms(createArticle([["'It's fine', she said."]]))).toEqual([
      "It's",
      'fine',
      'she',
      'said',
    ]);
  });

  it('gives each word of a split phrase that phrase, and not the word between them', () => {
    expect(listTerms(createAnnotatedArticle())).toEqual(['We', 'push back', 'it', 'push back']);
  });
});
