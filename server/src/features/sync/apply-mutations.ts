import { SYNC_LIMITS } from '@offcuff/domain';

import type { UserTransaction } from '../accounts/user-transaction';
import {
  type Mutation,
  type RecordHandler,
  type RecordWrite,
  resolveLastWrite,
  type StoredRecord,
} from './record-handler';
import { findRecordVersions, type RecordVersion, saveRecordVersions } from './record-versions';
import type { MutationResult } from './schemas';

const MAX_RECEIPT_COUNT = 10;

type RecordState = StoredRecord<unknown> & Pick<RecordVersion, 'receipts'>;

/** The records of one type that a push reads and changes, so that it writes each table once. */
interface Batch {
  transaction: UserTransaction;
  handler: RecordHandler;
  states: Map<string, RecordState>;
  writtenIds: Set<string>;
  /** The user's live records of this type. Meaningful only if the handler has a quota. */
  liveCount: number;
}

/** Applies valid mutations of one type in order. Both maps are keyed by index in the request. */
export async function applyMutations(
  transaction: UserTransaction,
  handler: RecordHandler,
  mutations: Map<number, Mutation<unknown>>,
): Promise<Map<number, MutationResult>> {
  const results = new Map<number, MutationResult>();
  if (mutations.size === 0) {
    return results;
  }
  const ids = Array.from(mutations.values(), ({ id }) => id);
  const batch = await loadBatch(transaction, handler, ids);
  for (const [index, mutation] of mutations) {
    results.set(index, applyMutation(batch, mutation));
  }
  await saveBatch(batch);
  return results;
}

async function loadBatch(
  transaction: UserTransaction,
  handler: RecordHandler,
  ids: string[],
): Promise<Batch> {
  const rows = await findRecordVersions(transaction, handler.type, ids);
  const { database, userId } = transaction;
  const dataById = await handler.readRecords(database, userId, ids);
  const states = new Map(
    rows.map((row) => [row.id, { ...row, data: dataById.get(row.id) ?? null }]),
  );
  const liveCount = (await handler.quota?.countRecords(database, userId)) ?? 0;
  return { transaction, handler, states, writtenIds: new Set(), liveCount };
}

function applyMutation(batch: Batch, mutation: Mutation<unknown>): MutationResult {
  const { handler, transaction } = batch;
  const stored = getState(batch, mutation.id);
  if (mutation.updatedAt > transaction.now.getTime() + SYNC_LIMITS.maxClockLeadMilliseconds) {
    return { status: 'clockAhead', minUpdatedAt: stored.updatedAt + 1 };
  }

  const isResend = mutation.updatedAt <= (stored.receipts[mutation.deviceId] ?? 0);
  const resolveMutation = handler.resolveMutation ?? resolveLastWrite;
  const writes = isResend ? [] : resolveMutation(mutation, stored);
  const addedCount = writes.reduce((total, write) => total + getLiveCountChange(batch, write), 0);
  if (handler.quota && addedCount > 0 && batch.liveCount + addedCount > handler.quota.maxCount) {
    return { status: 'rejected', reason: handler.quota.rejectionReason };
  }
  batch.liveCount += addedCount;
  writes.forEach((write) => applyWrite(batch, write));
  // A fill does not advance the record's `updatedAt`, so its time must not hide a later edit.
  if (!isResend && mutation.intent !== 'fill') {
    addReceipt(batch, mutation);
  }

  return writes.includes(mutation)
    ? { status: 'applied' }
    : { status: 'resolved', record: { ...getState(batch, mutation.id), type: handler.type } };
}

/** A record that was never written reads as a tombstone that loses to every mutation. */
function getState({ states }: Batch, id: string): RecordState {
  return states.get(id) ?? { id, data: null, version: 0, updatedAt: 0, deviceId: '', receipts: {} };
}

/** Returns 1 if `write` creates a record, -1 if it deletes one, and otherwise 0. */
function getLiveCountChange(batch: Batch, { id, data }: RecordWrite<unknown>): number {
  return Number(data !== null) - Number(getState(batch, id).data !== null);
}

function applyWrite(batch: Batch, { id, data, updatedAt, deviceId }: RecordWrite<unknown>): void {
  const { version } = batch.transaction;
  batch.states.set(id, { ...getState(batch, id), data, updatedAt, deviceId, version });
  batch.writtenIds.add(id);
}

function addReceipt(batch: Batch, { id, deviceId, updatedAt }: Mutation<unknown>): void {
  const state = getState(batch, id);
  const latestReceipts = Object.entries({ ...state.receipts, [deviceId]: updatedAt })
    .sort(([, firstTime], [, secondTime]) => secondTime - firstTime)
    .slice(0, MAX_RECEIPT_COUNT);
  batch.states.set(id, { ...state, receipts: Object.fromEntries(latestReceipts) });
}

async function saveBatch(batch: Batch): Promise<void> {
  const { transaction, handler, states, writtenIds } = batch;
  const writtenStates = [...writtenIds].map((id) => getState(batch, id));
  const liveRecords = writtenStates.filter(({ data }) => data !== null);
  const deletedIds = writtenStates.filter(({ data }) => data === null).map(({ id }) => id);

  if (liveRecords.length > 0) {
    await handler.saveRecords?.(transaction, liveRecords);
  }
  if (deletedIds.length > 0) {
    await handler.deleteRecords?.(transaction, deletedIds);
  }
  await saveRecordVersions(
    transaction,
    [...states.values()].map(({ data, ...row }) => ({ ...row, type: handler.type })),
  );
}
