import { randomUUID } from 'node:crypto';

import { createErrorResponse } from '@test/fakeBackend';
import { loadTestStores } from '@test/loadTestStores';
import { createSignedInDevice } from '@test/renderApp';

import { listRejectedRecords } from './recordState';

const NEW_WORD = { term: 'leverage', definition: 'To use.', sourceType: 'manual' } as const;
const DRAFT = { type: 'email', title: '', prompt: null, audience: null } as const;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** Returns a started engine that has finished its launch sync. */
async function startStores() {
  const device = await createSignedInDevice();
  const onRecordsChanged = jest.fn();
  const stores = await loadTestStores(device, onRecordsChanged);
  stores.sync.start();
  await jest.advanceTimersByTimeAsync(10_000);
  device.backend.requests.length = 0;
  onRecordsChanged.mockClear();
  return { ...device, ...stores, onRecordsChanged };
}

it('sends edits made close together in one request', async () => {
  const { backend, words } = await startStores();

  await words.addWord(NEW_WORD);
  await words.addWord({ ...NEW_WORD, term: 'push back' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(backend.findRequests('POST', '/sync/push')).toMatchObject([
    { body: { mutations: [{}, {}] } },
  ]);
});

it('sends an offline edit on reconnecting', async () => {
  const { backend, services, words } = await startStores();
  services.setOnline(false);
  await words.addWord(NEW_WORD);
  await jest.advanceTimersByTimeAsync(60_000);

  services.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(backend.sync.listData('word')).toHaveLength(1);
});

it('pulls on returning to the foreground', async () => {
  const { backend, services, records } = await startStores();
  services.setAppActive(false);
  await jest.advanceTimersByTimeAsync(100);
  backend.sync.setRecord({ type: 'draft', id: randomUUID(), data: { ...DRAFT, body: 'text' } });

  services.setAppActive(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(records.store.getState().records.draft.size).toBe(1);
});

it('doubles the delay after each failure', async () => {
  const { backend, words } = await startStores();
  const startTime = Date.now();
  const requestSeconds: number[] = [];
  backend.setHandler('POST', '/sync/push', () => {
    requestSeconds.push(Math.round((Date.now() - startTime) / 1000));
    return createErrorResponse(500, 'internalError');
  });

  await words.addWord(NEW_WORD);
  await jest.advanceTimersByTimeAsync(40_000);

  expect(requestSeconds).toEqual([2, 6, 14, 30]);
});

it('has one request in flight at a time', async () => {
  const { backend, sync } = await startStores();
  backend.setHandler('GET', '/sync/pull', () => new Promise(() => undefined));
  void sync.syncNow();
  await jest.advanceTimersByTimeAsync(100);

  void sync.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  expect(backend.requests).toHaveLength(1);
});

it('splits a large queue into several requests', async () => {
  const { backend, drafts, sync } = await startStores();
  await drafts.saveDraft(randomUUID(), { ...DRAFT, body: 'é'.repeat(100_000) });
  await drafts.saveDraft(randomUUID(), { ...DRAFT, body: 'é'.repeat(100_000) });

  await sync.syncNow();

  expect(backend.findRequests('POST', '/sync/push')).toHaveLength(2);
});

it('rejects a record that fits in no request, and sends the rest', async () => {
  const { backend, drafts, words, records, sync } = await startStores();
  await drafts.saveDraft(randomUUID(), { ...DRAFT, body: 'x'.repeat(1_600_000) });
  await words.addWord(NEW_WORD);

  await sync.syncNow();

  expect(listRejectedRecords(records.store.getState()).map(({ type }) => type)).toEqual(['draft']);
  expect(backend.sync.listData('word')).toHaveLength(1);
});

it('reports a change only when a sync changed a record', async () => {
  const { practice, sync, onRecordsChanged } = await startStores();
  await practice.completePractice('review');

  await sync.syncNow();
  await sync.syncNow();

  expect(onRecordsChanged).toHaveBeenCalledTimes(1);
});

it('counts a new word and its review as one unsynced edit', async () => {
  const { words, records, sync } = await startStores();
  await words.addWord(NEW_WORD);
  const [entry] = words.selectEntries(records.store.getState());

  await words.answerReview(entry?.id ?? '', 'know');

  expect(sync.countUnsyncedEdits()).toBe(1);
});

it('sends nothing after it is stopped', async () => {
  const { backend, words, sync } = await startStores();
  await words.addWord(NEW_WORD);

  sync.stop();
  await sync.syncNow();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(backend.requests).toEqual([]);
});
