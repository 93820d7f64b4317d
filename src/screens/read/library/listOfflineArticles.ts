import type { ArticleSummary, TextSource } from '@/api/reading';

/** Filters and orders offline copies as the server does its list. */
export function listOfflineArticles(
  articles: ArticleSummary[],
  source: TextSource | undefined,
  isFoundationFirst: boolean,
): ArticleSummary[] {
  const getSortKey = ({ cefr, publishedAt, id }: ArticleSummary): string =>
    `${Number(isFoundationFirst && cefr === 'B1')} ${publishedAt} ${id}`;

  return articles
    .filter((article) => (source ? article.source === source : article.source !== 'pasted'))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}
