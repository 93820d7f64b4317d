import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchWritingPrompts, type WritingPrompt } from '@/api/writing';
import { PERSISTED_QUERY } from '@/stores/queryCache';

import { useUserScope } from './useUserScope';

const STALE_MILLISECONDS = 60 * 60 * 1000;

export function useWritingPromptsQuery(
  select?: (prompts: WritingPrompt[]) => WritingPrompt[],
): UseQueryResult<WritingPrompt[]> {
  const { api } = useUserScope();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['writingPrompts'],
    queryFn: () => fetchWritingPrompts(api),
    staleTime: STALE_MILLISECONDS,
    select,
  });
}
