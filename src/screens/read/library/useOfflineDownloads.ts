import { useEffect } from 'react';

import type { ApiClient } from '@/api/client';
import { type ArticleSummary, fetchArticle } from '@/api/reading';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserScope } from '@/hooks/useUserScope';
import type { ArticleCache } from '@/stores/articleCache';

const DOWNLOADED_ARTICLE_COUNT = 10;

/** Saves offline copies of the first of `articles`, one at a time, in the background. */
export function useOfflineDownloads(articles: ArticleSummary[] | undefined): void {
  const { api, articleCache } = useUserScope();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!articles || !isOnline) {
      return;
    }
    const abortController = new AbortController();
    // After a failure, the rest are downloaded on the next visit or reconnection.
    downloadArticles(api, articleCache, articles, abortController.signal).catch(() => undefined);
    return () => abortController.abort();
  }, [api, articleCache, articles, isOnline]);
}

async function downloadArticles(
  api: ApiClient,
  articleCache: ArticleCache,
  articles: ArticleSummary[],
  signal: AbortSignal,
): Promise<void> {
  for (const { id } of articles.slice(0, DOWNLOADED_ARTICLE_COUNT)) {
    const isCached = articleCache.index.getState().entries.some(({ summary }) => summary.id === id);
    if (!isCached && !signal.aborted) {
      await articleCache.saveArticle(await fetchArticle(api, id));
    }
  }
}
