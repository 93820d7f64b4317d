import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Account, ACCOUNT_QUERY_KEY, fetchAccount } from '@/api/account';
import { PERSISTED_QUERY } from '@/stores/queryCache';

import { useUserScope } from './useUserScope';

const STALE_MILLISECONDS = 30_000;

export function useAccountQuery(): UseQueryResult<Account> {
  const { api } = useUserScope();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => fetchAccount(api),
    staleTime: STALE_MILLISECONDS,
  });
}

/** Returns the last coin balance that the server confirmed. */
export function useCoinBalance(): number {
  return useAccountQuery().data?.profile?.coins ?? 0;
}

/** Returns a function to call after anything that changes the coins or the streak. */
export function useRefreshAccount(): () => void {
  const { queryClient } = useUserScope();
  return () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}
