import { FEEDBACK_CATEGORIES, FEEDBACK_ITEM_STATES } from '@offcuff/domain';
import { z } from 'zod';

const categorySchema = z.enum(FEEDBACK_CATEGORIES);

export const feedbackSchema = z.object({
  version: z.int(),
  status: z.enum(['checking', 'reviewed', 'failed']),
  isFullReview: z.boolean(),
  body: z.string(),
  items: z.array(
    z.object({
      id: z.string(),
      start: z.int(),
      end: z.int(),
      sentenceStart: z.int(),
      sentenceEnd: z.int(),
      category: categorySchema,
      message: z.string(),
      suggestion: z.string().nullable(),
      state: z.enum(FEEDBACK_ITEM_STATES),
      patternId: z.string(),
      phrase: z.object({ term: z.string(), definition: z.string() }).nullable(),
    }),
  ),
  scores: z.record(categorySchema, z.int()),
  scoreReasons: z.record(categorySchema, z.array(z.string())),
  coinsEarned: z.int(),
});
