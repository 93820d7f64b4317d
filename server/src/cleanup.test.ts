import { expect, it } from 'vitest';

import { dumpDatabase } from '../test/dump-database';
import { setUpTestServer } from '../test/set-up-test-server';
import { deleteExpiredRows } from './cleanup';
import { TOKEN_LIFETIME_SECONDS } from './features/accounts/tokens';

const server = await setUpTestServer();

it('keeps a session that has not expired', async () => {
  const user = await server.createUser();

  await deleteExpiredRows(server.context);

  expect((await user.api.get('/me')).status).toBe(200);
});

it('deletes expired sessions and rate-limit rows', async () => {
  await server.createUser();
  server.clock.advanceBy(TOKEN_LIFETIME_SECONDS.refresh * 1000);

  await deleteExpiredRows(server.context);

  expect(await dumpDatabase(server.context.database)).toMatchObject({
    sessions: [],
    rate_limits: [],
  });
});
