import { describe, expect, it } from 'vitest';

import { connectClient } from '../conversation-client';
import { dumpDatabase, SHARED_TABLES } from '../dump-database';
import { FakeMailer } from '../fake-mailer';
import { FakeSpeaker } from '../fake-speaker';
import { requestCheck } from '../feedback-requests';
import { setUpTestServer } from '../set-up-test-server';
import { useEveryFeature } from '../use-every-feature';

const MARKER = 'Zyxmarker';

const server = await setUpTestServer({
  shouldLoadContent: true,
  providers: { speaker: new FakeSpeaker(), mailer: new FakeMailer() },
});

async function dumpUserTables() {
  const dump = await dumpDatabase(server.context.database);
  return Object.entries(dump).filter(([tableName]) => !SHARED_TABLES.includes(tableName));
}

async function createActiveLearner(marker) {
  const learner = await server.createLearner();
  await useEveryFeature(server, learner, marker);
  return learner;
}

describe('account deletion', () => {
  it('is tested with a user who has a row in every table', async () => {
    const rowsBefore = Object.fromEntries(await dumpUserTables());

    await createActiveLearner('Coverage');

    const unchangedTables = (await dumpUserTables())
      .filter(([tableName, rows]) => rows.length === rowsBefore[tableName].length)
      .map(([tableName]) => tableName);
    expect(unchangedTables).toEqual([]);
  });

  it('leaves no id, email or text of the user in any table', async () => {
    const learner = await createActiveLearner(MARKER);

    await learner.api.delete('/me').expect(204);

    const databaseText = JSON.stringify(await dumpDatabase(server.context.database));
    expect(databaseText).not.toMatch(new RegExp(`${learner.id}|${learner.email}|${MARKER}`, 'i'));
  });

  it('leaves exactly the rows of the other users', async () => {
    await createActiveLearner('Other');
    const rowsBefore = await dumpUserTables();
    const learner = await createActiveLearner(MARKER);

    await learner.api.delete('/me').expect(204);

    expect(await dumpUserTables()).toEqual(rowsBefore);
  });
});

describe('the log', () => {
  it('holds no text, token or email after a full flow with errors in it', async () => {
    const learner = await createActiveLearner(MARKER);
    const client = await connectClient(server.url, learner.accessToken);
    await client.request('conversation:start', { personaId: MARKER }).catch(() => undefined);
    client.socket.disconnect();
    await learner.api.post(`/${MARKER}?text=${MARKER}`).expect(404);
    await learner.api.post('/ai/define').type('json').send(`{"${MARKER}`).expect(400);
    // A failed query's error holds its parameters.
    const { $client: pool } = server.context.database;
    await pool.query('alter table draft_checks add constraint refuse_all check (false) not valid');
    await requestCheck(learner, { body: `We saw ${MARKER} at the office. `.repeat(5) }).expect(500);
    await pool.query('alter table draft_checks drop constraint refuse_all');

    const secrets = [MARKER, learner.email, learner.accessToken, learner.refreshToken];
    expect(server.logLines.join()).not.toMatch(new RegExp(secrets.join('|'), 'i'));
  });
});
