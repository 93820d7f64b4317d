import type { RealtimeSocket, Services } from '@/platform/services';

import type { AuthSession } from './authSession';
import { REQUEST_TIMEOUT_MILLISECONDS } from './client';
import { ApiError, ConnectionError } from './errors';
import type { Schema } from './types';

type AudioChunk = Omit<Schema<'AudioChunk'>, 'pcmData'> & { pcmData: Int16Array };

interface ClientEvents {
  'conversation:start': [Schema<'ConversationStartRequest'>, Schema<'ConversationStartResult'>];
  'conversation:resume': [Schema<'ConversationRequest'>, Schema<'ConversationDetail'>];
  'conversation:end': [Schema<'ConversationRequest'>, Schema<'ConversationSummary'>];
  'audio:chunk': [AudioChunk, object];
  'turn:end': [Schema<'TurnEndRequest'>, Schema<'TurnEndResult'>];
}

export interface ServerEventListeners {
  'transcript:partial'(partialTranscript: Schema<'PartialTranscript'>): void;
  'turn:reply'(reply: Schema<'TurnReply'>): void;
  tips(tips: Schema<'TurnTips'>): void;
  'conversation:ended'(summary: Schema<'ConversationSummary'>): void;
  error(error: Schema<'SocketError'>): void;
}

export interface ConversationSocket {
  /** Rejects with an `ApiError` if refused, or with a `ConnectionError` once the socket is closed. */
  sendRequest<Name extends keyof ClientEvents>(
    eventName: Name,
    payload: ClientEvents[Name][0],
  ): Promise<ClientEvents[Name][1]>;
  /** Resolves when the connection ends, for any reason. */
  closed: Promise<void>;
  close(): void;
}

/** A turn is acknowledged only after it has been uploaded and transcribed. */
const TURN_TIMEOUT_MILLISECONDS = 60_000;
const TURN_EVENTS: readonly string[] = ['audio:chunk', 'turn:end'];
const TOKEN_REFUSAL_CODES = ['unauthorized', 'accountDeleted'];

/** Socket refusals carry no HTTP status, so this gives the nearest one. */
export function createSocketError({ code, message }: Schema<'SocketError'>): ApiError {
  return new ApiError(TOKEN_REFUSAL_CODES.includes(code) ? 401 : 400, code, message);
}

/** Connects once, or twice if the token is refused. The refresh signs out a deleted account. */
export async function connectConversationSocket(
  services: Pick<Services, 'apiUrl' | 'openSocket'>,
  authSession: AuthSession,
  listeners: ServerEventListeners,
): Promise<ConversationSocket> {
  const token = await authSession.getAccessToken();
  try {
    return await completeHandshake(services.openSocket(services.apiUrl, token), listeners);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) {
      throw error;
    }
    const newToken = await authSession.replaceAccessToken(token);
    return completeHandshake(services.openSocket(services.apiUrl, newToken), listeners);
  }
}

function completeHandshake(
  socket: RealtimeSocket,
  listeners: ServerEventListeners,
): Promise<ConversationSocket> {
  for (const [eventName, listener] of Object.entries(listeners)) {
    socket.addListener(eventName, listener);
  }
  const closed = new Promise<void>((resolve) => socket.addListener('disconnect', () => resolve()));

  return new Promise((resolve, reject) => {
    socket.addListener('connect', () =>
      resolve({
        sendRequest: (eventName, payload) => sendRequest(socket, eventName, payload),
        closed,
        close: socket.close,
      }),
    );
    socket.addListener('connect_error', ({ data }: { data?: Schema<'SocketError'> }) => {
      socket.close();
      reject(data ? createSocketError(data) : new ConnectionError('socket handshake failed'));
    });
  });
}

async function sendRequest<Result>(
  socket: RealtimeSocket,
  eventName: string,
  payload: object,
): Promise<Result> {
  const timeout = TURN_EVENTS.includes(eventName)
    ? TURN_TIMEOUT_MILLISECONDS
    : REQUEST_TIMEOUT_MILLISECONDS;
  const response = (await socket.sendRequest(eventName, payload, timeout).catch(() => null)) as
    (Result & { error?: Schema<'SocketError'> }) | null;
  const refusal = response?.error && createSocketError(response.error);

  // A new connection cures both a timeout and an expired token.
  if (response === null || refusal?.status === 401) {
    socket.close();
    throw new ConnectionError(`no result for eventName=${eventName}`);
  }
  if (refusal) {
    throw refusal;
  }
  return response;
}
