import type { KeyValueStorage } from '@/platform/services';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, every write rejects, as on a full disk. */
  isFull: boolean;
}

export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();

  const storage: FakeStorage = {
    entries,
    isFull: false,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(newEntries) {
      if (storage.isFull) {
        throw new Error('write failed, isFull=true');
      }
      newEntries.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach((key) => entries.delete(key));
    },
  };
  return storage;
}
