import { COIN_REWARDS, type DevicePracticeType, getPracticeRecordId } from '@offcuff/domain';

import type { Clock } from '@/platform/services';
import { listSendableRecords, type RecordState } from '@/sync/recordState';
import type { RecordStore } from '@/sync/recordStore';

import { getToday } from './getToday';

export interface PracticeStore {
  /** Reports practice on the local date. Returns the coins that this call earns once it syncs. */
  completePractice(type: DevicePracticeType): Promise<number>;
}

export function createPracticeStore(records: RecordStore, clock: Clock): PracticeStore {
  return {
    completePractice(type) {
      const data = { type, date: getToday(clock) };
      const id = getPracticeRecordId(data);
      return records.editRecords((writeRecord, state) => {
        const record = state.records.practice.get(id);
        if (record?.data && record.rejectionReason === null) {
          return 0;
        }
        writeRecord({ type: 'practice', id, data });
        return getPracticeReward(type);
      });
    },
  };
}

/** Returns the coins that were earned on this device and are not in the server's balance yet. */
export function selectPendingCoins(state: RecordState): number {
  return listSendableRecords(state).reduce(
    (sum, { type, data }) => sum + (type === 'practice' && data ? getPracticeReward(data.type) : 0),
    0,
  );
}

function getPracticeReward(type: DevicePracticeType): number {
  return type === 'review' ? COIN_REWARDS.review : 0;
}
