import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { createPage } from '../../db/paging';
import type { ConversationOverview, Summary } from './schemas';
import { conversations } from './tables';
import { createOverview } from './views';

const PAGE_SIZE = 20;

const hasUserTurn = gt(conversations.turnCount, 1);

interface ConversationPage {
  conversations: ConversationOverview[];
  nextCursor: string | null;
}

interface RecentConversation extends Summary {
  id: string;
  endedAt: Date;
}

/** Lists conversations with a user turn, newest first. `cursor` is the last id of the previous page. */
export async function listConversations(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<ConversationPage> {
  const { id, personaId, scenario, status, turnCount, summary, startedAt, updatedAt, endedAt } =
    conversations;
  const isOwn = eq(conversations.userId, userId);
  const cursorRow =
    cursor &&
    context.database
      .select({ startedAt, id })
      .from(conversations)
      .where(and(isOwn, eq(id, cursor)));
  const rows = await context.database
    .select({ id, personaId, scenario, status, turnCount, summary, startedAt, updatedAt, endedAt })
    .from(conversations)
    .where(
      and(isOwn, hasUserTurn, cursorRow ? sql`(${startedAt}, ${id}) < ${cursorRow}` : undefined),
    )
    .orderBy(desc(startedAt), desc(id))
    .limit(PAGE_SIZE + 1);

  const page = createPage(rows, PAGE_SIZE, (row) => row.id);
  return {
    conversations: page.rows.map((row) => createOverview(context, row)),
    nextCursor: page.nextCursor,
  };
}

/** Returns the last `count` ended conversations that have a user turn, newest first. */
export async function listRecentConversations(
  database: Database,
  userId: string,
  count: number,
): Promise<RecentConversation[]> {
  const { id, summary, endedAt } = conversations;
  const rows = await database
    .select({ id, summary, endedAt })
    .from(conversations)
    .where(and(eq(conversations.userId, userId), isNotNull(endedAt), hasUserTurn))
    .orderBy(desc(endedAt))
    .limit(count);
  return rows.flatMap((row) =>
    row.summary && row.endedAt ? [{ ...row.summary, id: row.id, endedAt: row.endedAt }] : [],
  );
}

/** Returns the pace of the spoken ones among the last `count` conversations, oldest first. */
export async function listPaceHistory(
  database: Database,
  userId: string,
  count: number,
): Promise<{ endedAt: Date; averageWpm: number }[]> {
  const recentConversations = await listRecentConversations(database, userId, count);
  return recentConversations
    .flatMap(({ endedAt, averageWpm }) => (averageWpm === null ? [] : [{ endedAt, averageWpm }]))
    .reverse();
}
