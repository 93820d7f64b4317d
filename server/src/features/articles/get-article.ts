import { and, eq, isNull, or } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import type { Annotations, Article } from './schemas';
import { createSummary } from './summaries';
import { articles } from './tables';

/** Returns a library article or one of this user's texts. Anything else is a 404. */
export async function getArticle(
  context: ServerContext,
  userId: string,
  articleId: string,
): Promise<Article> {
  const [row] = await context.database
    .select()
    .from(articles)
    .where(
      and(eq(articles.id, articleId), or(isNull(articles.userId), eq(articles.userId, userId))),
    );
  if (!row) {
    throw new ApiError(404, 'articleNotFound', 'This article is no longer available.');
  }
  const annotations = row.annotations ?? (await annotateArticle(context, row.id, row.body));
  return { ...row, ...createSummary(row), ...annotations };
}

async function annotateArticle(
  { database, workers }: ServerContext,
  articleId: string,
  body: string,
): Promise<Annotations> {
  const annotations = await workers.annotator.runTask('annotateArticle', body);
  // An import may have replaced the body in the meantime.
  await database
    .update(articles)
    .set({ annotations })
    .where(and(eq(articles.id, articleId), eq(articles.body, body)));
  return annotations;
}
