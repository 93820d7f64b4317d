import type { ConversationSocket } from '@/api/conversationSocket';
import { ConnectionError } from '@/api/errors';

const RETRY_DELAYS_MILLISECONDS = [1000, 2000, 4000];

interface ReconnectingSocketOptions {
  connectSocket(): Promise<ConversationSocket>;
  /** Starts or resumes the conversation. Nothing else is sent before it resolves. */
  attachSocket(socket: ConversationSocket): Promise<void>;
  onAttached(): void;
  onReconnecting(): void;
  /** The server refused, or the last retry failed. */
  onFailed(error: unknown): void;
}

/** Keeps a socket attached to a conversation, with three retries after each loss. */
export class ReconnectingSocket {
  /** Null unless the server has acknowledged the start or the resume. */
  attachedSocket: ConversationSocket | null = null;
  private abortController: AbortController | null = null;

  constructor(private readonly options: ReconnectingSocketOptions) {}

  /** Replaces any current connection. */
  open(): void {
    this.close();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.keepConnected(signal).catch((error: unknown) => {
      if (!signal.aborted) {
        this.options.onFailed(error);
      }
    });
  }

  close(): void {
    this.abortController?.abort();
    this.attachedSocket = null;
  }

  private async keepConnected(signal: AbortSignal): Promise<void> {
    let retryCount = 0;
    while (!signal.aborted) {
      const wasAttached = await this.runConnection(signal);
      retryCount = wasAttached ? 0 : retryCount + 1;
      const delay = RETRY_DELAYS_MILLISECONDS[retryCount];
      if (signal.aborted || delay === undefined) {
        throw new ConnectionError(`connection failed, retryCount=${retryCount}`);
      }
      this.options.onReconnecting();
      await sleepUntilAborted(delay, signal);
    }
  }

  /** Resolves when the connection ends: true if it was attached. Rejects if the server refuses. */
  private async runConnection(signal: AbortSignal): Promise<boolean> {
    let socket: ConversationSocket | undefined;
    const closeSocket = (): void => socket?.close();
    signal.addEventListener('abort', closeSocket);
    try {
      socket = await this.options.connectSocket();
      if (!signal.aborted) {
        await this.options.attachSocket(socket);
      }
      if (!signal.aborted) {
        this.attachedSocket = socket;
        this.options.onAttached();
        await socket.closed;
      }
      return true;
    } catch (error) {
      if (error instanceof ConnectionError) {
        return false;
      }
      throw error;
    } finally {
      signal.removeEventListener('abort', closeSocket);
      closeSocket();
      if (this.attachedSocket === socket) {
        this.attachedSocket = null;
      }
    }
  }
}

function sleepUntilAborted(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}
