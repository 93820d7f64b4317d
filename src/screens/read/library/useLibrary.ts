import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { CURSOR_PAGING } from '@/api/cursorPaging';
import { ConnectionError } from '@/api/errors';
import {
  ARTICLE_LIST_QUERY_KEY,
  type ArticleSummary,
  fetchArticlePage,
  type TextSource,
} from '@/api/reading';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSettings } from '@/hooks/useSettings';
import { useUserScope } from '@/hooks/useUserScope';

import { listOfflineArticles } from './listOfflineArticles';

const OFFLINE_ERROR = new ConnectionError('the device is offline');

export interface Library {
  /** The server's list. Until it arrives, and whenever it cannot, the offline copies. */
  articles: ArticleSummary[];
  firstPageIds: string[] | undefined;
  isLoading: boolean;
  error: Error | null;
  isRefreshing: boolean;
  refreshList(): void;
  isLoadingNextPage: boolean;
  nextPageError: Error | null;
  loadNextPage(): void;
  retryNextPage(): void;
}

export function useLibrary(source: TextSource | undefined): Library {
  const { api, articleCache } = useUserScope();
  const isOnline = useIsOnline();
  const isFoundationFirst = useSettings()?.level === 'B1';
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    queryKey: [...ARTICLE_LIST_QUERY_KEY, source, isFoundationFirst],
    queryFn: ({ pageParam }) => fetchArticlePage(api, { source, cursor: pageParam }),
    ...CURSOR_PAGING,
  });

  const cachedArticles = useStore(articleCache.index).entries.map(({ summary }) => summary);
  const firstPageIds = query.data?.pages[0]?.articles.map(({ id }) => id);
  const listError = query.isFetchNextPageError ? null : query.error;
  const error = isOnline ? listError : OFFLINE_ERROR;
  const pages = error instanceof ConnectionError ? undefined : query.data?.pages;

  return {
    articles:
      pages?.flatMap((page) => page.articles) ??
      listOfflineArticles(cachedArticles, source, isFoundationFirst),
    firstPageIds,
    isLoading: query.isPending,
    error,
    isRefreshing,
    refreshList() {
      setIsRefreshing(true);
      void query.refetch().then(() => setIsRefreshing(false));
    },
    isLoadingNextPage: query.isFetchingNextPage,
    nextPageError: pages && query.isFetchNextPageError && !query.isFetching ? query.error : null,
    loadNextPage() {
      if (pages && query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
        void query.fetchNextPage();
      }
    },
    retryNextPage: () => void query.fetchNextPage(),
  };
}
