import type { Goal, Level } from '@offcuff/domain';

import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type Account = Schema<'Account'>;
export type Profile = Schema<'Profile'>;

export const ACCOUNT_QUERY_KEY = ['account'];

export function fetchAccount(api: ApiClient): Promise<Account> {
  return unwrapResponse(api.GET('/me'));
}

export function createProfile(
  api: ApiClient,
  settings: { level: Level; goals: Goal[]; timeZone: string },
): Promise<Profile> {
  return unwrapResponse(api.POST('/me/profile', { body: settings }));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.DELETE('/me');
}

export function fetchCapabilities(api: ApiClient): Promise<Schema<'Capabilities'>> {
  return unwrapResponse(api.GET('/capabilities'));
}
