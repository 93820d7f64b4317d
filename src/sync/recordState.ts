import { type AnyLocalRecord, getRecordKey, type LocalRecord } from './localRecord';
import { RECORD_TYPES, type RecordType } from './recordSchemas';
import type { SyncMetadata } from './recordStorage';

export type RecordMap<Type extends RecordType> = ReadonlyMap<string, LocalRecord<Type>>;

type RecordMaps = { [Type in RecordType]: RecordMap<Type> };

/** What is on disk. Memory changes only after a write has succeeded. */
export interface RecordState {
  isLoaded: boolean;
  /** By type and id, tombstones included. A map is replaced whenever its contents change. */
  records: RecordMaps;
  /** By record key, rejected records included. */
  pendingRecords: ReadonlyMap<string, AnyLocalRecord>;
  metadata: SyncMetadata;
  /** True after a failed load or edit, until an edit succeeds or the user dismisses it. */
  hasStorageFailure: boolean;
  /** The unreadable stored values that were first found at this launch. */
  unreadableCount: number;
}

export function createInitialState(deviceId: string): RecordState {
  const emptyMaps = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()]));
  return {
    isLoaded: false,
    records: emptyMaps as Record<RecordType, Map<string, never>>,
    pendingRecords: new Map(),
    metadata: {
      deviceId,
      pulledVersion: 0,
      clockOffset: 0,
      hasSynced: false,
      knownUnreadableCount: 0,
    },
    hasStorageFailure: false,
    unreadableCount: 0,
  };
}

export function findRecord(
  state: RecordState,
  { type, id }: { type: RecordType; id: string },
): LocalRecord | undefined {
  return state.records[type].get(id);
}

/** Returns the maps of `state` with `changedRecords` in them. Unaffected maps keep their identity. */
export function mergeRecords(
  state: RecordState,
  changedRecords: LocalRecord[],
): Pick<RecordState, 'records' | 'pendingRecords'> {
  if (changedRecords.length === 0) {
    return { records: state.records, pendingRecords: state.pendingRecords };
  }
  const changedMaps: Partial<Record<RecordType, Map<string, LocalRecord>>> = {};
  const pendingRecords = new Map(state.pendingRecords);
  for (const record of changedRecords) {
    const recordMap =
      changedMaps[record.type] ?? new Map<string, LocalRecord>(state.records[record.type]);
    changedMaps[record.type] = recordMap.set(record.id, record);
    if (record.isPending) {
      pendingRecords.set(getRecordKey(record), record as AnyLocalRecord);
    } else {
      pendingRecords.delete(getRecordKey(record));
    }
  }
  return { records: { ...state.records, ...changedMaps } as RecordMaps, pendingRecords };
}

export function listSendableRecords(state: RecordState): AnyLocalRecord[] {
  return [...state.pendingRecords.values()].filter((record) => record.rejectionReason === null);
}

export function listRejectedRecords(state: RecordState): AnyLocalRecord[] {
  return [...state.pendingRecords.values()].filter((record) => record.rejectionReason !== null);
}

/** Counts what the user did: a word and its schedule are one edit, and automatic writes are none. */
export function countUserEdits(records: Iterable<AnyLocalRecord>): number {
  const userEdits = [...records].filter(
    ({ type, intent }) => type !== 'timeZone' && intent !== 'fill',
  );
  return new Set(userEdits.map(({ id }) => id)).size;
}
