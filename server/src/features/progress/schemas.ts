import { FEEDBACK_CATEGORIES } from '@offcuff/domain';
import { z } from 'zod';

import { localDateSchema } from '../../http/schemas';
import { practiceTargetSchema } from '../../language/coach/suggestion';

const mistakeGroupSchema = z
  .object({
    patternId: z.string(),
    title: z.string(),
    category: z.enum(FEEDBACK_CATEGORIES),
    status: z.enum(['recurring', 'seenOnce', 'fixed']),
    writingCount: z.int(),
    speakingCount: z.int(),
    cleanDraftCount: z.int().describe('Drafts since the last occurrence, if any was in writing'),
    cleanConversationCount: z.int().describe('Conversations since then, if any was in speech'),
    practiceTarget: practiceTargetSchema,
  })
  .meta({ id: 'MistakeGroup' });

const mistakeOccurrenceSchema = z
  .object({
    id: z.uuid(),
    sourceType: z.enum(['writing', 'speaking']),
    sentence: z.string(),
    start: z.int(),
    end: z.int(),
    suggestion: z.string().nullable().describe('Replaces the span of `sentence`'),
    message: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'MistakeOccurrence' });

export const mistakeDetailSchema = z
  .object({
    group: mistakeGroupSchema,
    occurrences: z.array(mistakeOccurrenceSchema).describe('The latest ones, newest first'),
  })
  .meta({ id: 'MistakeDetail' });

const seriesSchema = z
  .array(z.object({ date: localDateSchema, value: z.number() }).meta({ id: 'ProgressPoint' }))
  .describe('Oldest first');

export const progressSchema = z
  .object({
    issueRates: seriesSchema.describe('Items per 100 words at the first check of each draft'),
    speakingPaces: seriesSchema.describe('Words per minute of each spoken conversation'),
    wordbookSizes: seriesSchema.describe('Entries at weekly dates, the last of which is today'),
    mistakeGroups: z.array(mistakeGroupSchema),
  })
  .meta({ id: 'Progress' });

export type MistakeGroupView = z.infer<typeof mistakeGroupSchema>;
export type MistakeDetail = z.infer<typeof mistakeDetailSchema>;
export type Progress = z.infer<typeof progressSchema>;
