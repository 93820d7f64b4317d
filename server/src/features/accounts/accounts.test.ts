import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_PASSWORD } from '../../../test/test-user';
import { TOKEN_LIFETIME_SECONDS } from './tokens';

const server = await setUpTestServer();

const signUp = (email, password) => server.api.post('/auth/signup').send({ email, password });
const logIn = (email, password) => server.api.post('/auth/login').send({ email, password });
const refreshSession = (refreshToken) => server.api.post('/auth/refresh').send({ refreshToken });

describe('sign-up', () => {
  it('refuses an email that differs from an existing one only in case and padding', async () => {
    const user = await server.createUser();

    const response = await signUp(` ${user.email.toUpperCase()} `, TEST_PASSWORD);

    expect(response).toMatchObject({ status: 409, body: { code: 'emailTaken' } });
  });

  it.each([
    [7, 400],
    [8, 200],
    [128, 200],
    [129, 400],
  ])('answers a password of %i characters with %i', async (length, expectedStatus) => {
    const response = await signUp(`length${length}@example.com`, 'p'.repeat(length));

    expect(response.status).toBe(expectedStatus);
  });

  it('stores an argon2id hash', async () => {
    const user = await server.createUser();

    const { rows } = await server.context.database.$client.query(
      'select password_hash from users where id = $1',
      [user.id],
    );

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('login', () => {
  it('answers a wrong password and an unknown email alike', async () => {
    const user = await server.createUser();

    const wrongPassword = await logIn(user.email, 'wrong password');
    const unknownEmail = await logIn('unknown@example.com', TEST_PASSWORD);

    expect(wrongPassword).toMatchObject({ status: 401, body: unknownEmail.body });
  });

  it('accepts either encoding of an accented password', async () => {
    await signUp('accent@example.com', 'caf\u00E9 au lait');

    const response = await logIn('accent@example.com', 'cafe\u0301 au lait');

    expect(response.status).toBe(200);
  });
});

describe('access token', () => {
  it('expires', async () => {
    const user = await server.createUser();

    server.clock.advanceBy(TOKEN_LIFETIME_SECONDS.access * 1000);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('cannot be replaced by a refresh token', async () => {
    const { refreshToken } = await server.createUser();

    const response = await server.api.get('/me').auth(refreshToken, { type: 'bearer' });

    expect(response.status).toBe(401);
  });
});

describe('refresh token', () => {
  it('works again after a lost reply', async () => {
    const { refreshToken } = await server.createUser();
    await refreshSession(refreshToken);

    expect((await refreshSession(refreshToken)).status).toBe(200);
  });

  it('is refused once its successor has been used', async () => {
    const { refreshToken } = await server.createUser();
    const { body: successor } = await refreshSession(refreshToken);
    await refreshSession(successor.refreshToken);

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('is refused after logout', async () => {
    const { refreshToken } = await server.createUser();
    await server.api.post('/auth/logout').send({ refreshToken });

    expect((await refreshSession(refreshToken)).body.code).toBe('unauthorized');
  });

  it('survives the logout of another sign-in', async () => {
    const user = await server.createUser();
    const { body: otherSignIn } = await logIn(user.email, TEST_PASSWORD);
    await server.api.post('/auth/logout').send({ refreshToken: otherSignIn.refreshToken });

    expect((await refreshSession(user.refreshToken)).status).toBe(200);
  });

  it('reports that its account has been deleted', async () => {
    const user = await server.createUser();
    await user.api.delete('/me');

    expect((await refreshSession(user.refreshToken)).body.code).toBe('accountDeleted');
  });
});
