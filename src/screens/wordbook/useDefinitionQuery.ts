import { countWords, WORD_LIMITS } from '@offcuff/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { defineTerm } from '@/api/dictionary';
import type { Schema } from '@/api/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserScope } from '@/hooks/useUserScope';

/** Looks `term` up. It stays idle while offline, and for a term that the server would refuse. */
export function useDefinitionQuery(term: string): UseQueryResult<Schema<'TermDefinition'>> {
  const { api } = useUserScope();
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: ['definition', { term }],
    queryFn: () => defineTerm(api, { term }),
    enabled: isOnline && countWords(term) > 0 && term.length <= WORD_LIMITS.maxTermLength,
    staleTime: Infinity,
  });
}
