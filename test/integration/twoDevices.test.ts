import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { listRejectedRecords } from '@/sync/recordState';

import {
  createSyncDevice,
  deliverRequest,
  dropReply,
  type SyncDevice,
  syncInOrder,
} from './syncDevice';
import { setUpTestServer } from '../../server/test/set-up-test-server';

const server = await setUpTestServer();

const HOUR_MILLISECONDS = 3_600_000;
const TABLET_LEAD_MILLISECONDS = 10_000;
const DRAFT_ID = randomUUID();

/** The tablet's clock runs ahead, so its edits are later than the phone's. */
async function createDevices() {
  const learner = await server.createLearner();
  const phone = await createSyncDevice(server.url, learner);
  const tablet = await createSyncDevice(server.url, learner);
  await syncInOrder(phone, tablet);
  tablet.clockSkewMilliseconds = TABLET_LEAD_MILLISECONDS;
  return { learner, phone, tablet };
}

async function createDevicesWithWord() {
  const { learner, phone, tablet } = await createDevices();
  const id = await phone.saveWord('push back');
  await syncInOrder(phone, tablet);
  tablet.clockSkewMilliseconds += TABLET_LEAD_MILLISECONDS;
  return { learner, phone, tablet, id };
}

function listBodies(device: SyncDevice): string[] {
  return device
    .listDrafts()
    .map(({ body }) => body)
    .sort();
}

describe('words', () => {
  it('keeps a review from one device and a later definition edit from the other', async () => {
    const { phone, tablet, id } = await createDevicesWithWord();
    await phone.words.answerReview(id, 'forgot');
    await tablet.words.editWord(id, { term: 'push back', definition: 'To object.', example: '' });

    await syncInOrder(tablet, phone, tablet);

    expect(phone.listWords()).toMatchObject([{ ease: 1.8, definition: 'To object.' }]);
    expect(tablet.listWords()).toEqual(phone.listWords());
  });

  it('makes one entry of a term that both devices add offline', async () => {
    const { phone, tablet } = await createDevices();
    await phone.saveWord('Push back', { definition: 'Mine.' });
    await tablet.saveWord('push  back.', { sourceType: 'reading' });

    await syncInOrder(phone, tablet);

    expect(tablet.listWords()).toMatchObject([{ definition: 'Mine.', sourceType: 'reading' }]);
  });

  it('keeps the progress of a term that an unsynced device adds again', async () => {
    const { phone, tablet } = await createDevices();
    await phone.words.answerReview(await phone.saveWord('push back'), 'know');
    await tablet.saveWord('push back');

    await syncInOrder(phone, tablet);

    expect(tablet.listWords()).toMatchObject([{ status: 'halfKnown' }]);
  });

  it('starts again with a term whose review outlived its deletion', async () => {
    const { phone, tablet, id } = await createDevicesWithWord();
    await phone.words.deleteWord(id);
    await tablet.words.answerReview(id, 'know');
    await syncInOrder(phone, tablet);

    await tablet.saveWord('push back');

    expect(tablet.listWords()).toMatchObject([{ status: 'struggling' }]);
  });

  it('restores an entry everywhere when a synced deletion is undone', async () => {
    const { phone, tablet, id } = await createDevicesWithWord();
    await phone.words.answerReview(id, 'know');
    const undoDeletion = await phone.words.deleteWord(id);
    await syncInOrder(phone, tablet);

    await undoDeletion();
    await syncInOrder(phone, tablet);

    expect(tablet.listWords()).toMatchObject([{ term: 'push back', status: 'halfKnown' }]);
  });

  it('gives both devices the definition of a word that was saved without one', async () => {
    const { phone, tablet } = await createDevices();
    await phone.saveWord('deadline', { definition: '', example: 'The deadline is Friday.' });
    await phone.sync.syncNow();
    await vi.waitUntil(() => phone.listWords()[0]?.definition, { timeout: 50_000 });

    await syncInOrder(phone, tablet);

    expect(tablet.listWords()).toMatchObject([
      { definition: expect.stringMatching(/\w/), example: 'The deadline is Friday.' },
    ]);
  });
});

describe('drafts', () => {
  it('keeps a draft that loses to a newer edit as a copy', async () => {
    const { phone, tablet } = await createDevices();
    await phone.saveDraftBody(DRAFT_ID, 'older');
    await tablet.saveDraftBody(DRAFT_ID, 'newer');

    await syncInOrder(tablet, phone);

    expect(phone.listDrafts()).toMatchObject([
      { id: DRAFT_ID, body: 'newer' },
      { title: 'Plan (conflicted copy)', body: 'older' },
    ]);
  });

  it('makes no copy when the devices take turns', async () => {
    const { phone, tablet } = await createDevices();
    await phone.saveDraftBody(DRAFT_ID, 'first');
    await syncInOrder(phone, tablet);
    await tablet.saveDraftBody(DRAFT_ID, 'second');

    await syncInOrder(tablet, phone);

    expect(listBodies(phone)).toEqual(['second']);
  });

  it('keeps text that arrived while an editor was open on an older version', async () => {
    const { phone, tablet } = await createDevices();
    await phone.saveDraftBody(DRAFT_ID, 'first');
    await syncInOrder(phone, tablet);
    const openedVersion = phone.listDrafts()[0]?.version;
    await tablet.saveDraftBody(DRAFT_ID, 'from the tablet');
    await syncInOrder(tablet, phone);

    await phone.saveDraftBody(DRAFT_ID, 'from the editor', openedVersion);
    await phone.sync.syncNow();

    expect(listBodies(phone)).toEqual(['from the editor', 'from the tablet']);
  });

  it('keeps an edit made while the previous one was in flight', async () => {
    const { phone, tablet } = await createDevices();
    await phone.saveDraftBody(DRAFT_ID, 'first');
    phone.network = async (send) => {
      phone.network = deliverRequest;
      await phone.saveDraftBody(DRAFT_ID, 'second');
      return send();
    };

    await syncInOrder(phone, phone, tablet);

    expect(listBodies(tablet)).toEqual(['second']);
  });

  it('sends the queue again after a lost reply and a restart', async () => {
    const { phone } = await createDevices();
    await phone.saveDraftBody(DRAFT_ID, 'text');
    phone.network = dropReply;
    await phone.sync.syncNow();
    await phone.restart();

    phone.network = deliverRequest;
    await phone.sync.syncNow();

    expect(phone.listDrafts()).toMatchObject([{ body: 'text', isPending: false }]);
  });
});

describe('clocks', () => {
  it('syncs an edit made while the clock was a day ahead', async () => {
    const { phone, tablet } = await createDevices();
    phone.clockSkewMilliseconds = 24 * HOUR_MILLISECONDS;
    await phone.saveDraftBody(DRAFT_ID, 'text');

    await syncInOrder(phone, tablet);

    expect(listBodies(tablet)).toEqual(['text']);
  });

  it('lets a device whose clock is behind replace what it has seen', async () => {
    const { phone, tablet, id } = await createDevicesWithWord();
    tablet.clockSkewMilliseconds = -HOUR_MILLISECONDS;
    await tablet.words.deleteWord(id);

    await syncInOrder(tablet, phone);

    expect(phone.listWords()).toEqual([]);
  });

  it('orders edits by the server’s clock once a device knows its offset', async () => {
    const { phone, tablet, id } = await createDevicesWithWord();
    tablet.clockSkewMilliseconds = -HOUR_MILLISECONDS;
    await tablet.sync.syncNow();
    await phone.words.answerReview(id, 'forgot');
    tablet.clockSkewMilliseconds += TABLET_LEAD_MILLISECONDS;
    await tablet.words.deleteWord(id);

    await syncInOrder(tablet, phone);

    expect(phone.records.store.getState().records.reviewSchedule.get(id)?.data).toBeNull();
  });
});

describe('a rejected edit', () => {
  async function createDevicesWithRejectedDraft() {
    const devices = await createDevices();
    await devices.phone.saveDraftBody(DRAFT_ID, 'synced');
    await devices.phone.sync.syncNow();
    await devices.phone.saveDraftBody(DRAFT_ID, 'x'.repeat(200_001));
    await devices.phone.saveWord('push back');
    await syncInOrder(devices.phone, devices.tablet);
    return devices;
  }

  it('does not block the rest of the queue', async () => {
    const { tablet } = await createDevicesWithRejectedDraft();

    expect(tablet.listWords()).toHaveLength(1);
  });

  it('stays on the device with its reason after a restart', async () => {
    const { phone } = await createDevicesWithRejectedDraft();

    await phone.restart();

    expect(phone.listDrafts()).toMatchObject([
      { body: 'x'.repeat(200_001), rejectionReason: 'The body is longer than 200,000 characters.' },
    ]);
  });

  it('syncs once it is corrected', async () => {
    const { phone, tablet } = await createDevicesWithRejectedDraft();

    await phone.saveDraftBody(DRAFT_ID, 'shorter');
    await syncInOrder(phone, tablet);

    expect(listBodies(tablet)).toEqual(['shorter']);
  });

  it('is replaced by the server’s copy when it is discarded', async () => {
    const { phone } = await createDevicesWithRejectedDraft();

    await Promise.all(
      listRejectedRecords(phone.records.store.getState()).map(phone.sync.discardRejectedRecord),
    );
    await phone.sync.syncNow();

    expect(listBodies(phone)).toEqual(['synced']);
  });
});

it('gives a second device everything after sign-in', async () => {
  const { learner, phone, id } = await createDevicesWithWord();
  await phone.words.answerReview(id, 'know');
  await phone.saveDraftBody(DRAFT_ID, 'text');
  await phone.settings.saveSettings({ level: 'B2', goals: ['exams'] });
  await phone.practice.completePractice('review');
  const newDevice = await createSyncDevice(server.url, learner);

  await syncInOrder(phone, newDevice);

  expect(newDevice.records.store.getState().records).toEqual(
    phone.records.store.getState().records,
  );
});
