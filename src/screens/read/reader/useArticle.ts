import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { type Article, fetchArticle } from '@/api/reading';
import { useUserScope } from '@/hooks/useUserScope';
import type { CachedArticle } from '@/stores/articleCache';
import type { UserScope } from '@/stores/userScope';

import { evictArticle } from './evictArticle';

/**
 * Opens the offline copy at once if there is one, and refreshes it for the next visit, so that the
 * text never changes while it is being read.
 */
export function useArticle(articleId: string): UseQueryResult<CachedArticle> {
  const userScope = useUserScope();
  return useQuery({
    queryKey: ['article', articleId],
    queryFn: () => loadArticle(userScope, articleId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

async function loadArticle(userScope: UserScope, articleId: string): Promise<CachedArticle> {
  const cachedArticle = await userScope.articleCache.readArticle(articleId);
  if (!cachedArticle) {
    return { article: await downloadArticle(userScope, articleId), simplifications: [] };
  }
  downloadArticle(userScope, articleId).catch(() => undefined);
  return cachedArticle;
}

async function downloadArticle(userScope: UserScope, articleId: string): Promise<Article> {
  try {
    const article = await fetchArticle(userScope.api, articleId);
    await userScope.articleCache.saveArticle(article);
    return article;
  } catch (error) {
    if (hasErrorCode(error, 'articleNotFound')) {
      await evictArticle(userScope, articleId);
    }
    throw error;
  }
}
