import { CONVERSATIONS_QUERY_KEY } from '@/api/conversations';
import { PERSONAS_QUERY_KEY } from '@/api/personas';
import { useRefreshAccount } from '@/hooks/useAccount';
import { useUserScope } from '@/hooks/useUserScope';

/** Returns a function that reloads what a conversation changes: coins, memory, history and word use. */
export function useRefreshSpeakingData(): () => void {
  const { queryClient, sync } = useUserScope();
  const refreshAccount = useRefreshAccount();

  return () => {
    refreshAccount();
    void queryClient.invalidateQueries({ queryKey: PERSONAS_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: CONVERSATIONS_QUERY_KEY });
    void sync.syncNow();
  };
}
