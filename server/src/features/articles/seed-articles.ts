import { ARTICLE_SOURCES, LEVELS, READING_LIMITS } from '@offcuff/domain';
import { and, eq, isNotNull, notInArray } from 'drizzle-orm';
import { z } from 'zod';

import { readContentDirectory } from '../../content-files';
import type { Database } from '../../db/database';
import { createArticleId, saveLibraryArticle } from './library-writer';
import { articles } from './tables';

const SEED_CREDIT = { author: null, publisher: 'Offcuff', url: null, license: null };

const seedArticleSchema = z.strictObject({
  /** Determines the article's id, so it must not change. */
  slug: z.string().regex(/^[a-z-]+$/),
  title: z.string().min(1).max(READING_LIMITS.maxTitleLength),
  source: z.enum(ARTICLE_SOURCES),
  cefr: z.enum(LEVELS),
  /** Orders the library. The app shows no date for an explainer. */
  publishedAt: z.iso.date(),
  paragraphs: z.array(z.string().regex(/^.+$/)).min(1),
});

export function readSeedArticles(): z.infer<typeof seedArticleSchema>[] {
  return readContentDirectory('articles', seedArticleSchema);
}

/** Makes the library's explainers equal to `content/articles/`. Safe to repeat. */
export async function loadSeedArticles(database: Database): Promise<void> {
  const seedIds: string[] = [];
  for (const { slug, cefr, ...article } of readSeedArticles()) {
    const id = createArticleId('explainer', slug);
    const options = { id, cefr, isExplainer: true };
    await saveLibraryArticle(database, { ...article, ...SEED_CREDIT }, options);
    seedIds.push(id);
  }
  await database
    .delete(articles)
    .where(and(eq(articles.isExplainer, true), notInArray(articles.id, seedIds)));
}

/** Discards every article's phrases and glossary, which are rebuilt from the current lexicon. */
export async function clearArticleAnnotations(database: Database): Promise<void> {
  await database.update(articles).set({ annotations: null }).where(isNotNull(articles.annotations));
}
