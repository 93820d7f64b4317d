import type { PracticeType } from '@offcuff/domain';
import { useQuery } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '@/api/account';
import {
  type CoachSuggestion,
  type Dashboard,
  DASHBOARD_QUERY_KEY,
  fetchDashboard,
} from '@/api/coach';
import { useAccountQuery } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useUserScope } from '@/hooks/useUserScope';
import { PERSISTED_QUERY } from '@/stores/queryCache';

export type HomeSuggestion = Pick<CoachSuggestion, 'headline' | 'reason' | 'minutes' | 'target'>;

const ONLINE_PRACTICE_TYPES: PracticeType[] = ['speaking', 'game'];

/** Shown when no stored card can be followed. Writing always works offline. */
const FALLBACK_SUGGESTION: HomeSuggestion = {
  headline: 'Keep your English moving',
  reason: 'Write a short email. What you write shows your coach what to work on next.',
  minutes: 5,
  target: { practiceType: 'writing', draftType: 'email', promptId: null },
};

/** `suggestion` is undefined only while a returning learner's first card is loading. */
export function useDashboard(): { dashboard?: Dashboard; suggestion?: HomeSuggestion } {
  const { api } = useUserScope();
  const isOnline = useIsOnline();
  const isNewLearner = !useAccountQuery().data?.profile?.lastActiveDate;
  const { data: dashboard, isFetched } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: DASHBOARD_QUERY_KEY,
    queryFn: () => fetchDashboard(api),
  });
  useRefreshOnFocus(DASHBOARD_QUERY_KEY);
  useRefreshOnFocus(ACCOUNT_QUERY_KEY);

  if (dashboard) {
    const { suggestion } = dashboard;
    const isAvailable = isOnline || !ONLINE_PRACTICE_TYPES.includes(suggestion.target.practiceType);
    return { dashboard, suggestion: isAvailable ? suggestion : FALLBACK_SUGGESTION };
  }
  if (isNewLearner) {
    return { suggestion: { ...FALLBACK_SUGGESTION, headline: 'Start your first practice' } };
  }
  return isFetched ? { suggestion: FALLBACK_SUGGESTION } : {};
}
