import type { Level } from '@offcuff/domain';
import { and, eq, isNull, notExists } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { recordUuidSchema } from '../sync/field-schemas';
import { defineRecordHandler } from '../sync/record-handler';
import { selectSummaryRows, type SummaryRow } from './summaries';
import { articles, finishedArticles } from './tables';

const MAX_FINISHED_ARTICLE_COUNT = 50_000;

/** The id is the article's id, and is all of the record's data. */
export const finishedArticleHandler = defineRecordHandler({
  type: 'finishedArticle',
  idSchema: recordUuidSchema,
  dataSchema: z.object({}),
  maxPullCount: 2000,
  quota: {
    maxCount: MAX_FINISHED_ARTICLE_COUNT,
    rejectionReason: 'Your reading history is full.',
    countRecords: (database, userId) =>
      database.$count(finishedArticles, eq(finishedArticles.userId, userId)),
  },
  async readRecords(_database, _userId, ids) {
    return new Map(ids.map((id) => [id, {}]));
  },
  async saveRecords({ database, userId }, records) {
    await database
      .insert(finishedArticles)
      .values(records.map(({ id }) => ({ userId, articleId: id })))
      .onConflictDoNothing();
  },
});

/** Returns the newest library articles of `level` that the user has not finished. */
export function listUnfinishedArticles(
  database: Database,
  { userId, level, count }: { userId: string; level: Level; count: number },
): Promise<SummaryRow[]> {
  const finishedRows = database
    .select()
    .from(finishedArticles)
    .where(and(eq(finishedArticles.userId, userId), eq(finishedArticles.articleId, articles.id)));
  const condition = and(isNull(articles.userId), eq(articles.cefr, level), notExists(finishedRows));
  return selectSummaryRows(database, condition, count);
}
