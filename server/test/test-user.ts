import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import type { TokenPair } from '../src/features/accounts/sessions';
import type { ProfileSettings } from '../src/features/profiles/service';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestUser extends TokenPair {
  id: string;
  email: string;
  /** Sends requests with this user's access token. */
  api: ReturnType<typeof supertest.agent>;
  getCoinBalance(): Promise<number>;
  /** Signs in again, for instance after the clock has passed the access token's expiry. */
  logIn(): Promise<void>;
}

/** Signs up a user who has not finished onboarding. */
export async function createUser(serverUrl: string): Promise<TestUser> {
  const credentials = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  const api = supertest.agent(serverUrl);

  async function requestTokens(path: string): Promise<TokenPair> {
    const { body: tokens } = await api.post(path).send(credentials).expect(200);
    api.auth(tokens.accessToken, { type: 'bearer' });
    return tokens;
  }

  const user: TestUser = {
    ...(await requestTokens('/auth/signup')),
    id: (await api.get('/me')).body.id,
    email: credentials.email,
    api,
    getCoinBalance: async () => (await api.get('/me').expect(200)).body.profile.coins,
    async logIn() {
      Object.assign(user, await requestTokens('/auth/login'));
    },
  };
  return user;
}

/** Signs up a user with a profile and the 50 starting coins. */
export async function createLearner(
  serverUrl: string,
  settings: Partial<ProfileSettings> = {},
): Promise<TestUser> {
  const user = await createUser(serverUrl);
  const profile = { level: 'C1', goals: ['work'], timeZone: 'UTC', ...settings };
  await user.api.post('/me/profile').send(profile).expect(200);
  return user;
}
