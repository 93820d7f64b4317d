import { fetchChanges } from '@/api/sync';

import { parseServerRecord } from './localRecord';
import { findRecord } from './recordState';
import type { SyncContext } from './syncContext';

/** Stores every record that has changed on the server since the last pull. */
export async function pullRecords(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await pullPage(context);
  }
}

/** Returns whether another page follows. */
async function pullPage({ records, api, clock }: SyncContext): Promise<boolean> {
  const afterVersion = records.store.getState().metadata.pulledVersion;
  const page = await fetchChanges(api, afterVersion);
  const clockOffset = page.serverTime - clock.getNow().getTime();
  const pulledRecords = page.records.flatMap((record) => parseServerRecord(record) ?? []);

  await records.commitChanges((state) => {
    const { pulledVersion, hasSynced } = state.metadata;
    return {
      // A pending record is left alone: the reply to its push says which side won.
      records: pulledRecords.filter((record) => !findRecord(state, record)?.isPending),
      metadata: {
        clockOffset,
        hasSynced: hasSynced || !page.hasMore,
        // A reset made while the request was in flight is kept.
        pulledVersion: pulledVersion === afterVersion ? page.version : pulledVersion,
      },
    };
  });
  return page.hasMore;
}
