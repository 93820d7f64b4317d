import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/set-up-test-server';
import { coachMessages } from '../features/coach/tables';
import { deleteOldestRows } from './delete-oldest-rows';

const server = await setUpTestServer();
const { database } = server.context;

async function createChat(texts: string[]): Promise<string> {
  const learner = await server.createLearner();
  for (const text of texts) {
    await learner.api.post('/coach').send({ text }).expect(200);
  }
  return learner.id;
}

function keepLastExchange(userId: string): Promise<void> {
  const retention = { userId, orderColumn: coachMessages.id, keptCount: 2 };
  return deleteOldestRows(database, coachMessages, retention);
}

function listMessages(userId: string) {
  return database
    .select()
    .from(coachMessages)
    .where(eq(coachMessages.userId, userId))
    .orderBy(coachMessages.id);
}

it('keeps the newest rows', async () => {
  const userId = await createChat(['Hello', 'Thanks']);

  await keepLastExchange(userId);

  expect(await listMessages(userId)).toMatchObject([{ text: 'Thanks' }, { role: 'coach' }]);
});

it('keeps the rows of other users', async () => {
  const otherUserId = await createChat(['Hello', 'Thanks']);

  await keepLastExchange(await createChat(['Hello']));

  expect(await listMessages(otherUserId)).toHaveLength(4);
});
