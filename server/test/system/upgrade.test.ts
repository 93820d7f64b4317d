import { readFileSync } from 'node:fs';

import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { createLogger } from '../../src/logger';
import { connectClient } from '../conversation-client';
import { dumpDatabase } from '../dump-database';
import { generateTestDatabaseUrl, startTestServer } from '../test-server';
import { TEST_PASSWORD } from '../test-user';

const FIXTURE = {
  sql: readFileSync(new URL('fixtures/release-0.1.0.sql', import.meta.url), 'utf8'),
  createdAt: '2027-01-11T06:01:00Z',
  email: '37ab9631-678e-4e7b-afe5-fd294675b5f2@example.com',
  draftId: '74f5a8f9-b4cd-4a4d-88bc-51d996738738',
  pastedTextId: '87c85a00-b47b-575c-b9da-f833cd0c1a51',
  endedConversationId: '638c5b39-8111-41c1-8472-4309bcfa96e4',
  interruptedConversationId: '07f60b49-93c8-4094-9cf6-14f39f571678',
  roundId: '3461d96d-751b-4b0e-81a5-ef550b47b448',
  unansweredItemId: '87f6593e-54c1-49b4-a3a4-b57ddc281c2c',
};

const databaseUrl = generateTestDatabaseUrl();
await createDatabaseIfMissing(databaseUrl);
const database = await connectDatabase(databaseUrl, createLogger('silent'));
await database.$client.query(FIXTURE.sql);
const releasedRows = await dumpDatabase(database);
await migrateDatabase(database);
const migratedRows = await dumpDatabase(database);
await database.$client.end();

const server = await startTestServer({
  environment: { DATABASE_URL: databaseUrl },
  shouldLoadContent: true,
});
server.clock.setNow(FIXTURE.createdAt);
const { body: tokens } = await server.api
  .post('/auth/login')
  .send({ email: FIXTURE.email, password: TEST_PASSWORD })
  .expect(200);
const api = supertest.agent(server.url).auth(tokens.accessToken, { type: 'bearer' });

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

describe('a database of release 0.1.0', () => {
  it.each(Object.entries(releasedRows))('keeps the values in %s', (tableName, rows) => {
    // A row is dumped as `(a,b)`, and a migration may append columns.
    const expectedRows = rows.map((row) => expect.stringContaining(row.slice(0, -1)));

    expect(migratedRows[tableName]).toEqual(expectedRows);
  });

  it.each([
    ['/sync/pull', 'Northwind'],
    ['/me/export', 'Northwind'],
    ['/coach/messages', 'Northwind'],
    ['/coach/dashboard', 'suggestion'],
    ['/progress', 'verbPreposition'],
    [`/ai/feedback/${FIXTURE.draftId}`, 'Northwind'],
    [`/articles/${FIXTURE.pastedTextId}`, 'Northwind'],
    [`/conversations/${FIXTURE.endedConversationId}`, 'Northwind'],
  ])('serves %s', async (path, expectedText) => {
    expect(await api.get(path)).toMatchObject({
      status: 200,
      text: expect.stringContaining(expectedText),
    });
  });

  it('grades an item of an unfinished round', async () => {
    const response = await api
      .post(`/games/${FIXTURE.roundId}/answers`)
      .send({ itemId: FIXTURE.unansweredItemId, answer: 'This is off topic.' });

    expect(response).toMatchObject({ status: 200, body: { isCorrect: false } });
  });

  it('continues an interrupted conversation', async () => {
    const client = await connectClient(server.url, tokens.accessToken);
    await client.request('conversation:resume', {
      conversationId: FIXTURE.interruptedConversationId,
    });

    const { reply } = await client.typeTurn('I want a role with more responsibility.');
    client.socket.disconnect();

    expect(reply.text).toContain('?');
  });
});
