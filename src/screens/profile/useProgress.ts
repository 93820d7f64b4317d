import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchProgress, type Progress, PROGRESS_QUERY_KEY } from '@/api/progress';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useUserScope } from '@/hooks/useUserScope';
import { PERSISTED_QUERY } from '@/stores/queryCache';

export function useProgress(): UseQueryResult<Progress> {
  const { api } = useUserScope();
  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey: PROGRESS_QUERY_KEY,
    queryFn: () => fetchProgress(api),
  });
  useRefreshOnFocus(PROGRESS_QUERY_KEY);
  return query;
}
