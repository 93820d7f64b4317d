import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/set-up-test-server';

const server = await setUpTestServer();
const rateLimitedServer = await setUpTestServer({ environment: { AUTH_REQUESTS_PER_MINUTE: '1' } });

describe('errors', () => {
  it('names the invalid field in a 400', async () => {
    const response = await server.api.post('/auth/signup').send({ email: 'sam', password: 1 });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalidInput', message: 'email: Expected an email address' },
    });
  });

  it('answers malformed JSON with 400', async () => {
    const response = await server.api.post('/auth/login').type('json').send('{"email":');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalidInput' } });
  });

  it('answers an oversized body with 413', async () => {
    const response = await server.api.post('/auth/login').send({ email: 'a'.repeat(100_000) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payloadTooLarge' } });
  });

  it('answers an unknown path with a JSON 404', async () => {
    const response = await server.api.get('/unknown');

    expect(response).toMatchObject({ status: 404, body: { code: 'notFound' } });
  });

  it('answers a request past the rate limit with 429 and Retry-After', async () => {
    await rateLimitedServer.api.post('/auth/login');

    const response = await rateLimitedServer.api.post('/auth/login');

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
  });
});

describe('request log', () => {
  it('names the operation', async () => {
    await server.api.get('/health');

    await expect.poll(() => server.logLines.join()).toContain('getHealth');
  });

  it('holds no email, token, query string or malformed body', async () => {
    const user = await server.createUser();
    await server.api.post('/auth/login').type('json').send('{"MARKER');
    await user.api.get('/me?text=MARKER');

    expect(server.logLines.join()).not.toMatch(
      new RegExp(['MARKER', user.email, user.accessToken].join('|')),
    );
  });
});

describe('optional input', () => {
  it.each([
    { path: '/ai/simplify', body: { sentence: 'She bought a car.', articleId: null } },
    { path: '/ai/define', body: { term: 'bank', sentence: null } },
    { path: '/ai/games', body: { game: 'toneShift', packId: null } },
    { path: '/coach', body: { text: 'Hello', requestId: null } },
    { path: '/pasted-texts', body: { title: null, body: 'She bought a car last week.' } },
  ])('treats null as absent in $path', async ({ path, body }) => {
    const learner = await server.createLearner();

    expect((await learner.api.post(path).send(body)).status).toBe(200);
  });

  it.each(['/articles', '/coach/messages', '/coins/history', '/conversations', '/phrases'])(
    'returns the first page of %s for an empty cursor',
    async (path) => {
      const learner = await server.createLearner();

      expect((await learner.api.get(`${path}?cursor=`)).status).toBe(200);
    },
  );
});
