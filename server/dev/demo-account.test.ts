import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../test/set-up-test-server';
import { DEMO_CREDENTIALS, seedDemoAccount } from './demo-account';

const server = await setUpTestServer({ shouldLoadContent: true });
await seedDemoAccount(server.context);

async function fetchAsDemoUser(path: string): Promise<supertest.Response['body']> {
  const { body: tokens } = await supertest(server.url).post('/auth/login').send(DEMO_CREDENTIALS);
  const request = supertest(server.url).get(path).auth(tokens.accessToken, { type: 'bearer' });
  return (await request.expect(200)).body;
}

describe('the demo account', () => {
  it('has a streak that today’s practice can extend', async () => {
    expect((await fetchAsDemoUser('/me')).profile.streakDays).toBe(6);
  });

  it('has a recurring mistake and a fixed one', async () => {
    expect((await fetchAsDemoUser('/progress')).mistakeGroups).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ patternId: 'verbPreposition', status: 'recurring' }),
        expect.objectContaining({ patternId: 'uncountableNoun', status: 'fixed' }),
      ]),
    );
  });

  it('is not seeded twice', async () => {
    const account = await fetchAsDemoUser('/me');

    await seedDemoAccount(server.context);

    expect(await fetchAsDemoUser('/me')).toEqual(account);
  });
});
