import type { ApiClient } from '@/api/client';
import type { Clock } from '@/platform/services';

import type { RecordStore } from './recordStore';

export interface SyncContext {
  records: RecordStore;
  api: ApiClient;
  clock: Clock;
}
