import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type Article = Schema<'Article'>;
export type ArticleSummary = Schema<'ArticleSummary'>;
export type ArticleParagraph = Schema<'ArticleParagraph'>;
export type TextSource = ArticleSummary['source'];
export type Simplification = Schema<'Simplification'>;

interface ArticlePage {
  articles: ArticleSummary[];
  nextCursor: string | null;
}

export const ARTICLE_LIST_QUERY_KEY = ['articleList'];

export function fetchArticlePage(
  api: ApiClient,
  query: { source?: TextSource; cursor?: string },
): Promise<ArticlePage> {
  return unwrapResponse(api.GET('/articles', { params: { query } }));
}

export function fetchArticle(api: ApiClient, id: string): Promise<Article> {
  return unwrapResponse(api.GET('/articles/{id}', { params: { path: { id } } }));
}

export function savePastedText(
  api: ApiClient,
  body: { title: string; body: string },
): Promise<ArticleSummary> {
  return unwrapResponse(api.POST('/pasted-texts', { body }));
}

export async function deletePastedText(api: ApiClient, id: string): Promise<void> {
  await api.DELETE('/pasted-texts/{id}', { params: { path: { id } } });
}

export function simplifySentence(
  api: ApiClient,
  body: { sentence: string; articleId: string },
): Promise<Simplification> {
  return unwrapResponse(api.POST('/ai/simplify', { body }));
}
