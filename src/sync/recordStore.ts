import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageError } from '@/api/errors';
import type { Clock, CrashReporter } from '@/platform/services';

import type { LocalRecord } from './localRecord';
import type { RecordData, RecordType } from './recordSchemas';
import { createInitialState, findRecord, mergeRecords, type RecordState } from './recordState';
import type { RecordStorage, SyncMetadata } from './recordStorage';

interface RecordEdit<Type extends RecordType> {
  type: Type;
  id: string;
  /** Null deletes the record. */
  data: RecordData<Type> | null;
  intent?: LocalRecord['intent'];
  /** The version that the user was looking at, if it can be older than the stored one. */
  baseVersion?: number;
}

export type WriteRecord = <Type extends RecordType>(edit: RecordEdit<Type>) => void;

interface StateChanges {
  records: LocalRecord[];
  metadata?: Partial<SyncMetadata>;
}

/** Operations run one at a time, after the load, and reject with `StorageError` if storage fails. */
export interface RecordStore {
  store: StoreApi<RecordState>;
  loadRecords(): Promise<void>;
  /** Queues for sync what `edit` writes, and resolves with its result once that is on disk. */
  editRecords<Result>(
    edit: (writeRecord: WriteRecord, state: RecordState) => Result,
  ): Promise<Result>;
  /** For the sync engine: stores records exactly as given. */
  commitChanges(getChanges: (state: RecordState) => StateChanges): Promise<void>;
  dismissStorageWarnings(): void;
  /**
   * Refuses later commits, which ends any sync in progress. Edits are still stored, because an
   * editor saves as it unmounts.
   */
  close(): void;
}

interface RecordStoreDependencies {
  recordStorage: RecordStorage;
  clock: Clock;
  crashReporter: CrashReporter;
}

export function createRecordStore({
  recordStorage,
  clock,
  crashReporter,
}: RecordStoreDependencies): RecordStore {
  const store = createStore(() => createInitialState(createUuid()));
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueOperation<Result>(
    operation: (state: RecordState) => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(async () => {
      if (!store.getState().isLoaded) {
        await loadState().catch(reportFailedEdit);
      }
      return operation(store.getState());
    });
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function loadState(): Promise<void> {
    const stored = await recordStorage.loadState().catch(throwStorageError);
    const state = store.getState();
    const metadata = stored.metadata ?? state.metadata;
    if (!stored.metadata) {
      // Keeps the device id across a restart. A full disk must not prevent reading.
      await recordStorage.saveState([], metadata).catch(crashReporter.recordError);
    }
    const unreadableCount = Math.max(0, stored.unreadableCount - metadata.knownUnreadableCount);
    store.setState({
      ...mergeRecords(state, stored.records),
      // A full pull restores whichever of the unreadable records had synced.
      metadata: {
        ...metadata,
        pulledVersion: unreadableCount > 0 ? 0 : metadata.pulledVersion,
        knownUnreadableCount: stored.unreadableCount,
      },
      isLoaded: true,
      hasStorageFailure: false,
      unreadableCount,
    });
  }

  async function saveChanges(state: RecordState, changes: StateChanges): Promise<void> {
    const metadata = changes.metadata && { ...state.metadata, ...changes.metadata };
    await recordStorage.saveState(changes.records, metadata).catch(throwStorageError);
    store.setState({
      ...mergeRecords(state, changes.records),
      metadata: metadata ?? state.metadata,
    });
  }

  function throwStorageError(error: unknown): never {
    crashReporter.recordError(error);
    throw new StorageError();
  }

  function reportFailedEdit(error: unknown): never {
    store.setState({ hasStorageFailure: true });
    throw error;
  }

  return {
    store,
    loadRecords: () => enqueueOperation(async () => undefined),
    editRecords: (edit) =>
      enqueueOperation(async (state) => {
        const records: LocalRecord[] = [];
        const result = edit((recordEdit) => {
          records.push(createPendingRecord(state, recordEdit, clock.getNow()));
        }, state);
        if (records.length > 0) {
          await saveChanges(state, { records }).catch(reportFailedEdit);
          store.setState({ hasStorageFailure: false });
        }
        return result;
      }),
    commitChanges: (getChanges) =>
      enqueueOperation((state) =>
        isClosed ? Promise.reject(new StorageError()) : saveChanges(state, getChanges(state)),
      ),
    dismissStorageWarnings: () => store.setState({ hasStorageFailure: false, unreadableCount: 0 }),
    close() {
      isClosed = true;
    },
  };
}

function createPendingRecord(
  state: RecordState,
  edit: RecordEdit<RecordType>,
  now: Date,
): LocalRecord {
  const previousRecord = findRecord(state, edit);
  const serverTime = now.getTime() + state.metadata.clockOffset;
  return {
    type: edit.type,
    id: edit.id,
    data: edit.data,
    updatedAt: Math.max(serverTime, (previousRecord?.updatedAt ?? 0) + 1),
    version: edit.baseVersion ?? previousRecord?.version ?? 0,
    isPending: true,
    intent: edit.intent ?? 'replace',
    rejectionReason: null,
  };
}
