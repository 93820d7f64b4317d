import { and, desc, eq, lt } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { deleteOldestRows } from '../../db/delete-oldest-rows';
import { createPage } from '../../db/paging';
import { requireFirstRow } from '../../db/rows';
import type { Reply } from '../../language/coach/replies/reply';
import { replaceInvalidCharacters } from '../../language/text/invalid-characters';
import type { UserTransaction } from '../accounts/user-transaction';
import type { CoachMessage, CoachMessagePage } from './schemas';
import { coachMessages } from './tables';

const PAGE_SIZE = 30;
const MAX_MESSAGE_COUNT = 10_000;

/** Lists the chat, newest first. `cursor` is the last id of the previous page. */
export async function listCoachMessages(
  database: Database,
  userId: string,
  cursor?: string,
): Promise<CoachMessagePage> {
  const isOlder = cursor ? lt(coachMessages.id, Number(cursor)) : undefined;
  const rows = await database
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.userId, userId), isOlder))
    .orderBy(desc(coachMessages.id))
    .limit(PAGE_SIZE + 1);
  const page = createPage(rows, PAGE_SIZE, ({ id }) => String(id));
  return { messages: page.rows.map(createMessageView), nextCursor: page.nextCursor };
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
  { database, userId, now }: UserTransaction,
  { requestId, text }: { requestId: string; text: string },
  reply: Reply,
): Promise<CoachMessage> {
  const sharedFields = { userId, requestId, createdAt: now };
  await database.insert(coachMessages).values({ ...sharedFields, role: 'user', text });
  const rows = await database
    .insert(coachMessages)
    .values({
      ...sharedFields,
      ...reply,
      role: 'coach',
      text: replaceInvalidCharacters(reply.text),
    })
    .returning();
  await deleteOldestRows(database, coachMessages, {
    userId,
    orderColumn: coachMessages.id,
    keptCount: MAX_MESSAGE_COUNT,
  });
  return createMessageView(requireFirstRow(rows));
}

function createMessageView(row: typeof coachMessages.$inferSelect): CoachMessage {
  const { id, role, text, suggestion, createdAt } = row;
  return { id: String(id), role, text, suggestion, createdAt: createdAt.toISOString() };
}
