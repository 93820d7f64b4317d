import { AUDIENCES, DRAFT_TYPES, GOALS, LEVELS } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../../content-files';

export const writingPromptSchema = z
  .object({
    id: z.string(),
    type: z.enum(DRAFT_TYPES),
    title: z.string(),
    text: z.string(),
    audience: z.enum(AUDIENCES).nullable(),
    goals: z.array(z.enum(GOALS)).min(1),
    level: z.enum(LEVELS),
  })
  .meta({ id: 'WritingPrompt' });

export type WritingPrompt = z.output<typeof writingPromptSchema>;

export function readWritingPrompts(): WritingPrompt[] {
  return readContentFile('writing-prompts.yaml', z.array(writingPromptSchema));
}
