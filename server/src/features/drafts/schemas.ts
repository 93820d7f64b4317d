import { AUDIENCES, DRAFT_LIMITS, DRAFT_TYPES } from '@offcuff/domain';
import { z } from 'zod';

import { defineText } from '../../http/schemas';

export const draftSchema = z.object({
  type: z.enum(DRAFT_TYPES),
  title: defineText(DRAFT_LIMITS.maxTitleLength),
  prompt: defineText(DRAFT_LIMITS.maxPromptLength).nullable(),
  audience: z.enum(AUDIENCES).nullable(),
  body: defineText(DRAFT_LIMITS.maxStoredBodyLength),
});

export type DraftData = z.output<typeof draftSchema>;
