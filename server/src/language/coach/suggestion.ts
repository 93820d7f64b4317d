import { DRAFT_TYPES, GAMES, SCENARIOS } from '@offcuff/domain';
import { z } from 'zod';

export const practiceTargetSchema = z
  .discriminatedUnion('practiceType', [
    z.object({
      practiceType: z.literal('writing'),
      draftType: z.enum(DRAFT_TYPES),
      promptId: z.string().nullable(),
    }),
    z.object({
      practiceType: z.literal('speaking'),
      personaId: z.string(),
      scenario: z.enum(SCENARIOS),
    }),
    z.object({ practiceType: z.literal('reading'), articleId: z.string() }),
    z.object({
      practiceType: z.literal('game'),
      game: z.enum(GAMES),
      patternId: z.string().nullable(),
    }),
    z.object({ practiceType: z.literal('review') }),
  ])
  .meta({ id: 'PracticeTarget', description: 'The screen that a card opens' });

export const suggestionSchema = z
  .object({
    headline: z.string().describe('What to do, for the card on Home'),
    reason: z.string(),
    title: z.string().describe('The name of the activity, for the card in the chat'),
    subtitle: z.string(),
    minutes: z.int(),
    target: practiceTargetSchema,
  })
  .meta({ id: 'CoachSuggestion' });

export type PracticeTarget = z.infer<typeof practiceTargetSchema>;
export type Suggestion = z.infer<typeof suggestionSchema>;
