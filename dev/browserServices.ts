import type { Connectivity, Services, TokenStore } from '@/platform/services';

import { browserFileSharing } from './browserFileSharing';
import { createBrowserMicrophone } from './browserMicrophone';

const TOKENS_KEY = 'previewTokens';

const browserTokenStore: TokenStore = {
  readTokens: async () => localStorage.getItem(TOKENS_KEY),
  writeTokens: async (serializedTokens) => localStorage.setItem(TOKENS_KEY, serializedTokens),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

// NetInfo's web version misses the reconnection after the browser's offline mode.
const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => abortController.abort();
  },
};

/** Returns fakes for the device services that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    tokenStore: browserTokenStore,
    connectivity: browserConnectivity,
    microphone: createBrowserMicrophone(),
    fileSharing: browserFileSharing,
    nativeAppearance: { setAppearance: () => undefined },
    haptics: { playEffect: () => undefined },
  };
}
