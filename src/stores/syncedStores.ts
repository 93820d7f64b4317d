import type { ApiClient } from '@/api/client';
import { createErrorRecorder } from '@/api/createErrorRecorder';
import type { Services } from '@/platform/services';
import { createRecordStorage } from '@/sync/recordStorage';
import { createRecordStore, type RecordStore } from '@/sync/recordStore';
import { createSyncEngine, type SyncEngine } from '@/sync/syncEngine';
import { getUserKeyPrefix } from '@/sync/userStorage';

import { createDefinitionLookup } from './definitionLookup';
import { createDraftStore, type DraftStore } from './draftStore';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createPracticeStore, type PracticeStore } from './practiceStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createWordStore, type WordStore } from './wordStore';

/** The data of one user that works offline. */
export interface SyncedStores {
  records: RecordStore;
  sync: SyncEngine;
  words: WordStore;
  drafts: DraftStore;
  feedback: FeedbackStore;
  practice: PracticeStore;
  settings: SettingsStore;
}

interface SyncedStoresOptions extends Pick<
  Services,
  'storage' | 'clock' | 'connectivity' | 'appLifecycle' | 'crashReporter'
> {
  userId: string;
  api: ApiClient;
  onRecordsChanged(): void;
}

/** Loads the user's records from storage. Nothing syncs by itself until `sync.start()`. */
export async function loadSyncedStores(options: SyncedStoresOptions): Promise<SyncedStores> {
  const { userId, api, storage, clock, crashReporter } = options;
  const recordStorage = createRecordStorage(storage, getUserKeyPrefix(userId));
  const records = createRecordStore({ recordStorage, clock, crashReporter });
  const settings = createSettingsStore(records, clock);
  const fillMissingDefinitions = createDefinitionLookup(records, api);
  const recordUnexpectedError = createErrorRecorder(crashReporter);

  const sync = createSyncEngine({
    ...options,
    records,
    onSynced() {
      settings.reportTimeZone().catch(recordUnexpectedError);
      fillMissingDefinitions().catch(recordUnexpectedError);
    },
  });
  // After a failed load the app still opens, shows the failure, and loads again before any write.
  await records.loadRecords().catch(recordUnexpectedError);

  return {
    records,
    sync,
    words: createWordStore({ userId, records, clock }),
    drafts: createDraftStore(records),
    feedback: createFeedbackStore(records),
    practice: createPracticeStore(records, clock),
    settings,
  };
}
