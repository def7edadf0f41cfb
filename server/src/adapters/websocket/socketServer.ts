import type { Server } from 'node:http';
import { MAX_SOCKET_MESSAGE_BYTES, SOCKET_PATH } from '@ghatline/domain/contract/socketMessages';
import { type WebSocket, WebSocketServer } from 'ws';
import { handleConnection, type SocketContext } from './socketConnection';
import { SERVICE_RESTART_CLOSE_CODE } from './socketRegistry';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Accepts WebSockets on `httpServer`. Returns a function that closes them all. */
export function startSocketServer(httpServer: Server, context: SocketContext): () => void {
  const server = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  });
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  server.on('connection', (socket) => {
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    handleConnection(socket, context);
  });

  const heartbeatTimer = setInterval(() => {
    for (const socket of server.clients) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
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
