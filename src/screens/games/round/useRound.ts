import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { createRound, type GameRound, type RoundRequest } from '@/api/games';
import { useUserScope } from '@/hooks/useUserScope';

/** Starts one round for the life of the component. */
export function useRoundQuery(request: RoundRequest): UseQueryResult<GameRound> {
  const { api } = useUserScope();
  return useQuery({
    queryKey: ['gameRound', useId(), request],
    queryFn: () => createRound(api, request),
    staleTime: Infinity,
    gcTime: 0,
  });
}
