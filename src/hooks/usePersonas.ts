import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPersonas, type Persona, PERSONAS_QUERY_KEY } from '@/api/personas';
import { PERSISTED_QUERY } from '@/stores/queryCache';

import { useUserScope } from './useUserScope';

const STALE_MILLISECONDS = 60_000;

export function usePersonasQuery(): UseQueryResult<Persona[]> {
  const { api } = useUserScope();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: PERSONAS_QUERY_KEY,
    queryFn: () => fetchPersonas(api),
    staleTime: STALE_MILLISECONDS,
  });
}

export function usePersona(personaId: string | undefined): Persona | undefined {
  return usePersonasQuery().data?.find(({ id }) => id === personaId);
}
