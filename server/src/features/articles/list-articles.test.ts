import { randomUUID } from 'node:crypto';

import { addDaysToDate, LEVELS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { createArticleInput } from '../../../test/sample-articles';
import { setUpTestServer } from '../../../test/set-up-test-server';
import type { TestUser } from '../../../test/test-user';
import { saveLibraryArticle } from './library-writer';
import type { ArticleSummary } from './schemas';

const ARTICLE_COUNT = 75;

const server = await setUpTestServer();
for (let index = 0; index < ARTICLE_COUNT; index += 1) {
  const article = createArticleInput({
    source: index % 5 === 0 ? 'business' : 'news',
    publishedAt: addDaysToDate('2026-01-01', index % 7),
  });
  const options = { id: randomUUID(), cefr: LEVELS[index % LEVELS.length] };
  await saveLibraryArticle(server.context.database, article, options);
}

async function listAllPages(learner: TestUser, query = {}): Promise<ArticleSummary[]> {
  const { body } = await learner.api.get('/articles').query(query).expect(200);
  if (body.nextCursor === null) {
    return body.articles;
  }
  return [
    ...body.articles,
    ...(await listAllPages(learner, { ...query, cursor: body.nextCursor })),
  ];
}

describe('GET /articles', () => {
  it('returns 20 articles a page', async () => {
    const learner = await server.createLearner();

    expect((await learner.api.get('/articles')).body.articles).toHaveLength(20);
  });

  it.each(LEVELS)('pages through every article once for a %s learner', async (level) => {
    const articles = await listAllPages(await server.createLearner({ level }));

    expect(articles).toHaveLength(ARTICLE_COUNT);
    expect(new Set(articles.map(({ id }) => id)).size).toBe(ARTICLE_COUNT);
  });

  it('lists the newest first', async () => {
    const articles = await listAllPages(await server.createLearner({ level: 'C1' }));

    const dates = articles.map(({ publishedAt }) => publishedAt);
    expect(dates).toEqual(dates.toSorted().reverse());
  });

  it('lists every foundation article first for a B1 learner', async () => {
    const articles = await listAllPages(await server.createLearner({ level: 'B1' }));

    expect(articles.findLastIndex(({ cefr }) => cefr === 'B1')).toBe(ARTICLE_COUNT / 3 - 1);
  });

  it('filters by source', async () => {
    const articles = await listAllPages(await server.createLearner(), { source: 'business' });

    expect(articles.map(({ source }) => source)).toEqual(Array(15).fill('business'));
  });

  it('starts from the top for an empty cursor', async () => {
    const articles = await listAllPages(await server.createLearner(), { cursor: '' });

    expect(articles).toHaveLength(ARTICLE_COUNT);
  });

  it('refuses a cursor that it did not issue', async () => {
    const learner = await server.createLearner();

    expect((await learner.api.get('/articles').query({ cursor: 'page-2' })).status).toBe(400);
  });
});
