import { createStore, type StoreApi } from 'zustand/vanilla';

import { logOut, type TokenPair } from '@/api/auth';
import { createAuthSession, type SessionEndReason } from '@/api/authSession';
import { type ApiClient, createApiClient, createRequestSender } from '@/api/client';
import type { Services } from '@/platform/services';

import { clearStoredTokens, readStoredTokens, writeStoredTokens } from './storedTokens';
import { createUserScope, type UserScope } from './userScope';

export interface SessionState {
  /** For calls that need no token. */
  publicApi: ApiClient;
  isRestored: boolean;
  userScope: UserScope | null;
  /** Why the last session ended, unless the user signed out. */
  endReason: SessionEndReason | null;
  restoreSession(): Promise<void>;
  startSession(tokens: TokenPair): Promise<void>;
  /** Keeps the user's stored records, unless `reason` is `accountDeleted`. */
  endSession(reason: SessionEndReason | null): Promise<void>;
  signOut(): Promise<void>;
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { clock, crashReporter } = services;
  const publicApi = createApiClient(services.apiUrl, createRequestSender(services.fetch));
  // Replaced when a session ends, so that its late refresh cannot affect the next one.
  let currentSessionKey: symbol | null = null;

  return createStore<SessionState>((set, get) => {
    async function openUserScope(tokens: TokenPair): Promise<void> {
      const sessionKey = Symbol('session');
      currentSessionKey = sessionKey;
      const authSession = createAuthSession({
        tokens,
        publicApi,
        clock,
        async onTokensRefreshed(refreshedTokens) {
          if (sessionKey === currentSessionKey) {
            await writeStoredTokens(services, refreshedTokens);
          }
        },
        onSessionEnded(reason) {
          if (sessionKey === currentSessionKey) {
            get().endSession(reason).catch(crashReporter.recordError);
          }
        },
      });
      set({ userScope: await createUserScope(services, authSession), endReason: null });
    }

    return {
      publicApi,
      isRestored: false,
      userScope: null,
      endReason: null,

      async restoreSession() {
        try {
          const tokens = await readStoredTokens(services);
          if (tokens) {
            await openUserScope(tokens);
          }
          services.fileSharing.deleteSharedFiles();
        } catch (error) {
          crashReporter.recordError(error);
        }
        set({ isRestored: true });
      },

      async startSession(tokens) {
        await writeStoredTokens(services, tokens);
        await openUserScope(tokens);
      },

      async endSession(reason) {
        const { userScope } = get();
        currentSessionKey = null;
        userScope?.dispose();
        // The tokens go last: if the app is killed first, the next launch repeats the erasure.
        if (reason === 'accountDeleted') {
          await userScope?.storage.eraseUserData();
        }
        await clearStoredTokens(services);
        set({ userScope: null, endReason: reason });
        services.fileSharing.deleteSharedFiles();
      },

      async signOut() {
        const refreshToken = get().userScope?.authSession.getRefreshToken();
        await get().endSession(null);
        if (refreshToken) {
          // Offline, the token cannot be revoked, but the device no longer holds it.
          logOut(publicApi, refreshToken).catch(() => undefined);
        }
      },
    };
  });
}
