import type { Server } from 'node:http';
import { MAX_SOCKET_MESSAGE_BYTES, SOCKET_PATH } from '@ghatline/domain/contract/socketMessages';
import { type WebSocket, WebSocketServer } from 'ws';
import { handleConnection, type SocketContext } from './socketConnection';
import { SERVICE_RESTART_CLOSE_CODE } from './socketRegistry';

const HEARTBEAT_INTERVAL_MS = 20_000;

/** Accepts WebSockets on `httpServer`. Returns a function that closes them all. */
export function startSocketServer(httpServer: Server, context: SocketContext): () => void {
  const server = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  });
  const idleIntervalCounts = new WeakMap<WebSocket, number>();

  server.on('connection', (socket) => {
    const recordActivity = (): void => void idleIntervalCounts.set(socket, 0);
    socket.on('pong', recordActivity).on('message', recordActivity);
    handleConnection(socket, context);
  });

  // Only silent sockets are probed, so riders who send pings cost no heartbeat traffic.
  const heartbeatTimer = setInterval(() => {
    for (const socket of server.clients) {
      const idleIntervalCount = idleIntervalCounts.get(socket) ?? 0;
      idleIntervalCounts.set(socket, idleIntervalCount + 1);
      if (idleIntervalCount === 1) socket.ping();
      else if (idleIntervalCount > 1) socket.terminate();
    }
  }, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeatTimer);
    server.close();
    for (const socket of server.clients) {
      socket.close(SERVICE_RESTART_CLOSE_CODE);
      socket.terminate();
    }
  };
}
