import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type Mutation = Schema<'Mutation'>;
export type MutationResult = Schema<'MutationResult'>;
export type SyncRecord = Schema<'SyncRecord'>;

export function pushMutations(
  api: ApiClient,
  body: { deviceId: string; mutations: Mutation[] },
): Promise<Schema<'PushResponse'>> {
  return unwrapResponse(api.POST('/sync/push', { body }));
}

export function fetchChanges(
  api: ApiClient,
  afterVersion: number,
): Promise<Schema<'PullResponse'>> {
  return unwrapResponse(api.GET('/sync/pull', { params: { query: { afterVersion } } }));
}
