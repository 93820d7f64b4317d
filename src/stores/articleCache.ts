import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Article, ArticleSummary, Simplification } from '@/api/reading';
import type { KeyValueStorage } from '@/platform/services';

import { readStoredJson } from './readStoredJson';

/** Change it with the shape of an article. Stored copies are then fetched again. */
const FORMAT_VERSION = 1;

export const ARTICLE_CACHE_LIMITS = { maxArticleCount: 40, maxTotalLength: 2_000_000 } as const;

export interface SavedSimplification extends Simplification {
  sentence: string;
  isHidden: boolean;
}

export interface CachedArticle {
  article: Article;
  simplifications: SavedSimplification[];
}

interface IndexEntry {
  summary: ArticleSummary;
  storedLength: number;
}

/** Offline copies of articles. A failed write leaves the cache as it was, and never rejects. */
export interface ArticleCache {
  /** The stored articles, most recently saved first. */
  index: StoreApi<{ entries: IndexEntry[] }>;
  readArticle(articleId: string): Promise<CachedArticle | undefined>;
  /** Keeps the article's simplifications, and evicts the oldest copies beyond the limits. */
  saveArticle(article: Article): Promise<void>;
  saveSimplification(article: Article, simplification: SavedSimplification): Promise<void>;
  removeArticle(articleId: string): Promise<void>;
}

function defineStoredValue<Value>(): z.ZodType<Value> {
  return z
    .object({ formatVersion: z.literal(FORMAT_VERSION), value: z.custom<Value>(Boolean) })
    .transform(({ value }) => value);
}

function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

export async function loadArticleCache(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<ArticleCache> {
  const indexKey = `${keyPrefix}articleIndex`;
  const getArticleKey = (articleId: string): string => `${keyPrefix}article:${articleId}`;
  const storedEntries = await readStoredJson(storage, indexKey, defineStoredValue<IndexEntry[]>());
  const index = createStore(() => ({ entries: storedEntries ?? [] }));
  let lastWrite = Promise.resolve();

  /** Each write reads the result of the previous one, so they run in sequence. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write).catch(() => undefined);
    return lastWrite;
  }

  function readArticle(articleId: string): Promise<CachedArticle | undefined> {
    return readStoredJson(storage, getArticleKey(articleId), defineStoredValue<CachedArticle>());
  }

  function listEntriesExcept(articleId: string): IndexEntry[] {
    return index.getState().entries.filter(({ summary }) => summary.id !== articleId);
  }

  async function writeArticle(article: Article, addition?: SavedSimplification): Promise<void> {
    const simplifications = ((await readArticle(article.id))?.simplifications ?? [])
      .filter(({ sentence }) => sentence !== addition?.sentence && article.body.includes(sentence))
      .concat(addition ?? []);
    const storedArticle = serializeValue({ article, simplifications });
    const entry = { summary: createSummary(article), storedLength: storedArticle.length };
    const candidates = [entry, ...listEntriesExcept(article.id)];
    const entries = candidates.slice(0, countEntriesWithinLimits(candidates));

    await storage.multiSet([
      [getArticleKey(article.id), storedArticle],
      [indexKey, serializeValue(entries)],
    ]);
    index.setState({ entries });
    const evictedEntries = candidates.slice(entries.length);
    if (evictedEntries.length > 0) {
      await storage.multiRemove(evictedEntries.map(({ summary }) => getArticleKey(summary.id)));
    }
  }

  async function deleteArticle(articleId: string): Promise<void> {
    await storage.removeItem(getArticleKey(articleId));
    index.setState({ entries: listEntriesExcept(articleId) });
    await storage.setItem(indexKey, serializeValue(index.getState().entries));
  }

  return {
    index,
    readArticle,
    saveArticle: (article) => enqueueWrite(() => writeArticle(article)),
    saveSimplification: (article, addition) => enqueueWrite(() => writeArticle(article, addition)),
    removeArticle: (articleId) => enqueueWrite(() => deleteArticle(articleId)),
  };
}

function createSummary(article: Article): ArticleSummary {
  const { id, source, title, cefr, minutes, publishedAt, publisher, isExplainer } = article;
  return { id, source, title, cefr, minutes, publishedAt, publisher, isExplainer };
}

function countEntriesWithinLimits(entries: IndexEntry[]): number {
  let totalLength = 0;
  return entries.slice(0, ARTICLE_CACHE_LIMITS.maxArticleCount).filter(({ storedLength }) => {
    totalLength += storedLength;
    return totalLength <= ARTICLE_CACHE_LIMITS.maxTotalLength;
  }).length;
}
