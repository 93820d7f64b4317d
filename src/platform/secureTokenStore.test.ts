import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

beforeEach(() => secureTokenStore.writeTokens('token pair'));

describe('secureTokenStore', () => {
  it('reads back the tokens that it wrote', async () => {
    expect(await secureTokenStore.readTokens()).toBe('token pair');
  });

  it('reads null after the tokens are cleared', async () => {
    await secureTokenStore.clearTokens();

    expect(await secureTokenStore.readTokens()).toBeNull();
  });

  it('keeps the tokens from being restored to another device', () => {
    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});
