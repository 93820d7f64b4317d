import { io } from 'socket.io-client';

import type { RealtimeSocket } from './services';

const CONNECT_TIMEOUT_MILLISECONDS = 8000;

/**
 * Opens a socket that never reconnects by itself. A reconnecting one would flush its buffered
 * events before the conversation is resumed.
 */
export function openSocket(url: string, token: string): RealtimeSocket {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
    timeout: CONNECT_TIMEOUT_MILLISECONDS,
  });

  return {
    addListener: (eventName, listener) => void socket.on(eventName, listener as () => void),
    sendRequest: (eventName, payload, timeoutMilliseconds) =>
      socket.timeout(timeoutMilliseconds).emitWithAck(eventName, payload),
    close: () => void socket.disconnect(),
  };
}
