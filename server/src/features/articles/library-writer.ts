import { isDeepStrictEqual } from 'node:util';

import type { ArticleSource, Level, LocalDate } from '@offcuff/domain';
import { eq } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';

import type { Database } from '../../db/database';
import { analyzeText } from './analyze-text';
import { articles } from './tables';

const ARTICLE_ID_NAMESPACE = '7c1d7c0e-5b0b-4c53-9a35-0f6f3d1f6a41';

export interface LibraryArticleInput {
  source: ArticleSource;
  title: string;
  /** One line each. */
  paragraphs: string[];
  author: string | null;
  publisher: string;
  url: string | null;
  license: string | null;
  /** Null keeps the stored date, or dates a new article by its import. */
  publishedAt: LocalDate | null;
}

interface SaveOptions {
  id: string;
  /** Replaces the estimated level. */
  cefr?: Level;
  isExplainer?: boolean;
}

export type SaveOutcome = 'imported' | 'updated' | 'unchanged';

/** Derives an id from `identityParts`, so that saving the same article again finds its row. */
export function createArticleId(...identityParts: string[]): string {
  return createNameBasedUuid(Buffer.from(identityParts.join('\n')), ARTICLE_ID_NAMESPACE);
}

/** Saves an article that is identified by its URL or, without one, by its content. */
export function saveImportedArticle(
  database: Database,
  article: LibraryArticleInput,
): Promise<SaveOutcome> {
  const id = article.url
    ? createArticleId(article.url)
    : createArticleId(article.publisher, article.title, ...article.paragraphs);
  return saveLibraryArticle(database, article, { id });
}

export async function saveLibraryArticle(
  database: Database,
  { paragraphs, publishedAt, ...metadata }: LibraryArticleInput,
  options: SaveOptions,
): Promise<SaveOutcome> {
  const [storedRow] = await database.select().from(articles).where(eq(articles.id, options.id));
  const row = {
    ...metadata,
    ...analyzeText(paragraphs),
    ...options,
    publishedAt: new Date(publishedAt ?? storedRow?.publishedAt ?? Date.now()),
  };
  if (storedRow && isDeepStrictEqual({ ...storedRow, ...row }, storedRow)) {
    return 'unchanged';
  }

  await database
    .insert(articles)
    .values(row)
    .onConflictDoUpdate({ target: articles.id, set: { ...row, annotations: null } });
  return storedRow ? 'updated' : 'imported';
}
