import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  createWordMutation,
  fetchRecords,
  SECOND_DEVICE_ID,
  sendMutations,
} from '../../../test/sync-mutations';
import type { TestUser } from '../../../test/test-user';
import type { WordData } from './word-records';

const server = await setUpTestServer();

function writeWord(learner: TestUser, updatedAt: number, fields: Partial<WordData>) {
  return { ...createWordMutation(learner.id, { term: 'leverage', ...fields }), updatedAt };
}

it('changes only the source when a live entry is added again', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [writeWord(learner, 100, { definition: 'mine' })]);
  const secondAdd = writeWord(learner, 200, { term: 'Leverage', sourceType: 'reading' });

  await sendMutations(learner, [{ ...secondAdd, intent: 'add' }], SECOND_DEVICE_ID);

  expect(await fetchRecords(learner, 'word')).toMatchObject([
    { data: { term: 'leverage', definition: 'mine', sourceType: 'reading' } },
  ]);
});

it('fills only the empty fields of an entry', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [writeWord(learner, 100, { example: 'mine' })]);
  const lookup = writeWord(learner, 200, { definition: 'looked up', example: 'looked up' });

  await sendMutations(learner, [{ ...lookup, intent: 'fill' }]);

  expect(await fetchRecords(learner, 'word')).toMatchObject([
    { data: { definition: 'looked up', example: 'mine' } },
  ]);
});

it('does not restore a deleted entry when its definition arrives', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [{ ...writeWord(learner, 100, {}), data: null }], SECOND_DEVICE_ID);
  const lookup = writeWord(learner, 200, { definition: 'looked up' });

  await sendMutations(learner, [{ ...lookup, intent: 'fill' }]);

  expect(await fetchRecords(learner, 'word')).toMatchObject([{ data: null }]);
});

it('lets an earlier offline edit replace a looked-up definition', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [writeWord(learner, 100, {})]);
  const lookup = writeWord(learner, 300, { definition: 'looked up' });
  await sendMutations(learner, [{ ...lookup, intent: 'fill' }]);

  await sendMutations(learner, [writeWord(learner, 200, { definition: 'mine' })], SECOND_DEVICE_ID);

  expect(await fetchRecords(learner, 'word')).toMatchObject([{ data: { definition: 'mine' } }]);
});

it('rejects an entry whose id is derived from another user’s id', async () => {
  const [owner, stranger] = [await server.createLearner(), await server.createLearner()];

  const results = await sendMutations(stranger, [writeWord(owner, 100, {})]);

  expect(results).toMatchObject([{ status: 'rejected' }]);
});
