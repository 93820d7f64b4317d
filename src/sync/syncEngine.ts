import { createStore, type StoreApi } from 'zustand/vanilla';

import { createErrorRecorder } from '@/api/createErrorRecorder';
import type { AppLifecycle, Connectivity, CrashReporter, Unsubscribe } from '@/platform/services';

import type { LocalRecord } from './localRecord';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { countUserEdits, findRecord, listSendableRecords } from './recordState';
import type { SyncContext } from './syncContext';

/** The delay after an edit, which doubles with each consecutive failure. */
const BASE_DELAY_MILLISECONDS = 2000;
const MAX_DELAY_MILLISECONDS = 300_000;

export interface SyncState {
  isSyncing: boolean;
  /** Consecutive failed attempts. */
  failureCount: number;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Syncs now, and then after edits, on reconnecting, and on entering or leaving the foreground. */
  start(): void;
  stop(): void;
  /** Resolves after an attempt that includes every earlier edit. Never rejects. */
  syncNow(): Promise<void>;
  countUnsyncedEdits(): number;
  /** Drops a rejected edit. The server's copy of the record, if any, returns with the next pull. */
  discardRejectedRecord(record: LocalRecord): Promise<void>;
}

interface SyncEngineDependencies extends SyncContext {
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  crashReporter: CrashReporter;
  /** Called after each attempt, failed ones included, during which a record changed. */
  onRecordsChanged(): void;
  /** Called after each complete push and pull. */
  onSynced(): void;
}

export function createSyncEngine(dependencies: SyncEngineDependencies): SyncEngine {
  const { records, connectivity, appLifecycle, crashReporter } = dependencies;
  const recordUnexpectedError = createErrorRecorder(crashReporter);
  const store = createStore<SyncState>(() => ({
    isSyncing: false,
    failureCount: 0,
  }));
  let subscriptions: Unsubscribe[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt = Promise.resolve();
  let isAttemptQueued = false;

  /** At most one attempt runs and one waits, so one request is in flight at a time. */
  function syncNow(): Promise<void> {
    if (!isAttemptQueued) {
      isAttemptQueued = true;
      lastAttempt = lastAttempt.then(runAttempt);
    }
    return lastAttempt;
  }

  async function runAttempt(): Promise<void> {
    isAttemptQueued = false;
    cancelTimer();
    store.setState({ isSyncing: true });
    try {
      await records.loadRecords();
      if (connectivity.isOnline()) {
        await exchangeRecords();
      }
      store.setState({ isSyncing: false, failureCount: 0 });
    } catch (error) {
      recordUnexpectedError(error);
      store.setState(({ failureCount }) => ({ isSyncing: false, failureCount: failureCount + 1 }));
    }
    scheduleAttempt();
  }

  async function exchangeRecords(): Promise<void> {
    const previousRecords = records.store.getState().records;
    try {
      await pushRecords(dependencies);
      await pullRecords(dependencies);
      dependencies.onSynced();
    } finally {
      if (records.store.getState().records !== previousRecords) {
        dependencies.onRecordsChanged();
      }
    }
  }

  function scheduleAttempt(): void {
    const { isSyncing, failureCount } = store.getState();
    if (subscriptions.length === 0 || isSyncing || timer !== undefined) {
      return;
    }
    const hasQueuedRecords = listSendableRecords(records.store.getState()).length > 0;
    if (failureCount > 0 || (hasQueuedRecords && connectivity.isOnline())) {
      const delay = Math.min(BASE_DELAY_MILLISECONDS * 2 ** failureCount, MAX_DELAY_MILLISECONDS);
      timer = setTimeout(() => void syncNow(), delay);
    }
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    store,
    syncNow,
    start() {
      subscriptions = [
        records.store.subscribe(scheduleAttempt),
        connectivity.subscribe(() => void syncNow()),
        appLifecycle.subscribe(() => void syncNow()),
      ];
      void syncNow();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      cancelTimer();
      records.close();
    },
    countUnsyncedEdits: () => countUserEdits(records.store.getState().pendingRecords.values()),
    async discardRejectedRecord(record) {
      const emptyRecord = {
        ...record,
        data: null,
        version: 0,
        isPending: false,
        rejectionReason: null,
      };
      await records.commitChanges((state) => ({
        records: findRecord(state, record) === record ? [emptyRecord] : [],
        metadata: { pulledVersion: 0 },
      }));
      void syncNow();
    },
  };
}
