import { CONVERSATION_LIMITS, SCENARIOS } from '@offcuff/domain';
import { z } from 'zod';

import { contentIdSchema, defineText } from '../../http/schemas';
import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '../../speech/pcm';
import { goalSchema, hintSchema, type Summary, type Tips, turnSchema } from './schemas';

const remainingTurnCountSchema = z.int().describe('Turn records left before the cap');

export const startRequestSchema = z.object({
  personaId: contentIdSchema,
  scenario: z.enum(SCENARIOS),
  scenarioContext: defineText(CONVERSATION_LIMITS.maxScenarioContextLength).trim().nullish(),
});

export const conversationRequestSchema = z.object({ conversationId: z.uuid().toLowerCase() });

export const audioChunkSchema = z.object({
  turnId: z.uuid(),
  chunkIndex: z.int().min(0),
  sampleRate: z.int().min(MIN_SAMPLE_RATE).max(MAX_SAMPLE_RATE),
  pcmData: z
    .custom<Uint8Array>(
      (data) => data instanceof Uint8Array && data.length % Int16Array.BYTES_PER_ELEMENT === 0,
      'Expected binary mono 16-bit PCM',
    )
    .meta({ type: 'string', format: 'binary' }),
});

export const turnEndRequestSchema = z
  .object({
    turnId: z.uuid(),
    chunkCount: z.int().min(0).nullish().describe('For a spoken turn'),
    text: defineText(CONVERSATION_LIMITS.maxTypedTurnLength)
      .trim()
      .min(1)
      .nullish()
      .describe('For a typed turn'),
  })
  .refine(({ chunkCount, text }) => (typeof chunkCount === 'number') !== Boolean(text), {
    error: 'Expected either chunkCount or text',
  });

const startResultSchema = z.object({ conversationId: z.uuid(), goals: z.array(goalSchema) });

const turnEndResultSchema = z.object({
  turn: turnSchema,
  remainingTurnCount: remainingTurnCountSchema,
});

const partialTranscriptSchema = z.object({
  turnId: z.uuid(),
  text: z.string().describe('The whole transcript so far'),
  isSample: z.boolean(),
});

const replySchema = z.object({
  id: z.uuid().describe('The id of the persona’s turn'),
  answeredTurnId: z.uuid().nullable().describe('Null for the opening'),
  text: z.string(),
  audioUrl: z.string().nullable().describe('Null if the server has no Speaker'),
  hint: hintSchema.nullable(),
  isFarewell: z.boolean().describe('True if the answered turn said goodbye'),
  remainingTurnCount: remainingTurnCountSchema,
});

const socketErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  turnId: z.uuid().optional(),
});

export type StartRequest = z.output<typeof startRequestSchema>;
export type ConversationRequest = z.output<typeof conversationRequestSchema>;
export type AudioChunk = z.output<typeof audioChunkSchema>;
export type TurnEndRequest = z.output<typeof turnEndRequestSchema>;
export type StartResult = z.infer<typeof startResultSchema>;
export type TurnEndResult = z.infer<typeof turnEndResultSchema>;
export type PartialTranscript = z.infer<typeof partialTranscriptSchema>;
export type Reply = z.infer<typeof replySchema>;
export type SocketError = z.infer<typeof socketErrorSchema>;

export interface ServerToClientEvents {
  'transcript:partial': (partialTranscript: PartialTranscript) => void;
  'turn:reply': (reply: Reply) => void;
  tips: (tips: Tips) => void;
  'conversation:ended': (summary: Summary) => void;
  error: (error: SocketError) => void;
}

/** The OpenAPI components of what only a socket client sends. */
export const CLIENT_PAYLOAD_SCHEMAS = {
  ConversationStartRequest: startRequestSchema.describe('Client event `conversation:start`'),
  ConversationRequest: conversationRequestSchema.describe(
    'Client events `conversation:resume`, acknowledged with ConversationDetail, and ' +
      '`conversation:end`, acknowledged with ConversationSummary',
  ),
  AudioChunk: audioChunkSchema.describe('Client event `audio:chunk`'),
  TurnEndRequest: turnEndRequestSchema.describe('Client event `turn:end`'),
};

/** The OpenAPI components of what only a socket client receives. */
export const SERVER_PAYLOAD_SCHEMAS = {
  ConversationStartResult: startResultSchema.describe('Acknowledges `conversation:start`'),
  TurnEndResult: turnEndResultSchema.describe('Acknowledges `turn:end` once it is stored'),
  PartialTranscript: partialTranscriptSchema.describe('Server event `transcript:partial`'),
  TurnReply: replySchema.describe('Server event `turn:reply`'),
  SocketError: socketErrorSchema.describe('Server event `error`, or `error` of a refusal'),
};
