import type { z } from 'zod';

import type { KeyValueStorage } from '@/platform/services';

/** Returns undefined if `key` is missing, unreadable or in another format. For caches only. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    return undefined;
  }
}
