import { SYNC_LIMITS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  createDraftMutation,
  createScheduleMutation,
  createWordMutation,
  fetchRecords,
  FIRST_DEVICE_ID,
  SECOND_DEVICE_ID,
  sendMutations,
} from '../../../test/sync-mutations';
import type { TestUser } from '../../../test/test-user';

const server = await setUpTestServer();

function defineWord(learner: TestUser, definition: string, updatedAt: number) {
  return { ...createWordMutation(learner.id, { term: 'leverage', definition }), updatedAt };
}

describe('POST /sync/push', () => {
  it('keeps the later write when the earlier one arrives last', async () => {
    const learner = await server.createLearner();
    await sendMutations(learner, [defineWord(learner, 'later', 200)], SECOND_DEVICE_ID);

    const results = await sendMutations(learner, [defineWord(learner, 'earlier', 100)]);

    expect(results).toMatchObject([
      { status: 'resolved', record: { updatedAt: 200, data: { definition: 'later' } } },
    ]);
  });

  it.each([
    [FIRST_DEVICE_ID, SECOND_DEVICE_ID],
    [SECOND_DEVICE_ID, FIRST_DEVICE_ID],
  ])('breaks a tie by device id when %s arrives first', async (...deviceIds) => {
    const learner = await server.createLearner();

    for (const deviceId of deviceIds) {
      await sendMutations(learner, [defineWord(learner, deviceId, 100)], deviceId);
    }

    expect(await fetchRecords(learner, 'word')).toMatchObject([
      { data: { definition: SECOND_DEVICE_ID } },
    ]);
  });

  it('changes nothing when a mutation is resent', async () => {
    const learner = await server.createLearner();
    const mutation = defineWord(learner, 'to use', 100);
    await sendMutations(learner, [mutation]);
    const records = await fetchRecords(learner, 'word');

    await sendMutations(learner, [mutation]);

    expect(await fetchRecords(learner, 'word')).toEqual(records);
  });

  it('applies two mutations of one record in order', async () => {
    const learner = await server.createLearner();

    await sendMutations(learner, [defineWord(learner, 'a', 100), defineWord(learner, 'b', 200)]);

    expect(await fetchRecords(learner, 'word')).toMatchObject([{ data: { definition: 'b' } }]);
  });

  it('refuses a time more than a minute ahead, and names the earliest time that wins', async () => {
    const learner = await server.createLearner();
    await sendMutations(learner, [defineWord(learner, 'first', 100)]);

    const results = await sendMutations(learner, [defineWord(learner, 'b', Date.now() + 120_000)]);

    expect(results).toEqual([{ status: 'clockAhead', minUpdatedAt: 101 }]);
  });

  it('rejects an invalid mutation alone, with a reason', async () => {
    const learner = await server.createLearner();

    const results = await sendMutations(learner, [
      createDraftMutation({ title: 'x'.repeat(201) }),
      defineWord(learner, 'to use', 100),
    ]);

    expect(results).toEqual([
      { status: 'rejected', reason: 'The title is longer than 200 characters.' },
      { status: 'applied' },
    ]);
  });

  it.each<[string, (userId: string) => unknown]>([
    ['a value that is not a mutation', () => 7],
    ['an unknown type', () => ({ ...createDraftMutation({}), type: 'coins' })],
    ['a server-owned type', () => ({ ...createDraftMutation({}), type: 'wordUsage' })],
    ['a malformed id', () => createDraftMutation({ id: 'not-a-uuid' })],
    ['missing data', () => ({ ...createDraftMutation({}), data: undefined })],
    ['deleted settings', () => ({ type: 'settings', id: 'current', data: null, updatedAt: 1 })],
    ['a term of punctuation', (userId) => createWordMutation(userId, { term: '?!' })],
    [
      'a date that PostgreSQL cannot store',
      (userId) => createScheduleMutation(userId, { term: 'a', nextReview: '0000-01-01' }),
    ],
    [
      'an ease above the cap',
      (userId) => createScheduleMutation(userId, { term: 'a', nextReview: '2026-01-01', ease: 4 }),
    ],
  ])('rejects %s', async (_description, createMutation) => {
    const learner = await server.createLearner();

    const results = await sendMutations(learner, [createMutation(learner.id)]);

    expect(results).toEqual([{ status: 'rejected', reason: expect.any(String) }]);
  });

  it('stores text that contains a NUL character', async () => {
    const learner = await server.createLearner();

    await sendMutations(learner, [createDraftMutation({ body: 'a\0b' })]);

    expect(await fetchRecords(learner, 'draft')).toMatchObject([{ data: { body: 'a\uFFFDb' } }]);
  });

  it('refuses a request with too many mutations', async () => {
    const learner = await server.createLearner();
    const mutations = Array.from({ length: SYNC_LIMITS.maxMutationCount + 1 }, () => ({}));

    const response = await learner.api
      .post('/sync/push')
      .send({ deviceId: FIRST_DEVICE_ID, mutations });

    expect(response.status).toBe(400);
  });

  it('rejects a queued write after the account is deleted', async () => {
    const learner = await server.createLearner();
    await learner.api.delete('/me').expect(204);

    const response = await learner.api
      .post('/sync/push')
      .send({ deviceId: FIRST_DEVICE_ID, mutations: [createDraftMutation({})] });

    expect(response.body.code).toBe('accountDeleted');
  });
});

describe('GET /sync/pull', () => {
  it('returns only the records changed after a version', async () => {
    const learner = await server.createLearner();
    await sendMutations(learner, [createDraftMutation({ title: 'Old' })]);
    const { body: firstPage } = await learner.api.get('/sync/pull');
    await sendMutations(learner, [createDraftMutation({ title: 'New' })]);

    const { body } = await learner.api.get('/sync/pull').query({ afterVersion: firstPage.version });

    expect(body).toMatchObject({ records: [{ data: { title: 'New' } }], hasMore: false });
  });

  it('pages through every record once', async () => {
    const learner = await server.createLearner();
    const batches = [20, 20, 20].map((length) =>
      Array.from({ length }, () => createDraftMutation({})),
    );
    for (const batch of batches) {
      await sendMutations(learner, batch);
    }

    const { body: first } = await learner.api.get('/sync/pull');
    const { body: second } = await learner.api.get(`/sync/pull?afterVersion=${first.version}`);

    const drafts = [...first.records, ...second.records].filter(({ type }) => type === 'draft');
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect(drafts.map(({ id }) => id).sort()).toEqual(
      batches.flatMap((batch) => batch.map(({ id }) => id)).sort(),
    );
  });
});

describe('another user who knows a record’s id', () => {
  async function createOwnerAndStranger() {
    const [owner, stranger] = [await server.createLearner(), await server.createLearner()];
    const draft = createDraftMutation({ body: 'Private' });
    await sendMutations(owner, [{ ...draft, updatedAt: 100 }]);
    return { owner, stranger, draft };
  }

  it('cannot read it through a losing write', async () => {
    const { stranger, draft } = await createOwnerAndStranger();

    const results = await sendMutations(stranger, [createDraftMutation({ id: draft.id })]);

    expect(JSON.stringify([results, await fetchRecords(stranger, 'draft')])).not.toContain(
      'Private',
    );
  });

  it('cannot delete it', async () => {
    const { owner, stranger, draft } = await createOwnerAndStranger();

    await sendMutations(stranger, [{ ...draft, data: null, updatedAt: 200 }]);

    expect(await fetchRecords(owner, 'draft')).toMatchObject([{ data: { body: 'Private' } }]);
  });

  it('cannot overwrite it', async () => {
    const { owner, stranger, draft } = await createOwnerAndStranger();

    await sendMutations(stranger, [{ ...createDraftMutation({ id: draft.id }), updatedAt: 200 }]);

    expect(await fetchRecords(owner, 'draft')).toMatchObject([{ data: { body: 'Private' } }]);
  });
});
