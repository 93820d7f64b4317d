import { createApiClient, createRequestSender } from '@/api/client';
import { loadSyncedStores, type SyncedStores } from '@/stores/syncedStores';

import type { TestDevice } from './renderApp';

/** Loads the stores from the storage of `device`, as a launch does, without rendering the app. */
export function loadTestStores(
  { backend, services }: TestDevice,
  onRecordsChanged: () => void = () => undefined,
): Promise<SyncedStores> {
  const api = createApiClient(services.apiUrl, createRequestSender(services.fetch));
  return loadSyncedStores({ ...services, userId: backend.account.id, api, onRecordsChanged });
}
