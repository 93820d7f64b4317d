import type { KeyValueStorage } from '@/platform/services';

export interface UserStorage extends KeyValueStorage {
  /** Removes every key under the user's prefix, and discards writes that arrive afterwards. */
  eraseUserData(): Promise<void>;
}

/** Every stored key that holds a user's data starts with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `user:${userId}:`;
}

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  let isErased = false;

  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    removeItem: (key) => storage.removeItem(key),
    multiRemove: (keys) => storage.multiRemove(keys),
    setItem: async (key, value) => (isErased ? undefined : storage.setItem(key, value)),
    multiSet: async (entries) => (isErased ? undefined : storage.multiSet(entries)),
    async eraseUserData() {
      isErased = true;
      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId))));
    },
  };
}
