import { ARTICLE_SOURCES, countWords, LEVELS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { createArticleInput } from '../../../test/sample-articles';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { analyzeText } from './analyze-text';
import { createArticleId, saveLibraryArticle } from './library-writer';
import { loadSeedArticles, readSeedArticles } from './seed-articles';

const server = await setUpTestServer({ shouldLoadContent: true });
const learner = await server.createLearner();
const seedArticles = readSeedArticles();

describe('content/articles', () => {
  it.each(ARTICLE_SOURCES)('has two %s articles at every level', (source) => {
    const counts = LEVELS.map(
      (level) =>
        seedArticles.filter((seed) => seed.source === source && seed.cefr === level).length,
    );

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(2);
  });

  it.each(seedArticles)('$slug has 350 to 700 words at its stated level', (article) => {
    const { body, cefr } = analyzeText(article.paragraphs);

    expect(countWords(body)).toBeGreaterThanOrEqual(350);
    expect(countWords(body)).toBeLessThanOrEqual(700);
    expect(cefr).toBe(article.cefr);
  });
});

describe('loadSeedArticles', () => {
  it('labels every article as an explainer by Offcuff', async () => {
    const { body } = await learner.api.get('/articles');

    expect(body.articles).toEqual(
      seedArticles.map(() => expect.objectContaining({ isExplainer: true, publisher: 'Offcuff' })),
    );
  });

  it('changes nothing when it is repeated', async () => {
    const { body: expectedPage } = await learner.api.get('/articles');

    await loadSeedArticles(server.context.database);

    expect((await learner.api.get('/articles')).body).toEqual(expectedPage);
  });

  it('removes an explainer whose file is gone', async () => {
    const id = createArticleId('explainer', 'withdrawn');
    const { database } = server.context;
    await saveLibraryArticle(database, createArticleInput(), { id, isExplainer: true });

    await loadSeedArticles(database);

    expect((await learner.api.get(`/articles/${id}`)).status).toBe(404);
  });
});
