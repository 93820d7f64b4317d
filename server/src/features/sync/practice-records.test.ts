import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  createPracticeMutation,
  SECOND_DEVICE_ID,
  sendMutations,
} from '../../../test/sync-mutations';
import type { TestUser } from '../../../test/test-user';

const server = await setUpTestServer();

/** Returns a learner who signed up on 1 October 2026, with the server's clock at `now`. */
async function createLearnerAt(now: string): Promise<TestUser> {
  server.clock.setNow('2026-10-01T13:00:00Z');
  const learner = await server.createLearner();
  server.clock.setNow(now);
  await learner.logIn();
  return learner;
}

async function fetchProfile(learner: TestUser) {
  return (await learner.api.get('/me')).body.profile;
}

it('pays for one review per date, whichever devices report it', async () => {
  const learner = await createLearnerAt('2026-10-02T12:00:00Z');
  const review = createPracticeMutation('review', '2026-10-02');

  await sendMutations(learner, [review]);
  await sendMutations(learner, [{ ...review, updatedAt: 2 }], SECOND_DEVICE_ID);

  expect(await learner.getCoinBalance()).toBe(55);
});

it('counts a finished article towards the streak and pays nothing for it', async () => {
  const learner = await createLearnerAt('2026-10-02T12:00:00Z');

  await sendMutations(learner, [createPracticeMutation('reading', '2026-10-02')]);

  expect(await fetchProfile(learner)).toMatchObject({ coins: 50, streakDays: 1 });
});

it.each([
  ['before sign-up', '2026-09-30', 'rejected'],
  ['of sign-up', '2026-10-01', 'applied'],
  ['that is today in UTC+14', '2026-10-03', 'applied'],
  ['after today in UTC+14', '2026-10-04', 'rejected'],
])('answers a review on a date %s (%s) with %s', async (_description, date, status) => {
  const learner = await createLearnerAt('2026-10-02T12:00:00Z');

  const results = await sendMutations(learner, [createPracticeMutation('review', date)]);

  expect(results).toMatchObject([{ status }]);
});

it('rejects practice whose id names another date', async () => {
  const learner = await createLearnerAt('2026-10-02T12:00:00Z');
  const review = createPracticeMutation('review', '2026-10-02');

  const results = await sendMutations(learner, [{ ...review, id: 'review:2026-10-01' }]);

  expect(results).toMatchObject([{ status: 'rejected' }]);
});

it('rejects a type of practice that only the server records', async () => {
  const learner = await createLearnerAt('2026-10-02T12:00:00Z');
  const data = { type: 'speaking', date: '2026-10-02' };

  const results = await sendMutations(learner, [
    { type: 'practice', id: 'speaking:2026-10-02', data, updatedAt: 1 },
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }]);
});

it('shows a streak of 0 after a missed day', async () => {
  const learner = await createLearnerAt('2026-10-03T12:00:00Z');

  await sendMutations(learner, [createPracticeMutation('review', '2026-10-01')]);

  expect(await fetchProfile(learner)).toMatchObject({ streakDays: 0 });
});
