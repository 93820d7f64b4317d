import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchWritingPrompts, type WritingPrompt } from '@/api/writing';
import { useSettings } from '@/hooks/useSettings';
import { useUserScope } from '@/hooks/useUserScope';
import { PERSISTED_QUERY } from '@/stores/queryCache';

import { rankPrompts } from './rankPrompts';

const STALE_MILLISECONDS = 60 * 60 * 1000;

/** Returns the prompts, best fit first. Edits do not change the order while the caller is mounted. */
export function useWritingPrompts(): UseQueryResult<WritingPrompt[]> {
  const { api, drafts, records } = useUserScope();
  const settings = useSettings();
  const [usedPromptTexts] = useState(
    () => new Set(drafts.selectDrafts(records.store.getState()).map(({ prompt }) => prompt)),
  );

  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['writingPrompts'],
    queryFn: () => fetchWritingPrompts(api),
    staleTime: STALE_MILLISECONDS,
    select: (prompts) => (settings ? rankPrompts(prompts, settings, usedPromptTexts) : prompts),
  });
}
