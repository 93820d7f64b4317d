import { COACH_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { suggestionSchema } from '../../language/coach/suggestion';
import { replaceInvalidCharacters } from '../../language/text/invalid-characters';

export const COACH_ROLES = ['user', 'coach'] as const;

export const coachRequestSchema = z.object({
  // The service checks the length, so that its refusal is worded for the user.
  text: z
    .string()
    .trim()
    .overwrite(replaceInvalidCharacters)
    .describe(`1 to ${COACH_LIMITS.maxMessageLength} characters`),
  requestId: z.uuid().nullish().describe('Repeating it returns the first reply'),
});

export const coachMessageSchema = z
  .object({
    id: z.string(),
    role: z.enum(COACH_ROLES),
    text: z.string(),
    suggestion: suggestionSchema.nullable(),
    followUps: z
      .array(z.string())
      .optional()
      .describe('Messages that can be sent next with one tap'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'CoachMessage' });

export const coachMessagePageSchema = z
  .object({ messages: z.array(coachMessageSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'CoachMessagePage' });

export const dashboardSchema = z
  .object({
    suggestion: suggestionSchema,
    latestWpm: z.int().nullable().describe('Null until a conversation has a spoken turn'),
    lastPartnerName: z.string().nullable(),
    newestArticleIds: z
      .array(z.string())
      .describe('The newest unfinished articles at the level of the user'),
    mistakeItemCount: z.int().describe('Recent sentences of the user that a game can use'),
  })
  .meta({ id: 'Dashboard' });

export type CoachRequest = z.infer<typeof coachRequestSchema>;
export type CoachMessage = z.infer<typeof coachMessageSchema>;
export type CoachMessagePage = z.infer<typeof coachMessagePageSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
