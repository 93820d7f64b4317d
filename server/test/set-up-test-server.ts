import { afterAll, afterEach } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** Starts a server for the calling test file. Its clock is reset after each test. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
