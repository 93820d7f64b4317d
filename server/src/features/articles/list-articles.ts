import { and, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { createPage } from '../../db/paging';
import { findProfile } from '../profiles/service';
import { type Cursor, encodeCursor, type LevelGroup } from './cursor';
import type { ArticleSummary, TextSource } from './schemas';
import { createSummary, selectSummaryRows, type SummaryRow } from './summaries';
import { articles } from './tables';

const PAGE_SIZE = 20;

const LEVEL_CONDITIONS: Record<LevelGroup, SQL | undefined> = {
  all: undefined,
  foundation: eq(articles.cefr, 'B1'),
  aboveFoundation: ne(articles.cefr, 'B1'),
};

interface ListQuery {
  source?: TextSource;
  cursor?: Cursor;
}

interface ArticlePage {
  articles: ArticleSummary[];
  nextCursor: string | null;
}

/** Returns a page of the library, or of the user's own texts if `source` is `pasted`. */
export async function listArticles(
  database: Database,
  userId: string,
  query: ListQuery,
): Promise<ArticlePage> {
  const rows: (SummaryRow & Cursor)[] = [];
  for (const levelGroup of await listLevelGroups(database, userId, query)) {
    if (rows.length > PAGE_SIZE) {
      break;
    }
    const condition = buildCondition(userId, levelGroup, query);
    const groupRows = await selectSummaryRows(database, condition, PAGE_SIZE + 1 - rows.length);
    rows.push(...groupRows.map((row) => ({ ...row, levelGroup })));
  }
  const page = createPage(rows, PAGE_SIZE, encodeCursor);
  return { articles: page.rows.map(createSummary), nextCursor: page.nextCursor };
}

/** Returns the groups still to be listed. A cursor keeps its order if the user's level changes. */
async function listLevelGroups(
  database: Database,
  userId: string,
  { source, cursor }: ListQuery,
): Promise<LevelGroup[]> {
  if (cursor && cursor.levelGroup !== 'foundation') {
    return [cursor.levelGroup];
  }
  if (source === 'pasted') {
    return ['all'];
  }
  const isFoundationFirst = cursor || (await findProfile(database, userId))?.level === 'B1';
  return isFoundationFirst ? ['foundation', 'aboveFoundation'] : ['all'];
}

function buildCondition(
  userId: string,
  levelGroup: LevelGroup,
  { source, cursor }: ListQuery,
): SQL | undefined {
  return and(
    source === 'pasted' ? eq(articles.userId, userId) : isNull(articles.userId),
    source && eq(articles.source, source),
    LEVEL_CONDITIONS[levelGroup],
    cursor?.levelGroup === levelGroup
      ? sql`(${articles.publishedAt}, ${articles.id}) < (${cursor.publishedAt}, ${cursor.id})`
      : undefined,
  );
}
