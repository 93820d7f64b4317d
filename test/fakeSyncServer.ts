import { COIN_REWARDS } from '@offcuff/domain';

import type { Mutation, MutationResult, SyncRecord } from '@/api/sync';
import { getRecordKey } from '@/sync/localRecord';
import type { RecordData, RecordType } from '@/sync/recordSchemas';

import type { FakeBackend } from './fakeBackend';

export type TestRecord = {
  [Type in RecordType]: { type: Type; id: string; data: RecordData<Type> | null };
}[RecordType];

/** Accepts mutations in order of arrival. Conflicts are tested against the real server. */
export interface FakeSyncServer {
  /** While set, every edit by the user is rejected with this reason. */
  rejectionReason: string | null;
  /** Stores a record as if another device or the server had written it. */
  setRecord(record: TestRecord): void;
  /** Returns the data of the live records of `type`. */
  listData<Type extends RecordType>(type: Type): RecordData<Type>[];
}

export function createFakeSyncServer(backend: Omit<FakeBackend, 'sync'>): FakeSyncServer {
  const records = new Map<string, SyncRecord>();
  let version = 0;

  function setRecord({ type, id, data }: TestRecord, updatedAt = Date.now()): void {
    version += 1;
    records.set(getRecordKey({ type, id }), { type, id, data, version, updatedAt } as SyncRecord);
  }

  function updateProfile(record: TestRecord): void {
    const { profile } = backend.account;
    if (profile && record.type === 'settings') {
      Object.assign(profile, record.data);
    }
    const isReview = record.type === 'practice' && record.data?.type === 'review';
    if (profile && isReview && !records.has(getRecordKey(record))) {
      profile.coins += COIN_REWARDS.review;
    }
  }

  function applyMutation(mutation: Mutation): MutationResult {
    if (server.rejectionReason !== null && mutation.type !== 'timeZone') {
      return { status: 'rejected', reason: server.rejectionReason };
    }
    updateProfile(mutation as TestRecord);
    setRecord(mutation as TestRecord, mutation.updatedAt);
    return { status: 'applied' };
  }

  const server: FakeSyncServer = {
    rejectionReason: null,
    setRecord,
    listData: <Type extends RecordType>(type: Type) =>
      [...records.values()]
        .filter((record) => record.type === type && record.data !== null)
        .map(({ data }) => data as RecordData<Type>),
  };

  backend.setHandler('POST', '/sync/push', ({ body }) => ({
    results: (body as { mutations: Mutation[] }).mutations.map(applyMutation),
    serverTime: Date.now(),
  }));
  backend.setHandler('GET', '/sync/pull', ({ query }) => ({
    records: [...records.values()].filter(
      (record) => record.version > Number(query.get('afterVersion')),
    ),
    version,
    hasMore: false,
    serverTime: Date.now(),
  }));
  return server;
}
