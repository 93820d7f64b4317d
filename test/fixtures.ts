import { randomUUID } from 'node:crypto';

import type { Account, Profile } from '@/api/account';
import type { TokenPair } from '@/api/auth';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    level: 'C1',
    goals: ['work'],
    timeZone: 'UTC',
    coins: 50,
    streakDays: 0,
    lastActiveDate: null,
    recentPracticeDates: [],
    ...overrides,
  };
}

export function createAccount(profile: Profile | null = createProfile()): Account {
  return { id: randomUUID(), email: 'ana@example.com', profile };
}

/** Returns unique, unsigned tokens with the claims that the app reads. */
export function createTokenPair(userId: string): TokenPair {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: userId, iat, exp: iat + ACCESS_TOKEN_LIFETIME_SECONDS };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { accessToken: `header.${payload}.${randomUUID()}`, refreshToken: randomUUID() };
}
