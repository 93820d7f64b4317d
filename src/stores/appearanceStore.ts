import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageError } from '@/api/errors';
import { type Appearance, APPEARANCES, type KeyValueStorage } from '@/platform/services';

import { readStoredJson } from './readStoredJson';

/** The appearance that a user chose on this device. It does not sync. */
export interface AppearanceStore {
  store: StoreApi<Appearance>;
  saveAppearance(appearance: Appearance): Promise<void>;
}

export async function loadAppearanceStore(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<AppearanceStore> {
  const key = `${keyPrefix}appearance`;
  const storedAppearance = await readStoredJson(storage, key, z.enum(APPEARANCES));
  const store = createStore<Appearance>(() => storedAppearance ?? 'system');

  return {
    store,
    async saveAppearance(appearance) {
      try {
        await storage.setItem(key, JSON.stringify(appearance));
      } catch {
        throw new StorageError();
      }
      store.setState(appearance);
    },
  };
}
