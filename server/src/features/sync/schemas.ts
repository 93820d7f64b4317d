import { z } from 'zod';

import { MUTATION_INTENTS } from './record-handler';
import { RECORD_HANDLERS } from './record-handlers';

export const epochMillisecondsSchema = z.int().min(0);

export const mutationSchema = z
  .object({
    type: z.string(),
    id: z.string(),
    data: z.unknown().describe('The data of the `SyncRecord` of this type, or null to delete'),
    updatedAt: epochMillisecondsSchema.min(1),
    baseVersion: z.int().min(0).default(0),
    intent: z.enum(MUTATION_INTENTS).default('replace'),
  })
  .meta({ id: 'Mutation' });

export const syncRecordSchema = z
  .union(
    RECORD_HANDLERS.map(({ type, dataSchema }) =>
      z.object({
        type: z.literal(type),
        id: z.string(),
        version: z.int(),
        updatedAt: epochMillisecondsSchema,
        data: dataSchema.nullable(),
      }),
    ),
  )
  .meta({ id: 'SyncRecord' });

export const mutationResultSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('applied') }),
    z
      .object({ status: z.literal('resolved'), record: syncRecordSchema })
      .describe('The mutation lost, was merged or was a resend; `record` is what the server holds'),
    z.object({ status: z.literal('rejected'), reason: z.string() }),
    z
      .object({ status: z.literal('clockAhead'), minUpdatedAt: epochMillisecondsSchema })
      .describe('Send the mutation again with a corrected `updatedAt`'),
  ])
  .meta({ id: 'MutationResult' });

export type SyncRecord = z.output<typeof syncRecordSchema>;
export type MutationResult = z.output<typeof mutationResultSchema>;
