import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type TokenPair = Schema<'TokenPair'>;

export interface Credentials {
  email: string;
  password: string;
}

export function signUp(api: ApiClient, credentials: Credentials): Promise<TokenPair> {
  return unwrapResponse(api.POST('/auth/signup', { body: credentials }));
}

export function logIn(api: ApiClient, credentials: Credentials): Promise<TokenPair> {
  return unwrapResponse(api.POST('/auth/login', { body: credentials }));
}

export function refreshTokens(api: ApiClient, refreshToken: string): Promise<TokenPair> {
  return unwrapResponse(api.POST('/auth/refresh', { body: { refreshToken } }));
}

export async function logOut(api: ApiClient, refreshToken: string): Promise<void> {
  await api.POST('/auth/logout', { body: { refreshToken } });
}

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await api.POST('/auth/password-reset/request', { body: { email } });
}

export function resetPassword(
  api: ApiClient,
  body: Credentials & { code: string },
): Promise<TokenPair> {
  return unwrapResponse(api.POST('/auth/password-reset/confirm', { body }));
}
