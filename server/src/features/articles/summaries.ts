import { getLocalDate } from '@offcuff/domain';
import { desc, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { ArticleSummary } from './schemas';
import { articles } from './tables';

export type SummaryRow = Omit<ArticleSummary, 'publishedAt'> & { publishedAt: Date };

/** Returns up to `limit` rows that match `condition`, newest first, without their bodies. */
export function selectSummaryRows(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<SummaryRow[]> {
  const { id, source, title, cefr, minutes, publishedAt, publisher, isExplainer } = articles;
  return database
    .select({ id, source, title, cefr, minutes, publishedAt, publisher, isExplainer })
    .from(articles)
    .where(condition)
    .orderBy(desc(publishedAt), desc(id))
    .limit(limit);
}

export function createSummary(row: SummaryRow): ArticleSummary {
  return { ...row, publishedAt: getLocalDate(row.publishedAt, 'UTC') };
}
