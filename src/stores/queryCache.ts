import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { createErrorRecorder } from '@/api/createErrorRecorder';
import type { CrashReporter, KeyValueStorage, Unsubscribe } from '@/platform/services';
import { getUserKeyPrefix } from '@/sync/userStorage';

/** Change it with the shape of any persisted query. The stored cache is then fetched again. */
const CACHE_FORMAT_VERSION = '1';

/** Query options for a small response that must be readable offline and at the next launch. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } } as const;

/** A call fails at once when offline, instead of pausing, so that its screen can say so. */
export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const recordUnexpectedError = createErrorRecorder(crashReporter);

  return new QueryClient({
    queryCache: new QueryCache({ onError: recordUnexpectedError }),
    mutationCache: new MutationCache({ onError: recordUnexpectedError }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Restores the user's persisted queries, then saves their changes until unsubscribed. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Promise<Unsubscribe> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: `${getUserKeyPrefix(userId)}queries`,
      throttleTime: 0,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
  // The library discards an unreadable cache and rejects. Its contents are fetched again.
  await restoration.catch(() => undefined);
  return unsubscribe;
}
