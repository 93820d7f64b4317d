import { SETTINGS_RECORD_ID } from '@offcuff/domain';

import type { Clock } from '@/platform/services';
import type { RecordData } from '@/sync/recordSchemas';
import type { RecordState } from '@/sync/recordState';
import type { RecordStore } from '@/sync/recordStore';

export type Settings = RecordData<'settings'>;

export interface SettingsStore {
  saveSettings(settings: Settings): Promise<void>;
  /**
   * Queues the device's time zone, by which the server dates practice, if the server's differs. A
   * zone is checked once per launch, so two devices in different zones do not keep replacing it.
   */
  reportTimeZone(): Promise<void>;
}

export function createSettingsStore(records: RecordStore, clock: Clock): SettingsStore {
  let checkedTimeZone: string | null = null;

  return {
    saveSettings: ({ level, goals }) =>
      records.editRecords((writeRecord) =>
        writeRecord({ type: 'settings', id: SETTINGS_RECORD_ID, data: { level, goals } }),
      ),
    async reportTimeZone() {
      const timeZone = clock.getTimeZone();
      if (timeZone === checkedTimeZone) {
        return;
      }
      await records.editRecords((writeRecord, state) => {
        if (state.records.timeZone.get(SETTINGS_RECORD_ID)?.data?.timeZone !== timeZone) {
          writeRecord({ type: 'timeZone', id: SETTINGS_RECORD_ID, data: { timeZone } });
        }
      });
      checkedTimeZone = timeZone;
    },
  };
}

/** Returns null until the first sync or edit. */
export function selectSettings(state: RecordState): Settings | null {
  return state.records.settings.get(SETTINGS_RECORD_ID)?.data ?? null;
}
