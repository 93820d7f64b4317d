import { AUDIENCES, countWords, DRAFT_LIMITS, DRAFT_TYPES } from '@offcuff/domain';
import { z } from 'zod';

import { formatNumber } from '@/wording/formatCount';

const { minWordCount, maxWordCount, maxCheckedBodyLength, maxTitleLength, maxPromptLength } =
  DRAFT_LIMITS;

export function isCheckableWordCount(wordCount: number): boolean {
  return wordCount >= minWordCount && wordCount <= maxWordCount;
}

/** What Check requires. Saving requires nothing, so that no text is lost. */
export const draftSchema = z.object({
  type: z.enum(DRAFT_TYPES),
  title: z.string().max(maxTitleLength),
  prompt: z.string().max(maxPromptLength).nullable(),
  audience: z.enum(AUDIENCES).nullable(),
  body: z
    .string()
    .max(
      maxCheckedBodyLength,
      `Check up to ${formatNumber(maxCheckedBodyLength)} characters at a time.`,
    )
    .refine((body) => isCheckableWordCount(countWords(body))),
});
