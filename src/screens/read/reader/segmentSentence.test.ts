import { createAnnotatedArticle, createArticle } from '@test/readingFixtures';

import { createArticleIndex, getSpanText } from './articleIndex';
import { segmentSentence } from './segmentSentence';

function listSegments(article, savedTerms: string[] = []) {
  const savedWords = new Map(savedTerms.map((term) => [term, { status: 'known' as const }]));
  return article.paragraphs[0].sentences
    .flatMap((sentence) => segmentSentence(createArticleIndex(article), sentence, savedWords))
    .map((segment) => ({ ...segment, text: getSpanText(article, segment) }));
}

function listTintedTexts(article, savedTerms: string[]): string[] {
  return listSegments(article, savedTerms)
    .filter(({ status }) => status)
    .map(({ text }) => text);
}

describe('segmentSentence', () => {
  it('covers every character of the sentence', () => {
    const sentence = '“Great news 🎉,” she said (twice).';

    const segments = listSegments(createArticle([[sentence]]));

    expect(segments.map(({ text }) => text).join('')).toBe(sentence);
  });

  it('tints the inflections of saved words', () => {
    expect(listTintedTexts(createAnnotatedArticle(), ['figure', 'corroborate'])).toEqual([
      'figures',
      'corroborated',
    ]);
  });

  it('tints both parts of a split phrase', () => {
    expect(listTintedTexts(createAnnotatedArticle(), ['push back'])).toEqual(['pushed', 'back']);
  });

  it('tints the space inside a phrase', () => {
    const phrases = [{ term: 'rein in', spans: [{ start: 3, end: 10 }] }];

    expect(
      listTintedTexts(createArticle([['We rein in costs.']], { phrases }), ['rein in']),
    ).toEqual(['rein', ' ', 'in']);
  });
});
