import { expect, it } from 'vitest';

import { selectPendingCoins } from '@/stores/practiceStore';

import {
  createSyncDevice,
  deliverRequest,
  dropReply,
  type SyncDevice,
  syncInOrder,
} from './syncDevice';
import { setUpTestServer } from '../../server/test/set-up-test-server';
import type { TestUser } from '../../server/test/test-user';

const server = await setUpTestServer();

async function createLearnerWithPhone(timeZone = 'UTC') {
  server.clock.setNow('2026-10-01T12:00:00Z');
  const learner = await server.createLearner({ timeZone });
  const phone = await createSyncDevice(server.url, learner);
  phone.timeZone = timeZone;
  return { learner, phone };
}

function reviewAt(phone: SyncDevice, instant: string): Promise<number> {
  phone.setNow(instant);
  return phone.practice.completePractice('review');
}

/** Syncs twice, because a changed time zone is queued after the first. */
async function syncAt(learner: TestUser, phone: SyncDevice, instant: string): Promise<void> {
  server.clock.setNow(instant);
  phone.setNow(instant);
  await learner.logIn();
  await syncInOrder(phone, phone);
}

async function fetchProfile(learner: TestUser) {
  return (await learner.api.get('/me')).body.profile;
}

it('credits offline reviews on Tuesday and Wednesday once when they sync on Thursday', async () => {
  const { learner, phone } = await createLearnerWithPhone();
  for (const day of ['02', '03', '04', '05']) {
    await reviewAt(phone, `2026-10-${day}T09:00:00Z`);
  }
  await syncAt(learner, phone, '2026-10-05T10:00:00Z');
  const { coins: mondayCoins } = await fetchProfile(learner);
  await reviewAt(phone, '2026-10-06T09:00:00Z');
  await reviewAt(phone, '2026-10-07T09:00:00Z');

  phone.network = dropReply;
  await syncAt(learner, phone, '2026-10-08T09:00:00Z');
  phone.network = deliverRequest;
  await phone.sync.syncNow();

  expect(await fetchProfile(learner)).toMatchObject({ streakDays: 6, coins: mondayCoins + 10 });
});

it('counts the 25-hour day at the end of daylight saving time as one day', async () => {
  const { learner, phone } = await createLearnerWithPhone('America/New_York');
  await reviewAt(phone, '2026-11-01T00:30:00-04:00');
  await reviewAt(phone, '2026-11-01T23:30:00-05:00');

  await syncAt(learner, phone, '2026-11-01T23:45:00-05:00');

  expect(await fetchProfile(learner)).toMatchObject({ streakDays: 1, coins: 55 });
});

it('keeps the streak on a flight from Tuesday in Tokyo to Monday in Los Angeles', async () => {
  const { learner, phone } = await createLearnerWithPhone('Asia/Tokyo');
  await reviewAt(phone, '2026-10-05T09:00:00+09:00');
  await reviewAt(phone, '2026-10-06T00:30:00+09:00');
  phone.timeZone = 'America/Los_Angeles';
  await reviewAt(phone, '2026-10-05T20:00:00-07:00');

  await syncAt(learner, phone, '2026-10-05T20:05:00-07:00');

  expect(await fetchProfile(learner)).toMatchObject({
    streakDays: 2,
    timeZone: 'America/Los_Angeles',
  });
});

it('moves a review’s coins from pending to the balance when it syncs', async () => {
  const { learner, phone } = await createLearnerWithPhone();
  await reviewAt(phone, '2026-10-02T09:00:00Z');
  expect(selectPendingCoins(phone.records.store.getState())).toBe(5);

  await syncAt(learner, phone, '2026-10-02T10:00:00Z');

  expect(selectPendingCoins(phone.records.store.getState())).toBe(0);
  expect(await learner.getCoinBalance()).toBe(55);
});

it('promises no coins for a review that another device has already synced today', async () => {
  const { learner, phone } = await createLearnerWithPhone();
  const tablet = await createSyncDevice(server.url, learner);
  await reviewAt(phone, '2026-10-01T12:00:00Z');
  await syncInOrder(phone, tablet);

  expect(await reviewAt(tablet, '2026-10-01T18:00:00Z')).toBe(0);
});

it('promises no coins for a review that was refused as being in the future', async () => {
  const { learner, phone } = await createLearnerWithPhone();
  await reviewAt(phone, '2027-10-01T09:00:00Z');

  await syncAt(learner, phone, '2026-10-02T10:00:00Z');

  expect(selectPendingCoins(phone.records.store.getState())).toBe(0);
  expect(await learner.getCoinBalance()).toBe(50);
});

it('stops reporting time zones when two devices are in different ones', async () => {
  const { learner, phone } = await createLearnerWithPhone('Asia/Tokyo');
  const tablet = await createSyncDevice(server.url, learner);
  await syncInOrder(phone, tablet, tablet);

  await syncInOrder(phone, phone);

  expect(await fetchProfile(learner)).toMatchObject({ timeZone: 'UTC' });
});
