import type { Server as HttpServer } from 'node:http';

import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import { type DefaultEventsMap, Server } from 'socket.io';

import type { ServerContext } from '../../../context';
import { createPool } from '../../../db/database';
import { convertToApiError } from '../../../http/handle-error';
import { authenticateAccessToken } from '../../accounts/sessions';
import { createRefusal } from '../errors';
import {
  audioChunkSchema,
  conversationRequestSchema,
  type ServerToClientEvents,
  startRequestSchema,
  turnEndRequestSchema,
} from '../socket-events';
import { socketIoAttachments } from '../tables';
import { type ConversationSocket, EventDispatcher, type SocketData } from './event-dispatcher';
import { SocketSession } from './socket-session';
import { StressBacklog } from './stress-backlog';

/** Per process. It leaves room for dropped sockets whose ping has not timed out yet. */
export const MAX_SOCKETS_PER_USER = 20;
/** A larger message closes the connection. A whole overlong turn at 16 kHz fits, and gets a refusal. */
const MAX_MESSAGE_BYTES = 8 * 1024 * 1024;

type SocketServer = Server<DefaultEventsMap, ServerToClientEvents, DefaultEventsMap, SocketData>;

/** Serves conversations on `httpServer`. Closing the result also closes `httpServer`. */
export function attachSocketServer(context: ServerContext, httpServer: HttpServer): SocketServer {
  const { config, logger, events } = context;
  // The adapter never releases a connection that it has lost, so it would drain a bounded pool.
  const adapterPool = createPool(config.databaseUrl, logger, Infinity);
  httpServer.once('close', () => void adapterPool.end());
  const server: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      tableName: getTableName(socketIoAttachments),
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed'),
    }),
  });

  server.use((socket, next) => {
    admitSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const { code, message } = convertToApiError(error, logger);
        next(Object.assign(new Error(message), { data: { code, message } }));
      },
    );
  });
  const stressBacklog = new StressBacklog(config.workerThreadCount);
  server.on('connection', (socket) => addEventHandlers(context, socket, stressBacklog));
  // The adapter relays this to every other process.
  events.on('userDeleted', (userId) => server.in(getUserRoom(userId)).disconnectSockets(true));
  return server;
}

async function admitSocket(context: ServerContext, socket: ConversationSocket): Promise<void> {
  const { token } = socket.handshake.auth;
  const accessToken = typeof token === 'string' ? token : '';
  const user = await authenticateAccessToken(context, accessToken);

  const room = getUserRoom(user.id);
  const socketCount = socket.nsp.adapter.rooms.get(room)?.size ?? 0;
  if (socketCount >= MAX_SOCKETS_PER_USER) {
    throw createRefusal('tooManySockets');
  }
  socket.data = { userId: user.id, accessToken };
  await socket.join(room);
}

function addEventHandlers(
  context: ServerContext,
  socket: ConversationSocket,
  stressBacklog: StressBacklog,
): void {
  const session = new SocketSession(context, socket, stressBacklog);
  const dispatcher = new EventDispatcher(context, socket);

  dispatcher.addHandler(
    'conversation:start',
    startRequestSchema,
    session.startConversation.bind(session),
  );
  dispatcher.addHandler(
    'conversation:resume',
    conversationRequestSchema,
    session.resumeConversation.bind(session),
  );
  dispatcher.addHandler('audio:chunk', audioChunkSchema, session.receiveAudioChunk.bind(session), {
    shouldCheckToken: false,
  });
  dispatcher.addHandler('turn:end', turnEndRequestSchema, session.endTurn.bind(session));
  dispatcher.addHandler(
    'conversation:end',
    conversationRequestSchema,
    session.endConversation.bind(session),
  );
  socket.on('disconnect', () =>
    context.backgroundTasks.startTask('interruptConversation', () => session.detachConversation()),
  );
}

function getUserRoom(userId: string): string {
  return `user:${userId}`;
}
