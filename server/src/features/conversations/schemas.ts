import { SCENARIOS } from '@offcuff/domain';
import { z } from 'zod';

export const CONVERSATION_STATUSES = ['active', 'ended', 'interrupted'] as const;
export const SPEAKERS = ['user', 'persona'] as const;

const phraseSchema = z
  .object({ term: z.string(), definition: z.string(), example: z.string() })
  .meta({ id: 'ConversationPhrase' });

export const hintSchema = z
  .object({
    example: z.string().describe('One way to begin the answer'),
    phrase: z.object({ term: z.string(), definition: z.string() }).nullable(),
  })
  .meta({ id: 'AnswerHint' });

const wordingSchema = z.object({
  original: z.string(),
  suggestion: z.string().describe('Replaces `original`; empty if it should be left out'),
  sentence: z.string().describe('The corrected sentence'),
  message: z.string(),
  phrase: phraseSchema.nullable(),
});

const tipsSchema = z
  .object({
    turnId: z.uuid(),
    wpm: z.int().nullable().describe('Null for a typed turn'),
    fillerCount: z.int(),
    pronNotes: z.array(z.string()).describe('At most one stress hint from the audio, as text'),
    stress: z
      .object({
        word: z.string(),
        display: z.string().describe('For example de·VEL·op'),
        isFromAudio: z.boolean().describe('False for a general tip, which claims no error'),
      })
      .nullable(),
    naturalWording: wordingSchema.nullable().describe('The correction to show at once'),
    otherWordings: z
      .array(wordingSchema)
      .optional()
      .describe('The turn’s other corrections. Absent from turns stored by 0.1.0'),
    usedGoalTerms: z.array(z.string()),
    isSample: z.boolean().describe('True if the transcript does not come from the audio'),
  })
  .meta({ id: 'TurnTips', description: 'Also the server event `tips`' });

export const turnSchema = z
  .object({
    id: z.uuid().describe('For a user turn, the client’s `turnId`'),
    speaker: z.enum(SPEAKERS),
    text: z.string(),
    isSample: z.boolean(),
    audioUrl: z.string().nullable(),
    hint: hintSchema.nullable(),
    tips: tipsSchema.nullable(),
  })
  .meta({ id: 'ConversationTurn' });

export const goalSchema = z
  .object({ term: z.string(), definition: z.string(), isUsed: z.boolean() })
  .meta({ id: 'ConversationGoal' });

const issueSchema = z
  .object({
    kind: z.enum(['wording', 'fillers', 'stress', 'pace', 'shortAnswers']),
    title: z.string(),
    detail: z.string(),
    phrase: phraseSchema.nullable().describe('Set if the issue names a word or phrase'),
  })
  .meta({ id: 'ConversationIssue' });

export const summarySchema = z
  .object({
    conversationId: z.uuid(),
    personaId: z.string(),
    scenario: z.enum(SCENARIOS),
    userTurnCount: z.int(),
    averageWpm: z.int().nullable().describe('Null if every turn was typed'),
    fillerCount: z.int(),
    topIssues: z.array(issueSchema),
    otherCorrections: z
      .array(issueSchema)
      .optional()
      .describe('Wording issues beyond `topIssues`. Absent from summaries stored by 0.1.0'),
    suggestedPhrases: z.array(phraseSchema),
    usedGoalTerms: z.array(z.string()),
    coinsEarned: z.int(),
    newMemoryNotes: z.array(z.string()),
    farewell: z.string(),
    isSample: z.boolean().describe('True if any transcript is a sample'),
  })
  .meta({ id: 'ConversationSummary', description: 'Also the server event `conversation:ended`' });

export const conversationOverviewSchema = z
  .object({
    id: z.uuid(),
    personaId: z.string(),
    scenario: z.enum(SCENARIOS),
    status: z.enum(CONVERSATION_STATUSES),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    userTurnCount: z.int(),
    averageWpm: z.int().nullable().describe('Null until the conversation has ended'),
  })
  .meta({ id: 'ConversationOverview' });

export const conversationDetailSchema = conversationOverviewSchema
  .extend({
    scenarioContext: z.string().nullable(),
    goals: z.array(goalSchema),
    turns: z.array(turnSchema),
    remainingTurnCount: z.int(),
    summary: summarySchema.nullable(),
  })
  .meta({ id: 'ConversationDetail' });

export type Wording = z.infer<typeof wordingSchema>;
export type Tips = z.infer<typeof tipsSchema>;
export type TurnView = z.infer<typeof turnSchema>;
export type GoalView = z.infer<typeof goalSchema>;
export type Issue = z.infer<typeof issueSchema>;
export type Summary = z.infer<typeof summarySchema>;
export type ConversationOverview = z.infer<typeof conversationOverviewSchema>;
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;
