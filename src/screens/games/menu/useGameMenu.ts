import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchGameMenu, type GameMenu, GAMES_QUERY_KEY } from '@/api/games';
import { useUserScope } from '@/hooks/useUserScope';
import { PERSISTED_QUERY } from '@/stores/queryCache';

/** Fetches again whenever the screen regains focus, since other screens add mistakes. */
export function useGameMenuQuery(): UseQueryResult<GameMenu> {
  const { api } = useUserScope();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: GAMES_QUERY_KEY,
    queryFn: () => fetchGameMenu(api),
    subscribed: useIsFocused(),
  });
}
