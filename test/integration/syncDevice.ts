import { createApiClient, createRequestSender } from '@/api/client';
import type { Draft, DraftFields } from '@/stores/draftStore';
import { loadSyncedStores, type SyncedStores } from '@/stores/syncedStores';
import type { WordEntry } from '@/stores/wordEntry';
import type { NewWord } from '@/stores/wordStore';

import { createFakeStorage, type FakeStorage } from '../fakeStorage';

/** Stands between the device and the server. `send` delivers the request. */
export type Network = (send: () => Promise<Response>, request: Request) => Promise<Response>;

export const deliverRequest: Network = (send) => send();

export const dropRequest: Network = () => Promise.reject(new TypeError('request dropped'));

export const dropReply: Network = async (send) => {
  await (await send()).text();
  throw new TypeError('reply dropped');
};

/** The app's real stores and sync client in Node. It syncs only when a test asks it to. */
export interface SyncDevice extends SyncedStores {
  storage: FakeStorage;
  network: Network;
  timeZone: string;
  clockSkewMilliseconds: number;
  /** Sets the device clock, which keeps running. */
  setNow(instant: string): void;
  /** Discards everything in memory and loads from storage again. */
  restart(): Promise<void>;
  listWords(): WordEntry[];
  listDrafts(): Draft[];
  /** Adds a term with a definition, so that none is looked up, and returns its id. */
  saveWord(term: string, fields?: Partial<NewWord>): Promise<string>;
  saveDraftBody(id: string, body: string, baseVersion?: number): Promise<void>;
}

const DRAFT_FIELDS: Omit<DraftFields, 'body'> = {
  type: 'email',
  title: 'Plan',
  prompt: null,
  audience: null,
};

export async function createSyncDevice(
  serverUrl: string,
  user: { id: string; accessToken: string },
): Promise<SyncDevice> {
  const storage = createFakeStorage();
  const sendRequest = createRequestSender((request, init) => {
    request.headers.set('Authorization', `Bearer ${user.accessToken}`);
    return device.network(() => fetch(request.clone(), init), request);
  });

  function loadStores(): Promise<SyncedStores> {
    return loadSyncedStores({
      userId: user.id,
      api: createApiClient(serverUrl, sendRequest),
      storage,
      clock: {
        getNow: () => new Date(Date.now() + device.clockSkewMilliseconds),
        getTimeZone: () => device.timeZone,
      },
      connectivity: { isOnline: () => true, subscribe: () => () => undefined },
      appLifecycle: { subscribe: () => () => undefined },
      crashReporter: {
        recordError(error) {
          throw error;
        },
      },
      onRecordsChanged: () => undefined,
    });
  }

  const device: SyncDevice = {
    ...(await loadStores()),
    storage,
    network: deliverRequest,
    timeZone: 'UTC',
    clockSkewMilliseconds: 0,
    setNow(instant) {
      device.clockSkewMilliseconds = Date.parse(instant) - Date.now();
    },
    async restart() {
      device.sync.stop();
      Object.assign(device, await loadStores());
    },
    listWords: () => device.words.selectEntries(device.records.store.getState()),
    listDrafts: () => device.drafts.selectDrafts(device.records.store.getState()),
    async saveWord(term, fields) {
      const result = await device.words.addWord({
        term,
        definition: 'A definition.',
        sourceType: 'manual',
        ...fields,
      });
      if (result.outcome === 'invalid') {
        throw new RangeError(`term is not valid, received ${term}`);
      }
      return result.id;
    },
    saveDraftBody: (id, body, baseVersion) =>
      device.drafts.saveDraft(id, { ...DRAFT_FIELDS, body }, baseVersion),
  };
  return device;
}

export async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync.syncNow();
  }
}
