import type { RealtimeSocket } from '@/platform/services';

type Listener = (payload: never) => void;
/** Returns the acknowledgement. */
type Handler = (payload: never) => unknown;

interface Connection {
  listeners: Map<string, Listener>;
  pendingRejections: Set<(error: Error) => void>;
}

/** The server's side of the app's one socket. */
export class FakeSocketServer {
  /** While true, a connection attempt fails, as during a restart. */
  isDown = false;
  readonly refusedTokens = new Set<string>();
  /** The token of every connection attempt. */
  readonly handshakeTokens: string[] = [];
  readonly receivedEvents: { eventName: string; payload: unknown }[] = [];
  /** Called around every event in either direction, so that a test can drop the connection there. */
  onEventBoundary: (boundaryName: string) => void = () => undefined;
  private readonly handlers = new Map<string, Handler>();
  private connection: Connection | null = null;

  constructor(private readonly isDeviceOnline: () => boolean) {}

  get isConnected(): boolean {
    return this.connection !== null;
  }

  setHandler(eventName: string, handler: Handler): void {
    this.handlers.set(eventName, handler);
  }

  openSocket(token: string): RealtimeSocket {
    const connection: Connection = { listeners: new Map(), pendingRejections: new Set() };
    this.handshakeTokens.push(token);
    void Promise.resolve().then(() => this.answerHandshake(connection, token));
    return {
      addListener: (eventName, listener) => void connection.listeners.set(eventName, listener),
      sendRequest: (eventName, payload) => this.handleRequest(connection, eventName, payload),
      close: () => (this.connection === connection ? this.dropConnection() : undefined),
    };
  }

  emitEvent(eventName: string, payload: unknown): void {
    this.onEventBoundary(`before ${eventName}`);
    this.connection?.listeners.get(eventName)?.(payload as never);
    this.onEventBoundary(`after ${eventName}`);
  }

  dropConnection(): void {
    const { connection } = this;
    this.connection = null;
    connection?.listeners.get('disconnect')?.(undefined as never);
    connection?.pendingRejections.forEach((reject) => reject(new Error('socket disconnected')));
  }

  private answerHandshake(connection: Connection, token: string): void {
    const isReachable = this.isDeviceOnline() && !this.isDown;
    if (isReachable && !this.refusedTokens.has(token)) {
      this.connection = connection;
      connection.listeners.get('connect')?.(undefined as never);
    } else {
      const data = isReachable ? { code: 'unauthorized', message: 'Sign in.' } : undefined;
      connection.listeners.get('connect_error')?.({ data } as never);
    }
  }

  private handleRequest(
    connection: Connection,
    eventName: string,
    payload: object,
  ): Promise<unknown> {
    return new Promise((resolve, reject) => {
      connection.pendingRejections.add(reject);
      this.onEventBoundary(`before ${eventName}`);
      if (this.connection !== connection) {
        reject(new Error('socket disconnected'));
        return;
      }
      this.receivedEvents.push({ eventName, payload });
      void Promise.resolve(this.handlers.get(eventName)?.(payload as never)).then(resolve);
      this.onEventBoundary(`after ${eventName}`);
    });
  }
}
