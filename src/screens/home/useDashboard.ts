import { useQuery } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '@/api/account';
import { type Dashboard, DASHBOARD_QUERY_KEY, fetchDashboard } from '@/api/coach';
import { useAccountQuery } from '@/hooks/useAccount';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useStreak } from '@/hooks/useStreak';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useUserScope } from '@/hooks/useUserScope';
import { useWords } from '@/hooks/useWords';
import { PERSISTED_QUERY } from '@/stores/queryCache';
import { listDueWords } from '@/stores/wordEntry';

import {
  chooseOfflineSuggestion,
  type HomeSuggestion,
  needsConnection,
  WRITING_SUGGESTION,
} from './offlinePractice';

/** `suggestion` is undefined only while a returning learner's first card is loading. */
export function useDashboard(): { dashboard?: Dashboard; suggestion?: HomeSuggestion } {
  const { api } = useUserScope();
  const { isOnline, hasSyncFailed, pendingCount } = useSyncStatus();
  const { practiceDates } = useStreak();
  const isNewLearner =
    !useAccountQuery().data?.profile?.lastActiveDate && practiceDates.length === 0;
  const today = useToday();
  const offlineSuggestion = chooseOfflineSuggestion(listDueWords(useWords(), today).length);
  const { data: dashboard, isFetched } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: DASHBOARD_QUERY_KEY,
    queryFn: () => fetchDashboard(api),
  });
  useRefreshOnFocus(DASHBOARD_QUERY_KEY);
  useRefreshOnFocus(ACCOUNT_QUERY_KEY);

  if (dashboard) {
    const { suggestion } = dashboard;
    const hasUnsyncedEdits = pendingCount > 0 && (!isOnline || hasSyncFailed);
    // The stored card predates unsynced practice, so it may ask for what has just been done.
    const isOutdated = hasUnsyncedEdits && practiceDates.includes(today);
    const isReplaced = isOutdated || (!isOnline && needsConnection(suggestion.target.practiceType));
    return { dashboard, suggestion: isReplaced ? offlineSuggestion : suggestion };
  }
  if (isNewLearner) {
    return { suggestion: { ...WRITING_SUGGESTION, headline: 'Start your first practice' } };
  }
  return isFetched ? { suggestion: offlineSuggestion } : {};
}
