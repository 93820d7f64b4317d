import {
  AUDIENCES,
  DEVICE_PRACTICE_TYPES,
  DRAFT_TYPES,
  FEEDBACK_ITEM_STATES,
  GOALS,
  LEVELS,
  WORD_SOURCE_TYPES,
  WORD_STATUSES,
} from '@offcuff/domain';
import { z } from 'zod';

import type { SyncRecord } from '@/api/sync';

import { feedbackSchema } from './feedbackSchema';

type ServerSchemas = { [Record in SyncRecord as Record['type']]?: z.ZodType<Record['data']> };

/**
 * The data of each record type, checked when it is read from storage or from the server. Length
 * limits are the server's to enforce: a record that it rejects must still load.
 */
export const RECORD_SCHEMAS = {
  word: z.object({
    term: z.string(),
    definition: z.string(),
    example: z.string(),
    sourceType: z.enum(WORD_SOURCE_TYPES),
    sourceId: z.string().nullable(),
    sourceTitle: z.string().nullable(),
    addedDate: z.iso.date(),
    createdAt: z.iso.datetime(),
  }),
  reviewSchedule: z.object({
    status: z.enum(WORD_STATUSES),
    ease: z.number(),
    intervalDays: z.int(),
    nextReview: z.iso.date(),
  }),
  wordUsage: z.object({
    useCount: z.int(),
    sentence: z.string(),
    sourceType: z.enum(['writing', 'speaking']),
    lastUsedAt: z.iso.datetime(),
  }),
  draft: z.object({
    type: z.enum(DRAFT_TYPES),
    title: z.string(),
    prompt: z.string().nullable(),
    audience: z.enum(AUDIENCES).nullable(),
    body: z.string(),
  }),
  feedback: feedbackSchema,
  feedbackItemState: z.object({ state: z.enum(FEEDBACK_ITEM_STATES) }),
  practice: z.object({ type: z.enum(DEVICE_PRACTICE_TYPES), date: z.iso.date() }),
  finishedArticle: z.object({}),
  settings: z.object({ level: z.enum(LEVELS), goals: z.array(z.enum(GOALS)) }),
  timeZone: z.object({ timeZone: z.string() }),
} satisfies ServerSchemas;

export type RecordType = keyof typeof RECORD_SCHEMAS;

export type RecordData<Type extends RecordType> = z.output<(typeof RECORD_SCHEMAS)[Type]>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];
