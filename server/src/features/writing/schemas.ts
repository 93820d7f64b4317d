import {
  AUDIENCES,
  countWords,
  DRAFT_LIMITS,
  DRAFT_TYPES,
  FEEDBACK_CATEGORIES,
  FEEDBACK_ITEM_STATES,
  type FeedbackCategory,
} from '@offcuff/domain';
import { z } from 'zod';

import { defineText } from '../../http/schemas';

const { minWordCount, maxWordCount } = DRAFT_LIMITS;

export const draftIdSchema = z.uuid().toLowerCase();

export const checkRequestSchema = z.object({
  draftId: draftIdSchema,
  type: z.enum(DRAFT_TYPES),
  title: defineText(DRAFT_LIMITS.maxTitleLength),
  body: defineText(DRAFT_LIMITS.maxCheckedBodyLength).refine(
    hasCheckableWordCount,
    `Expected ${minWordCount} to ${maxWordCount} words`,
  ),
  prompt: defineText(DRAFT_LIMITS.maxPromptLength).nullable().default(null),
  audience: z.enum(AUDIENCES).nullable().default(null),
});

export type CheckRequest = z.output<typeof checkRequestSchema>;

const feedbackItemSchema = z
  .object({
    id: z.uuid(),
    start: z.int(),
    end: z.int(),
    sentenceStart: z.int(),
    sentenceEnd: z.int(),
    category: z.enum(FEEDBACK_CATEGORIES),
    message: z.string(),
    suggestion: z.string().nullable(),
    state: z.enum(FEEDBACK_ITEM_STATES),
    patternId: z.string(),
    phrase: z.object({ term: z.string(), definition: z.string() }).nullable(),
  })
  .meta({ id: 'FeedbackItem' });

export const feedbackSchema = z
  .object({
    version: z.int().describe('Increases with every change of this feedback'),
    status: z.enum(['checking', 'reviewed', 'failed']),
    isFullReview: z.boolean().describe('Whether a language model has reviewed the text'),
    body: z.string().describe('The checked text; `start` and `end` are UTF-16 offsets into it'),
    items: z.array(feedbackItemSchema),
    scores: definePerCategory(z.int()),
    scoreReasons: definePerCategory(z.array(z.string())),
    coinsEarned: z.int(),
  })
  .meta({ id: 'Feedback' });

function definePerCategory<Value extends z.ZodType>(
  schema: Value,
): z.ZodObject<Record<FeedbackCategory, Value>> {
  return z.object({ grammar: schema, wordChoice: schema, tone: schema, structure: schema });
}

function hasCheckableWordCount(body: string): boolean {
  const wordCount = countWords(body);
  return wordCount >= minWordCount && wordCount <= maxWordCount;
}
