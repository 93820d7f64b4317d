import { useQuery } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '@/api/account';
import { type Dashboard, DASHBOARD_QUERY_KEY, fetchDashboard } from '@/api/coach';
import { useAccountQuery } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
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
  const isOnline = useIsOnline();
  const isNewLearner = !useAccountQuery().data?.profile?.lastActiveDate;
  const offlineSuggestion = chooseOfflineSuggestion(listDueWords(useWords(), useToday()).length);
  const { data: dashboard, isFetched } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: DASHBOARD_QUERY_KEY,
    queryFn: () => fetchDashboard(api),
  });
  useRefreshOnFocus(DASHBOARD_QUERY_KEY);
  useRefreshOnFocus(ACCOUNT_QUERY_KEY);

  if (dashboard) {
    const { suggestion } = dashboard;
    const { practiceType } = suggestion.target;
    // A stored review card still counts the words that have been reviewed offline since.
    const isReplaced = !isOnline && (needsConnection(practiceType) || practiceType === 'review');
    return { dashboard, suggestion: isReplaced ? offlineSuggestion : suggestion };
  }
  if (isNewLearner) {
    return { suggestion: { ...WRITING_SUGGESTION, headline: 'Start your first practice' } };
  }
  return isFetched ? { suggestion: offlineSuggestion } : {};
}
