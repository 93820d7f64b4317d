import { z } from 'zod';

import type { Mutation, SyncRecord } from '@/api/sync';

import { RECORD_SCHEMAS, RECORD_TYPES, type RecordData, type RecordType } from './recordSchemas';

export interface LocalRecord<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  /** Null for a tombstone. */
  data: RecordData<Type> | null;
  /** Epoch milliseconds on the server's clock. */
  updatedAt: number;
  /** The server version that `data` is, or that it was edited from; 0 if there is none. */
  version: number;
  /** True until the server acknowledges this `updatedAt`. The pending records are the queue. */
  isPending: boolean;
  intent: NonNullable<Mutation['intent']>;
  /** Set on a pending record that the server refused. It is not sent again until it is edited. */
  rejectionReason: string | null;
}

/** A record whose `data` can be narrowed by checking its `type`. */
export type AnyLocalRecord = { [Type in RecordType]: LocalRecord<Type> }[RecordType];

const envelopeSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: z.string(),
  data: z.unknown(),
  updatedAt: z.int().min(0).max(Date.UTC(9999, 0)),
  version: z.int(),
  isPending: z.boolean(),
  intent: z.enum(['replace', 'add', 'fill']),
  rejectionReason: z.string().nullable(),
});

export function getRecordKey({ type, id }: { type: string; id: string }): string {
  return `${type}:${id}`;
}

/** Returns null unless `value` is a valid record of a type that this version of the app knows. */
export function parseLocalRecord(value: unknown): LocalRecord | null {
  const envelope = envelopeSchema.safeParse(value).data;
  if (!envelope) {
    return null;
  }
  const data =
    envelope.data === null ? null : RECORD_SCHEMAS[envelope.type].safeParse(envelope.data).data;
  return data === undefined ? null : { ...envelope, data };
}

export function parseServerRecord(record: SyncRecord): LocalRecord | null {
  return parseLocalRecord({
    ...record,
    isPending: false,
    intent: 'replace',
    rejectionReason: null,
  });
}
