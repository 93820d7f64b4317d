import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  createDraftMutation,
  fetchRecords,
  SECOND_DEVICE_ID,
  sendMutations,
} from '../../../test/sync-mutations';
import type { TestUser } from '../../../test/test-user';
import type { DraftData } from './schemas';

const server = await setUpTestServer();

const DRAFT_ID = randomUUID();

function editDraft(body: string, updatedAt: number) {
  return { ...createDraftMutation({ id: DRAFT_ID, title: 'Plan', body }), updatedAt };
}

async function fetchBodiesByTitle(learner: TestUser): Promise<[string, string][]> {
  const records = await fetchRecords(learner, 'draft');
  const drafts = records.flatMap(({ data }) => (data ? [data as DraftData] : []));
  return drafts.map(({ title, body }): [string, string] => [title, body]).sort();
}

const WINNER_AND_COPY = [
  ['Plan (conflicted copy)', 'older'],
  ['Plan', 'newer'],
];

it('copies an arriving edit that loses to another device', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [editDraft('newer', 200)], SECOND_DEVICE_ID);

  await sendMutations(learner, [editDraft('older', 100)]);

  expect(await fetchBodiesByTitle(learner)).toEqual(WINNER_AND_COPY);
});

it('copies stored text that an arriving edit had not seen', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [editDraft('older', 100)]);

  await sendMutations(learner, [editDraft('newer', 200)], SECOND_DEVICE_ID);

  expect(await fetchBodiesByTitle(learner)).toEqual(WINNER_AND_COPY);
});

it('copies an edit that a deletion had not seen', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [editDraft('older', 100)]);

  await sendMutations(learner, [{ ...editDraft('', 200), data: null }], SECOND_DEVICE_ID);

  expect(await fetchBodiesByTitle(learner)).toEqual([['Plan (conflicted copy)', 'older']]);
});

it('makes no copy of successive edits from one device', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [editDraft('older', 100)]);

  await sendMutations(learner, [editDraft('newer', 200)]);

  expect(await fetchBodiesByTitle(learner)).toEqual([['Plan', 'newer']]);
});

it('makes no copy when an edit is resent after another device built on it', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [editDraft('older', 100)]);
  const [stored] = await fetchRecords(learner, 'draft');
  const nextEdit = { ...editDraft('newer', 200), baseVersion: stored?.version };
  await sendMutations(learner, [nextEdit], SECOND_DEVICE_ID);

  await sendMutations(learner, [editDraft('older', 100)]);

  expect(await fetchBodiesByTitle(learner)).toEqual([['Plan', 'newer']]);
});

it('makes no copy of identical text', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [editDraft('same', 100)]);

  await sendMutations(learner, [editDraft('same', 200)], SECOND_DEVICE_ID);

  expect(await fetchBodiesByTitle(learner)).toEqual([['Plan', 'same']]);
});

it('keeps no text of a deleted draft', async () => {
  const learner = await server.createLearner();
  await sendMutations(learner, [editDraft('private', 100)]);

  await sendMutations(learner, [{ ...editDraft('', 200), data: null }]);

  expect(await fetchRecords(learner, 'draft')).toMatchObject([{ id: DRAFT_ID, data: null }]);
});
