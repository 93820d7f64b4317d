import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AnyLocalRecord } from '@/sync/localRecord';
import { countUserEdits, listRejectedRecords, listSendableRecords } from '@/sync/recordState';

import { useIsOnline } from './useIsOnline';
import { useRecordState } from './useRecords';
import { useUserScope } from './useUserScope';

export interface SyncStatus {
  isLoaded: boolean;
  isOnline: boolean;
  isSyncing: boolean;
  /** Whether this device has ever finished a pull. Until then, an empty list proves nothing. */
  hasSynced: boolean;
  hasSyncFailed: boolean;
  hasStorageFailure: boolean;
  pendingCount: number;
  rejectedRecords: AnyLocalRecord[];
  unreadableCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { isSyncing, failureCount } = useStore(useUserScope().sync.store);
  const storageStatus = useRecordState(
    useShallow((state) => ({
      isLoaded: state.isLoaded,
      hasSynced: state.metadata.hasSynced,
      hasStorageFailure: state.hasStorageFailure,
      pendingCount: countUserEdits(listSendableRecords(state)),
      unreadableCount: state.unreadableCount,
    })),
  );

  return {
    ...storageStatus,
    isOnline: useIsOnline(),
    isSyncing,
    hasSyncFailed: failureCount > 0,
    rejectedRecords: useRecordState(useShallow(listRejectedRecords)),
  };
}
