import { ARTICLE_LIST_QUERY_KEY } from '@/api/reading';
import type { UserScope } from '@/stores/userScope';

/** Removes from the device an article that the server no longer has. */
export async function evictArticle(
  { articleCache, reading, queryClient }: UserScope,
  articleId: string,
): Promise<void> {
  await articleCache.removeArticle(articleId);
  reading.removePosition(articleId);
  void queryClient.resetQueries({ queryKey: ARTICLE_LIST_QUERY_KEY });
}
