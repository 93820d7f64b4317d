import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { WritingPrompt } from '@/api/writing';
import { useSettings } from '@/hooks/useSettings';
import { useUserScope } from '@/hooks/useUserScope';
import { useWritingPromptsQuery } from '@/hooks/useWritingPromptsQuery';

import { rankPrompts } from './rankPrompts';

/** Returns the prompts, best fit first. Edits do not change the order while the caller is mounted. */
export function useWritingPrompts(): UseQueryResult<WritingPrompt[]> {
  const { drafts, records } = useUserScope();
  const settings = useSettings();
  const [usedPromptTexts] = useState(
    () => new Set(drafts.selectDrafts(records.store.getState()).map(({ prompt }) => prompt)),
  );

  return useWritingPromptsQuery((prompts) =>
    settings ? rankPrompts(prompts, settings, usedPromptTexts) : prompts,
  );
}
