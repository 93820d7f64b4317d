import type { QueryClient } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '@/api/account';
import { type AuthSession, authorizeRequests } from '@/api/authSession';
import { type ApiClient, createApiClient, createRequestSender } from '@/api/client';
import type { Services } from '@/platform/services';
import { createUserStorage, getUserKeyPrefix, type UserStorage } from '@/sync/userStorage';

import { type AppearanceStore, loadAppearanceStore } from './appearanceStore';
import { type ArticleCache, loadArticleCache } from './articleCache';
import { createQueryClient, persistQueries } from './queryCache';
import { loadReadingStore, type ReadingStore } from './readingStore';
import { loadSyncedStores, type SyncedStores } from './syncedStores';
import { syncFinishedArticles } from './syncFinishedArticles';

/** Everything that lives for one sign-in. Nothing in it is reachable from another account. */
export interface UserScope extends SyncedStores {
  userId: string;
  authSession: AuthSession;
  api: ApiClient;
  storage: UserStorage;
  queryClient: QueryClient;
  articleCache: ArticleCache;
  reading: ReadingStore;
  appearance: AppearanceStore;
  dispose(): void;
}

/** Loads the user's stored data. It does not wait for the network. */
export async function createUserScope(
  services: Services,
  authSession: AuthSession,
): Promise<UserScope> {
  const { userId } = authSession;
  const sendRequest = authorizeRequests(createRequestSender(services.fetch), authSession);
  const api = createApiClient(services.apiUrl, sendRequest);
  const storage = createUserStorage(services.storage, userId);
  const queryClient = createQueryClient(services.crashReporter);
  const stopPersistingQueries = await persistQueries(queryClient, storage, userId);
  const syncedStores = await loadSyncedStores({
    ...services,
    userId,
    api,
    storage,
    // Synced practice changes the coins and the streak.
    onRecordsChanged: () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
  const reading = await loadReadingStore(storage, getUserKeyPrefix(userId));
  syncFinishedArticles(reading, syncedStores.records);
  syncedStores.sync.start();

  return {
    ...syncedStores,
    userId,
    authSession,
    api,
    storage,
    queryClient,
    articleCache: await loadArticleCache(storage, getUserKeyPrefix(userId)),
    reading,
    appearance: await loadAppearanceStore(storage, getUserKeyPrefix(userId)),
    dispose() {
      syncedStores.sync.stop();
      stopPersistingQueries();
      queryClient.clear();
    },
  };
}
