import { type MutationResult, pushMutations } from '@/api/sync';

import { type LocalRecord, parseServerRecord } from './localRecord';
import { createMutation, splitIntoBatches } from './mutationBatches';
import { findRecord, listSendableRecords, type RecordState } from './recordState';
import type { SyncContext } from './syncContext';

const OVERSIZED_REASON = 'It’s too long to sync.';

/** Sends the queue. Records refused for a time in the future are stamped again and sent once more. */
export async function pushRecords(context: SyncContext): Promise<void> {
  const results = await pushQueue(context);
  if (results.some(({ status }) => status === 'clockAhead')) {
    await pushQueue(context);
  }
}

async function pushQueue(context: SyncContext): Promise<MutationResult[]> {
  const { records } = context;
  const queue = listSendableRecords(records.store.getState());
  const { batches, oversizedRecords } = splitIntoBatches(queue);
  await records.commitChanges((state) => ({
    records: oversizedRecords
      .filter((record) => isUnchanged(state, record))
      .map((record) => ({ ...record, rejectionReason: OVERSIZED_REASON })),
  }));

  const results: MutationResult[] = [];
  for (const batch of batches) {
    results.push(...(await pushBatch(context, batch)));
  }
  return results;
}

async function pushBatch(
  { records, api, clock }: SyncContext,
  batch: LocalRecord[],
): Promise<MutationResult[]> {
  const { deviceId } = records.store.getState().metadata;
  const { results, serverTime } = await pushMutations(api, {
    deviceId,
    mutations: batch.map(createMutation),
  });
  const clockOffset = serverTime - clock.getNow().getTime();

  await records.commitChanges((state) => ({
    records: batch.flatMap((record, index) => {
      const result = results[index];
      return result && isUnchanged(state, record) ? [applyResult(record, result, serverTime)] : [];
    }),
    metadata: { clockOffset },
  }));
  return results;
}

/** A record edited while its request was in flight must stay in the queue. */
function isUnchanged(state: RecordState, sentRecord: LocalRecord): boolean {
  return findRecord(state, sentRecord)?.updatedAt === sentRecord.updatedAt;
}

function applyResult(record: LocalRecord, result: MutationResult, serverTime: number): LocalRecord {
  switch (result.status) {
    case 'applied':
      return { ...record, isPending: false };
    case 'resolved':
      return parseServerRecord(result.record) ?? { ...record, isPending: false };
    case 'rejected':
      return { ...record, rejectionReason: result.reason };
    case 'clockAhead':
      return { ...record, updatedAt: Math.max(serverTime, result.minUpdatedAt) };
  }
}
