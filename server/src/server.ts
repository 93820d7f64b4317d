import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { scheduleCleanup } from './cleanup';
import type { ServerContext } from './context';
import { attachSocketServer } from './features/conversations/socket/attach-socket-server';
import { createApp } from './http/create-app';
import { ROUTES } from './routes';

const SHUTDOWN_TIMEOUT_MILLISECONDS = 10_000;

export interface RunningServer {
  port: number;
  /** Stops accepting requests, finishes those in progress and closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(context: ServerContext): Promise<RunningServer> {
  const httpServer = createServer(createApp(context, ROUTES));
  const socketServer = attachSocketServer(context, httpServer);
  httpServer.listen(context.config.port, context.config.host);
  await once(httpServer, 'listening');
  const stopCleanup = scheduleCleanup(context);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      stopCleanup();
      await socketServer.close();
      await context.backgroundTasks.waitUntilIdle();
      await context.database.$client.end();
    },
  };
}

/** Stops `server` and exits on SIGINT or SIGTERM, within `SHUTDOWN_TIMEOUT_MILLISECONDS`. */
export function stopServerOnSignal(server: RunningServer): void {
  const signals = ['SIGINT', 'SIGTERM'].map((signal) => once(process, signal));
  void Promise.race(signals).then(async () => {
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MILLISECONDS);
    await server.stop();
    process.exit(0);
  });
}
