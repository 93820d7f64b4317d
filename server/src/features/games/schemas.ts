import { GAME_LIMITS, GAMES } from '@offcuff/domain';
import { z } from 'zod';

import { contentIdSchema, defineText } from '../../http/schemas';
import { TONES } from '../../language/grading/rewrite-task';
import { ITEM_SOURCES } from './items/game-item';

export const gameMenuSchema = z
  .object({
    packs: z.array(
      z
        .object({
          id: z.string(),
          title: z.string(),
          description: z.string(),
          game: z.enum(GAMES),
          coinCost: z.int(),
          itemCount: z.int(),
          isUnlocked: z.boolean(),
        })
        .meta({ id: 'GamePack' }),
    ),
    mistakeItemCount: z.int().describe('Recent sentences of the user that `fixSentence` can use'),
  })
  .meta({ id: 'GameMenu' });

export const roundRequestSchema = z.object({
  game: z.enum(GAMES),
  packId: contentIdSchema.nullish(),
  patternId: contentIdSchema
    .nullish()
    .describe('Focuses the round on a kind of mistake. Ignored with `packId`'),
});

const gameItemSchema = z
  .object({
    id: z.string(),
    situation: z.string(),
    prompt: z.string().describe('In `pickNatural`, `____` marks the gap'),
    options: z.array(z.string()).optional().describe('Only in `pickNatural`'),
    targetTone: z.enum(TONES).nullable(),
    source: z.enum(ITEM_SOURCES),
    origin: z.string().nullable().describe('Tells the user where a generated item came from'),
  })
  .meta({ id: 'GameItem' });

export const gameRoundSchema = z
  .object({ roundId: z.uuid(), items: z.array(gameItemSchema) })
  .meta({ id: 'GameRound' });

export const answerRequestSchema = z.object({
  itemId: z.uuid().toLowerCase(),
  answer: defineText(GAME_LIMITS.maxAnswerLength),
});

export const answerResultSchema = z
  .object({
    isCorrect: z.boolean(),
    reason: z.string().nullable().describe('Why a rewrite was refused'),
    expectedAnswer: z.string(),
    explanation: z.string(),
    phrase: z.object({ term: z.string(), definition: z.string(), example: z.string() }),
    coinsEarned: z.int().describe('Paid by this request, so 0 when an answer is repeated'),
  })
  .meta({ id: 'GameAnswerResult' });

export type GameMenu = z.infer<typeof gameMenuSchema>;
export type RoundRequest = z.infer<typeof roundRequestSchema>;
export type ItemView = z.infer<typeof gameItemSchema>;
export type GameRound = z.infer<typeof gameRoundSchema>;
export type AnswerRequest = z.infer<typeof answerRequestSchema>;
export type AnswerResult = z.infer<typeof answerResultSchema>;
