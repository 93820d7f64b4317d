import { useEffect } from 'react';

import type { ApiClient } from '@/api/client';
import { fetchArticle } from '@/api/reading';
import type { ArticleCache } from '@/stores/articleCache';

import { useIsOnline } from './useIsOnline';
import { useUserScope } from './useUserScope';

const DOWNLOADED_ARTICLE_COUNT = 10;

/** Saves offline copies of the first of `articleIds`, one at a time, in the background. */
export function useOfflineDownloads(articleIds: string[] | undefined): void {
  const { api, articleCache } = useUserScope();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!articleIds || !isOnline) {
      return;
    }
    const abortController = new AbortController();
    // After a failure, the rest are downloaded on the next visit or reconnection.
    downloadArticles(api, articleCache, articleIds, abortController.signal).catch(() => undefined);
    return () => abortController.abort();
  }, [api, articleCache, articleIds, isOnline]);
}

async function downloadArticles(
  api: ApiClient,
  articleCache: ArticleCache,
  articleIds: string[],
  signal: AbortSignal,
): Promise<void> {
  for (const id of articleIds.slice(0, DOWNLOADED_ARTICLE_COUNT)) {
    const isCached = articleCache.index.getState().entries.some(({ summary }) => summary.id === id);
    if (!isCached && !signal.aborted) {
      await articleCache.saveArticle(await fetchArticle(api, id));
    }
  }
}
