import type { z } from 'zod';

import type { Database } from '../../db/database';
import type { UserTransaction } from '../accounts/user-transaction';

export const MUTATION_INTENTS = ['replace', 'add', 'fill'] as const;

/** One state of a record. `data` is null for a tombstone. */
export interface RecordWrite<Data> {
  id: string;
  data: Data | null;
  /** Epoch milliseconds. */
  updatedAt: number;
  deviceId: string;
}

export interface StoredRecord<Data> extends RecordWrite<Data> {
  version: number;
}

export interface Mutation<Data> extends RecordWrite<Data> {
  /** The version that the device had when it made the edit; 0 if it had none. */
  baseVersion: number;
  /** Only words have intents other than `replace`. */
  intent: (typeof MUTATION_INTENTS)[number];
}

export interface LiveRecord<Data> {
  id: string;
  data: Data;
}

/** How many live records of one type a user can have. */
interface RecordQuota {
  maxCount: number;
  /** The user-facing reason to refuse one more. */
  rejectionReason: string;
  countRecords(database: Database, userId: string): Promise<number>;
}

/** Connects one record type to the feature that stores it. */
export interface RecordHandler<Data = unknown> {
  type: string;
  idSchema: z.ZodType<string>;
  dataSchema: z.ZodType<Data>;
  /** How many records of this type fill a pull response. Lower for larger records. */
  maxPullCount: number;
  /** Omitted for a type whose records a device cannot create at will. */
  quota?: RecordQuota;
  /** Returns the data by id. An id that is left out is a tombstone. */
  readRecords(database: Database, userId: string, ids: string[]): Promise<Map<string, Data>>;
  /** Omitted for a type that only the server writes. */
  saveRecords?(transaction: UserTransaction, records: LiveRecord<Data>[]): Promise<void>;
  /** Omitted for a type that a device cannot delete. */
  deleteRecords?(transaction: UserTransaction, ids: string[]): Promise<void>;
  /** Returns a user-facing reason to refuse data that satisfies `dataSchema`, or null. */
  findRejectionReason?(
    transaction: UserTransaction,
    record: LiveRecord<Data>,
  ): string | null | Promise<string | null>;
  /** Returns the writes that `mutation` causes. The default is last write wins. */
  resolveMutation?(mutation: Mutation<Data>, stored: StoredRecord<Data>): RecordWrite<Data>[];
}

/** Infers the data type of `handler` from its schema. */
export function defineRecordHandler<Data>(handler: RecordHandler<Data>): RecordHandler<Data> {
  return handler;
}

export function isLaterWrite(write: RecordWrite<unknown>, other: RecordWrite<unknown>): boolean {
  return write.updatedAt === other.updatedAt
    ? write.deviceId > other.deviceId
    : write.updatedAt > other.updatedAt;
}

export function resolveLastWrite<Data>(
  mutation: Mutation<Data>,
  stored: StoredRecord<Data>,
): RecordWrite<Data>[] {
  return isLaterWrite(mutation, stored) ? [mutation] : [];
}
