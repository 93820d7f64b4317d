import { afterAll, beforeEach, expect, it } from 'vitest';

import { startDatabaseProxy } from '../database-proxy';
import { createWordMutation } from '../sync-mutations';
import { startTestServer } from '../test-server';

const databaseOwner = await startTestServer();
const proxy = await startDatabaseProxy(databaseOwner.context.config.databaseUrl);
const server = await startTestServer({ environment: { DATABASE_URL: proxy.url } });

beforeEach(() => proxy.setAvailable(true));

afterAll(async () => {
  proxy.setAvailable(true);
  await server.stop();
  proxy.stop();
  await databaseOwner.stop();
});

it('fails the health check with 503 while the database is unreachable', async () => {
  proxy.setAvailable(false);

  expect((await server.api.get('/health')).status).toBe(503);
});

it('answers a valid token with 503, never with a 401 that would sign the user out', async () => {
  const learner = await server.createLearner();
  proxy.setAvailable(false);

  expect(await learner.api.get('/me')).toMatchObject({
    status: 503,
    body: { code: 'unavailable' },
  });
});

it('recovers with every connection after outages in the middle of writes', async () => {
  const learner = await server.createLearner();
  const pool = server.context.database.$client;
  const pushWord = (term) =>
    learner.api
      .post('/sync/push')
      .send({ deviceId: learner.id, mutations: [createWordMutation(learner.id, { term })] });

  for (let outageIndex = 0; outageIndex < 10; outageIndex += 1) {
    const pushes = Array.from({ length: 10 }, (_, index) => pushWord(`word ${index}`).then());
    await Promise.race(pushes);
    proxy.setAvailable(false);
    await Promise.all(pushes);
    proxy.setAvailable(true);
  }

  await pushWord('last word').expect(200);
  expect(pool.idleCount).toBe(pool.totalCount);
});
