import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface DatabaseProxy {
  /** `databaseUrl`, routed through the proxy. */
  url: string;
  /** While unavailable, the proxy drops every open and every new connection. */
  setAvailable(isAvailable: boolean): void;
  stop(): void;
}

/** Starts a loopback proxy in front of the test database, so that a test can cut it off. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAccepting = true;

  const server = createServer((socket) => {
    if (!isAccepting) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    setAvailable(isAvailable) {
      isAccepting = isAvailable;
      if (!isAvailable) {
        sockets.forEach((socket) => socket.destroy());
      }
    },
    stop: () => server.close(),
  };
}
