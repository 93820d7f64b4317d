import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  createScheduleMutation,
  createWordMutation,
  fetchRecords,
  sendMutations,
} from '../../../test/sync-mutations';
import type { TestUser } from '../../../test/test-user';
import { runUserTransaction } from '../accounts/user-transaction';
import { listSavedTerms, listTermsToUse } from './service';
import { getWordbookStatistics, listWordbookGrowth } from './statistics';
import { recordTermUsages } from './usages';

const server = await setUpTestServer();
const { database } = server.context;

const TODAY = '2026-10-15';

/** `touch base` is new and due, `push back` is half-known and due, `leverage` is known. */
async function createLearnerWithWords(): Promise<TestUser> {
  const learner = await server.createLearner();
  const { id } = learner;
  await sendMutations(learner, [
    createWordMutation(id, { term: 'leverage', createdAt: '2026-10-01T09:00:00Z' }),
    createWordMutation(id, { term: 'push back', createdAt: '2026-10-09T09:00:00Z' }),
    createWordMutation(id, { term: 'touch base', createdAt: '2026-10-15T09:00:00Z' }),
    createScheduleMutation(id, { term: 'leverage', status: 'known', nextReview: '2026-11-01' }),
    createScheduleMutation(id, { term: 'push back', nextReview: TODAY }),
  ]);
  return learner;
}

function recordUsage(learner: TestUser, term: string, sourceId = 'first'): Promise<void> {
  const usages = [{ term, sentence: `The ${sourceId} sentence.` }];
  return runUserTransaction(server.context, learner.id, (transaction) =>
    recordTermUsages(transaction, { sourceType: 'speaking', sourceId, usages }),
  );
}

describe('recordTermUsages', () => {
  it('sends devices the latest sentence and the number of uses', async () => {
    const learner = await createLearnerWithWords();
    await recordUsage(learner, 'push back');
    server.clock.advanceBy(1000);

    await recordUsage(learner, 'Push back', 'second');

    expect(await fetchRecords(learner, 'wordUsage')).toMatchObject([
      { data: { useCount: 2, sentence: 'The second sentence.' } },
    ]);
  });

  it('counts one use per source', async () => {
    const learner = await createLearnerWithWords();

    await recordUsage(learner, 'push back');
    await recordUsage(learner, 'push back');

    expect(await fetchRecords(learner, 'wordUsage')).toMatchObject([{ data: { useCount: 1 } }]);
  });

  it('skips a term that is not saved', async () => {
    const learner = await createLearnerWithWords();

    await recordUsage(learner, 'circle back');

    expect(await fetchRecords(learner, 'wordUsage')).toEqual([]);
  });

  it.each(['word', 'reviewSchedule'])('changes no %s record', async (type) => {
    const learner = await createLearnerWithWords();
    const records = await fetchRecords(learner, type);

    await recordUsage(learner, 'push back');

    expect(await fetchRecords(learner, type)).toEqual(records);
  });
});

it('deletes the sentences of a deleted entry', async () => {
  const learner = await createLearnerWithWords();
  await recordUsage(learner, 'push back');
  const word = createWordMutation(learner.id, { term: 'push back' });

  await sendMutations(learner, [{ ...word, data: null, updatedAt: 2 }]);

  expect(await fetchRecords(learner, 'wordUsage')).toMatchObject([{ data: null }]);
});

it('deletes an account that has recorded uses', async () => {
  const learner = await createLearnerWithWords();
  await recordUsage(learner, 'push back');

  await learner.api.delete('/me').expect(204);

  expect(await listSavedTerms(database, learner.id)).toEqual([]);
});

it('suggests unused terms first and leaves out used terms that are not due', async () => {
  const learner = await createLearnerWithWords();
  await recordUsage(learner, 'leverage');
  await recordUsage(learner, 'touch base');

  const entries = await listTermsToUse(database, learner.id, { today: TODAY, count: 5 });

  expect(entries.map(({ term }) => term)).toEqual(['push back', 'touch base']);
});

it('counts entries by status, due date and use', async () => {
  const learner = await createLearnerWithWords();
  await recordUsage(learner, 'leverage');

  expect(await getWordbookStatistics(database, learner.id, TODAY)).toEqual({
    totalCount: 3,
    knownCount: 1,
    halfKnownCount: 1,
    strugglingCount: 1,
    dueCount: 2,
    usedCount: 1,
  });
});

it('lists the size of the wordbook week by week', async () => {
  const learner = await createLearnerWithWords();

  expect(await listWordbookGrowth(database, learner.id, { today: TODAY, weekCount: 2 })).toEqual([
    { date: '2026-10-08', totalCount: 1 },
    { date: TODAY, totalCount: 3 },
  ]);
});
