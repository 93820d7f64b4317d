import type { ReactElement } from 'react';

import { type SyncStatus, useSyncStatus } from '@/hooks/useSyncStatus';
import { useUserScope } from '@/hooks/useUserScope';
import { formatCount } from '@/wording/formatCount';

import { Notice, OfflineNotice } from './Notice';
import { RejectedEditNotice } from './RejectedEditNotice';

/** Shows the most serious sync state, or nothing when all is well. */
export function SyncNotice({ offlineMessage }: { offlineMessage?: string }): ReactElement | null {
  const { records, sync } = useUserScope();
  const status = useSyncStatus();
  const [rejectedRecord] = status.rejectedRecords;
  const storageWarning = describeStorageWarning(status);
  const pendingMessage = `${formatCount(status.pendingCount, 'change')} will sync later.`;

  if (storageWarning) {
    const action = { label: 'OK', onPress: records.dismissStorageWarnings };
    return <Notice tint="red" icon="alert-circle-outline" {...storageWarning} action={action} />;
  }
  if (rejectedRecord) {
    return <RejectedEditNotice record={rejectedRecord} />;
  }
  if (!status.isOnline) {
    const message = status.pendingCount > 0 ? pendingMessage : 'Your changes will sync later.';
    return <OfflineNotice title="Offline" message={offlineMessage ?? message} />;
  }
  if (status.hasSyncFailed && (status.pendingCount > 0 || !status.hasSynced)) {
    return (
      <Notice
        tint="gold"
        icon="sync-outline"
        title="Can’t sync right now"
        message={status.pendingCount > 0 ? pendingMessage : 'Your saved work will appear later.'}
        action={{ label: 'Retry', onPress: () => void sync.syncNow() }}
      />
    );
  }
  return null;
}

function describeStorageWarning(status: SyncStatus): { title: string; message: string } | null {
  if (status.hasStorageFailure) {
    return status.isLoaded
      ? { title: 'Not saved', message: 'Free up some space on your phone and try again.' }
      : { title: 'Can’t open your saved work', message: 'Try restarting the app.' };
  }
  if (status.unreadableCount > 0) {
    const title = `${formatCount(status.unreadableCount, 'saved item')} couldn’t be read`;
    return { title, message: 'Anything that had synced will come back.' };
  }
  return null;
}
