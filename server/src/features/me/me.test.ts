import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';

const server = await setUpTestServer();

const SETTINGS = { level: 'C1', goals: ['work'], timeZone: 'Europe/Madrid' };

describe('onboarding', () => {
  it('leaves the profile null until it is finished', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/me');

    expect(body).toEqual({ id: user.id, email: user.email, profile: null });
  });

  it('creates the profile with 50 coins and no streak', async () => {
    const user = await server.createUser();

    const { body } = await user.api.post('/me/profile').send(SETTINGS);

    expect(body).toMatchObject({ ...SETTINGS, coins: 50, streakDays: 0 });
  });

  it('grants the starting coins once to concurrent requests', async () => {
    const user = await server.createUser();

    await Promise.all([1, 2, 3].map(() => user.api.post('/me/profile').send(SETTINGS)));

    expect(await user.getCoinBalance()).toBe(50);
  });

  it('refuses an unknown time zone', async () => {
    const user = await server.createUser();

    const { body } = await user.api.post('/me/profile').send({ ...SETTINGS, timeZone: 'Mars' });

    expect(body.message).toBe('timeZone: Expected an IANA time zone');
  });
});

describe('account deletion', () => {
  it('answers the old access token with accountDeleted', async () => {
    const learner = await server.createLearner();
    await learner.api.delete('/me').expect(204);

    const response = await learner.api.get('/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'accountDeleted' } });
  });
});
