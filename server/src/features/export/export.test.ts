import { describe, expect, it } from 'vitest';

import { dumpDatabase, SHARED_TABLES } from '../../../test/dump-database';
import { FakeMailer } from '../../../test/fake-mailer';
import { FakeSpeaker } from '../../../test/fake-speaker';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createWordMutation, sendMutations } from '../../../test/sync-mutations';
import { useEveryFeature } from '../../../test/use-every-feature';

const server = await setUpTestServer({
  shouldLoadContent: true,
  providers: { speaker: new FakeSpeaker(), mailer: new FakeMailer() },
});

async function createActiveLearner(marker: string) {
  const learner = await server.createLearner();
  await useEveryFeature(server, learner, marker);
  return learner;
}

function countRowsByTable(tables: Record<string, unknown[]>): Record<string, number> {
  return Object.fromEntries(
    Object.entries(tables)
      .filter(([tableName]) => !SHARED_TABLES.includes(tableName))
      .map(([tableName, rows]) => [tableName, rows.length]),
  );
}

describe('the data export', () => {
  it('holds every row that the user added to any table of the database', async () => {
    const countsBefore = countRowsByTable(await dumpDatabase(server.context.database));
    const learner = await createActiveLearner('Coverage');
    const countsAfter = countRowsByTable(await dumpDatabase(server.context.database));

    const { body } = await learner.api.get('/me/export').expect(200);

    const addedCounts = Object.entries(countsAfter).map(([tableName, count]) => [
      tableName,
      count - (countsBefore[tableName] ?? 0),
    ]);
    expect(countRowsByTable(body.tables)).toEqual(Object.fromEntries(addedCounts));
  });

  it('holds the user’s email and text', async () => {
    const learner = await createActiveLearner('Own');

    const { body } = await learner.api.get('/me/export');

    expect(body.tables).toMatchObject({
      users: [{ email: learner.email }],
      writing_drafts: [{ title: 'Own' }],
    });
  });

  it('holds nothing of another user', async () => {
    const otherLearner = await createActiveLearner('Zyxmarker');
    const learner = await createActiveLearner('Own');

    const { text } = await learner.api.get('/me/export').expect(200);

    expect(text).not.toMatch(new RegExp(`Zyxmarker|${otherLearner.id}`));
  });

  it('holds no column that names a credential', async () => {
    const learner = await createActiveLearner('Own');

    const { body } = await learner.api.get('/me/export').expect(200);

    const columnNames = Object.values<object[]>(body.tables).flat().flatMap(Object.keys);
    expect(columnNames.filter((name) => /hash|token|secret|password/.test(name))).toEqual([]);
  });

  it('is refused past its rate limit', async () => {
    const { api } = await server.createLearner();
    for (let index = 0; index < server.context.config.requestsPerMinute.export; index++) {
      await api.get('/me/export').expect(200);
    }

    expect((await api.get('/me/export')).status).toBe(429);
  });
});

describe('the wordbook export', () => {
  it('has one card per word of the user', async () => {
    await createActiveLearner('Other');
    const learner = await server.createLearner();
    const word = { term: 'push back', definition: 'to resist', example: '' };
    await sendMutations(learner, [createWordMutation(learner.id, word)]);

    const { body } = await learner.api.get('/me/export/wordbook');

    expect(body.csv).toMatch(/#columns:Front,Back\n"push back","to resist"\n$/);
  });
});
