import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './services';

const TOKENS_KEY = 'tokens';
// Readable while the phone is locked, so that a refresh in progress can still be saved.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readTokens: () => SecureStore.getItemAsync(TOKENS_KEY, OPTIONS),
  writeTokens: (serializedTokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, serializedTokens, OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
