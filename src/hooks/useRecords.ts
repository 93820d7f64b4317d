import { useStore } from 'zustand';

import type { RecordType } from '@/sync/recordSchemas';
import type { RecordMap, RecordState } from '@/sync/recordState';

import { useUserScope } from './useUserScope';

/** `selector` must return the same value for the same state. */
export function useRecordState<Selection>(selector: (state: RecordState) => Selection): Selection {
  return useStore(useUserScope().records.store, selector);
}

/** Returns the records of `type` by id, tombstones included. */
export function useRecords<Type extends RecordType>(type: Type): RecordMap<Type> {
  return useRecordState((state) => state.records[type]);
}
