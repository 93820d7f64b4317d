import { SYNC_LIMITS } from '@offcuff/domain';

import type { Mutation } from '@/api/sync';

import type { LocalRecord } from './localRecord';

/** Small enough to upload within the request timeout on a poor connection. */
const TARGET_BATCH_BYTES = 256 * 1024;
const MAX_ENVELOPE_BYTES = 1024;

export function createMutation({
  type,
  id,
  data,
  updatedAt,
  version,
  intent,
}: LocalRecord): Mutation {
  return { type, id, data, updatedAt, baseVersion: version, intent };
}

/** Splits `records` into requests. `oversizedRecords` would not fit even in a request of their own. */
export function splitIntoBatches(records: LocalRecord[]): {
  batches: LocalRecord[][];
  oversizedRecords: LocalRecord[];
} {
  const encoder = new TextEncoder();
  const batches: LocalRecord[][] = [];
  const oversizedRecords: LocalRecord[] = [];
  let batchBytes = 0;

  for (const record of records) {
    const recordBytes = encoder.encode(JSON.stringify(createMutation(record))).length;
    const batch = batches.at(-1);
    if (recordBytes > SYNC_LIMITS.maxPushBytes - MAX_ENVELOPE_BYTES) {
      oversizedRecords.push(record);
    } else if (
      batch &&
      batch.length < SYNC_LIMITS.maxMutationCount &&
      batchBytes + recordBytes <= TARGET_BATCH_BYTES
    ) {
      batch.push(record);
      batchBytes += recordBytes;
    } else {
      batches.push([record]);
      batchBytes = recordBytes;
    }
  }
  return { batches, oversizedRecords };
}
