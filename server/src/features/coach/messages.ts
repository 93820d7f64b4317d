import { and, desc, eq, lt } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { deleteOldestRows } from '../../db/delete-oldest-rows';
import { createPage } from '../../db/paging';
import { requireFirstRow } from '../../db/rows';
import { listFollowUps } from '../../language/coach/replies/list-follow-ups';
import { replaceInvalidCharacters } from '../../language/text/invalid-characters';
import type { UserTransaction } from '../accounts/user-transaction';
import type { CoachMessage, CoachMessagePage } from './schemas';
import { coachMessages } from './tables';

const PAGE_SIZE = 30;
const MAX_MESSAGE_COUNT = 10_000;

type MessageRow = typeof coachMessages.$inferSelect;

export type StoredReply = Pick<MessageRow, 'text' | 'suggestion' | 'context'>;

/** Lists the chat, newest first. `cursor` is the last id of the previous page. */
export async function listCoachMessages(
  database: Database,
  userId: string,
  cursor?: string,
): Promise<CoachMessagePage> {
  const rows = await listRecentMessages(database, userId, PAGE_SIZE + 1, cursor);
  const page = createPage(rows, PAGE_SIZE, ({ id }) => String(id));
  return { messages: page.rows.map(createMessageView), nextCursor: page.nextCursor };
}

export function listRecentMessages(
  database: Database,
  userId: string,
  count: number,
  beforeId?: string,
): Promise<MessageRow[]> {
  const isOlder = beforeId ? lt(coachMessages.id, Number(beforeId)) : undefined;
  return database
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.userId, userId), isOlder))
    .orderBy(desc(coachMessages.id))
    .limit(count);
}

export async function findReply(
  database: Database,
  userId: string,
  requestId: string,
): Promise<CoachMessage | null> {
  const [row] = await database
    .select()
    .from(coachMessages)
    .where(
      and(
        eq(coachMessages.userId, userId),
        eq(coachMessages.requestId, requestId),
        eq(coachMessages.role, 'coach'),
      ),
    );
  return row ? createMessageView(row) : null;
}

/** Stores a message together with its reply, and returns the reply. */
export async function saveExchange(
  transaction: UserTransaction,
  { requestId, text }: { requestId: string; text: string },
  reply: StoredReply,
): Promise<CoachMessage> {
  const { database, userId, now } = transaction;
  await database
    .insert(coachMessages)
    .values({ userId, requestId, createdAt: now, role: 'user', text });
  return saveReply(transaction, requestId, reply);
}

export async function saveReply(
  { database, userId, now }: UserTransaction,
  requestId: string,
  reply: StoredReply,
): Promise<CoachMessage> {
  const text = replaceInvalidCharacters(reply.text);
  const rows = await database
    .insert(coachMessages)
    .values({ ...reply, userId, requestId, createdAt: now, role: 'coach', text })
    .returning();
  await deleteOldestRows(database, coachMessages, {
    userId,
    orderColumn: coachMessages.id,
    keptCount: MAX_MESSAGE_COUNT,
  });
  return createMessageView(requireFirstRow(rows));
}

function createMessageView(row: MessageRow): CoachMessage {
  const { id, role, text, suggestion, createdAt } = row;
  return {
    id: String(id),
    role,
    text,
    suggestion,
    followUps: listFollowUps(row),
    createdAt: createdAt.toISOString(),
  };
}
