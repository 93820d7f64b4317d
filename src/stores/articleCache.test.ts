import { createFakeStorage } from '@test/fakeStorage';
import {
  createAnnotatedArticle,
  createArticle,
  HARD_SENTENCE,
  SIMPLIFICATION,
} from '@test/readingFixtures';

import { ARTICLE_CACHE_LIMITS, loadArticleCache } from './articleCache';

const KEY_PREFIX = 'user:ana:';
const SAVED_SIMPLIFICATION = { ...SIMPLIFICATION, sentence: HARD_SENTENCE, isHidden: false };

async function createCache() {
  const storage = createFakeStorage();
  return { storage, cache: await loadArticleCache(storage, KEY_PREFIX) };
}

describe('the article cache', () => {
  it('stores each article under a key of its own with the user’s prefix', async () => {
    const { storage, cache } = await createCache();
    const article = createAnnotatedArticle();

    await cache.saveArticle(article);

    expect([...storage.entries.keys()]).toEqual([
      `${KEY_PREFIX}article:${article.id}`,
      `${KEY_PREFIX}articleIndex`,
    ]);
  });

  it('evicts the oldest article beyond the count limit', async () => {
    const { cache } = await createCache();
    const length = ARTICLE_CACHE_LIMITS.maxArticleCount + 1;
    const articles = Array.from({ length }, () => createAnnotatedArticle());

    await Promise.all(articles.map(cache.saveArticle));

    expect(await cache.readArticle(articles[0].id)).toBeUndefined();
    expect(cache.index.getState().entries).toHaveLength(ARTICLE_CACHE_LIMITS.maxArticleCount);
  });

  it('evicts the oldest article beyond the size limit', async () => {
    const { cache } = await createCache();
    const sentence = 'a'.repeat(ARTICLE_CACHE_LIMITS.maxTotalLength / 2);
    const articles = [createArticle([[sentence]]), createArticle([[sentence]])];

    await Promise.all(articles.map(cache.saveArticle));

    expect(cache.index.getState().entries).toMatchObject([{ summary: { id: articles[1].id } }]);
  });

  it('keeps the simplifications when an article is refreshed', async () => {
    const { cache } = await createCache();
    const article = createAnnotatedArticle();
    await cache.saveSimplification(article, SAVED_SIMPLIFICATION);

    await cache.saveArticle({ ...article, title: 'Corrected' });

    expect((await cache.readArticle(article.id)).simplifications).toEqual([SAVED_SIMPLIFICATION]);
  });

  it('does not list an article that it could not write', async () => {
    const { storage, cache } = await createCache();
    storage.isFull = true;

    await cache.saveArticle(createAnnotatedArticle());

    expect(cache.index.getState().entries).toEqual([]);
  });

  it('treats a corrupt copy as missing', async () => {
    const { storage, cache } = await createCache();
    storage.entries.set(`${KEY_PREFIX}article:corrupt`, '{"formatVersion":');

    expect(await cache.readArticle('corrupt')).toBeUndefined();
  });
});
