import { useIsFocused } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useSyncStatus } from './useSyncStatus';
import { useToday } from './useToday';
import { useUserScope } from './useUserScope';

/**
 * Fetches a stale query again when its tab regains focus. While the tab is focused, it also does so
 * after queued edits have synced and when the date changes. `queryKey` must be a constant.
 */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  const { queryClient } = useUserScope();
  const isFocused = useIsFocused();
  const hasPendingEdits = useSyncStatus().pendingCount > 0;
  const today = useToday();
  const hadPendingEditsRef = useRef(hasPendingEdits);

  useEffect(() => {
    // A request that is already in flight may have been answered before the edits arrived.
    const cancelRefetch = hadPendingEditsRef.current && !hasPendingEdits;
    hadPendingEditsRef.current = hasPendingEdits;
    if (isFocused) {
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch });
    }
  }, [queryClient, queryKey, isFocused, hasPendingEdits, today]);
}
