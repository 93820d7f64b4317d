import { z } from 'zod';

import type { KeyValueStorage } from '@/platform/services';

import { getRecordKey, type LocalRecord, parseLocalRecord } from './localRecord';

const FORMAT_VERSION = 1;
// SQLite on Android allows 999 parameters in a query.
const READ_CHUNK_SIZE = 500;
/** Appended to a key whose value is unreadable, so that a new value does not overwrite it. */
const ALTERNATE_KEY_SUFFIX = '~';

const storedValueSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown(),
});

const metadataSchema = z.object({
  deviceId: z.uuid(),
  pulledVersion: z.int().min(0),
  /** Server time minus device time, in milliseconds. */
  clockOffset: z.int(),
  hasSynced: z.boolean(),
  /** The unreadable values that the user has already been told about. */
  knownUnreadableCount: z.int(),
});

export type SyncMetadata = z.output<typeof metadataSchema>;

export interface StoredState {
  records: LocalRecord[];
  metadata: SyncMetadata | null;
  unreadableCount: number;
}

export interface RecordStorage {
  loadState(): Promise<StoredState>;
  saveState(records: LocalRecord[], metadata?: SyncMetadata): Promise<void>;
}

/** Stores each record under its own key, which starts with `keyPrefix`. */
export function createRecordStorage(storage: KeyValueStorage, keyPrefix: string): RecordStorage {
  const metadataKey = `${keyPrefix}syncMetadata`;
  const recordKeyPrefix = `${keyPrefix}record:`;
  /** The keys that must not be written: unreadable, or superseded by an alternate key. */
  const reservedKeys = new Set<string>();

  function getStorageKey(record: LocalRecord): string {
    let key = `${recordKeyPrefix}${getRecordKey(record)}`;
    while (reservedKeys.has(key)) {
      key += ALTERNATE_KEY_SUFFIX;
    }
    return key;
  }

  return {
    async loadState() {
      const allKeys = await storage.getAllKeys();
      // Sorted, so that a record under an alternate key follows and replaces the original.
      const keys = allKeys.filter((key) => key.startsWith(recordKeyPrefix)).sort();
      const records: LocalRecord[] = [];
      for (const [key, text] of await readValues(storage, keys)) {
        const record = parseLocalRecord(decodeValue(text));
        if (record) {
          records.push(record);
        } else {
          reservedKeys.add(key);
        }
        if (key.endsWith(ALTERNATE_KEY_SUFFIX)) {
          reservedKeys.add(key.slice(0, -ALTERNATE_KEY_SUFFIX.length));
        }
      }
      const metadata = metadataSchema.safeParse(decodeValue(await storage.getItem(metadataKey)));
      return {
        records,
        metadata: metadata.data ?? null,
        unreadableCount: keys.length - records.length,
      };
    },

    async saveState(records, metadata) {
      if (records.length > 0) {
        await storage.multiSet(
          records.map((record) => [getStorageKey(record), encodeValue(record)]),
        );
      }
      // Written last, so that `pulledVersion` never gets ahead of the stored records.
      if (metadata) {
        await storage.setItem(metadataKey, encodeValue(metadata));
      }
    },
  };
}

type KeyValuePair = readonly [string, string | null];

async function readValues(storage: KeyValueStorage, keys: string[]): Promise<KeyValuePair[]> {
  const pairs: KeyValuePair[] = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_CHUNK_SIZE) {
    pairs.push(...(await readChunk(storage, keys.slice(startIndex, startIndex + READ_CHUNK_SIZE))));
  }
  return pairs;
}

/** On Android one oversized value fails a whole `multiGet`, so the others are then read singly. */
async function readChunk(
  storage: KeyValueStorage,
  keys: string[],
): Promise<readonly KeyValuePair[]> {
  try {
    return await storage.multiGet(keys);
  } catch {
    return Promise.all(
      keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
    );
  }
}

function encodeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns undefined for text that is not JSON in the current format. */
function decodeValue(text: string | null): unknown {
  try {
    return storedValueSchema.parse(JSON.parse(text ?? '')).value;
  } catch {
    return undefined;
  }
}
