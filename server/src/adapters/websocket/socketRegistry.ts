import {
  type ServerMessage,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@ghatline/domain/contract/socketMessages';
import type { WebSocket } from 'ws';
import type { Session } from '../../ports/repositories/SessionRepository';
import type { RiderSocket, SocketRegistry } from '../../ports/SocketRegistry';

export const SERVICE_RESTART_CLOSE_CODE = 1012;

/** A client that is this far behind is disconnected, and gets the current state when it returns. */
const MAX_BUFFERED_BYTES = 64 * 1024;
const TEXT_FRAME_OPTIONS = { binary: false };

interface SocketEntry extends RiderSocket {
  socket: WebSocket;
  sessionId: string;
  isAwaitingDrain: boolean;
}

export interface WebSocketRegistry extends SocketRegistry {
  /** The socket stays registered until it closes. */
  registerSocket(socket: WebSocket, session: Session): RiderSocket;
}

function serializeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

function sendData(socket: WebSocket, data: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(data, TEXT_FRAME_OPTIONS);
}

function waitForDrain(entry: SocketEntry, onDrain: (socket: RiderSocket) => void): void {
  entry.isAwaitingDrain = true;
  // ws has no drain event. A frame's callback runs once everything before it has been written.
  entry.socket.ping(undefined, undefined, (error?: Error) => {
    entry.isAwaitingDrain = false;
    if (!error) onDrain(entry);
  });
}

export function createSocketRegistry(): WebSocketRegistry {
  const entriesByUserId = new Map<string, Set<SocketEntry>>();

  function visitEntries(userIds: Iterable<string>, visitEntry: (entry: SocketEntry) => void): void {
    for (const userId of userIds) entriesByUserId.get(userId)?.forEach(visitEntry);
  }

  return {
    registerSocket(socket, { userId, sessionId }) {
      const entry: SocketEntry = {
        socket,
        userId,
        sessionId,
        isAwaitingDrain: false,
        sendMessage: (message) => sendData(socket, serializeMessage(message)),
      };
      const entries = entriesByUserId.get(userId) ?? new Set();
      entriesByUserId.set(userId, entries.add(entry));
      socket.once('close', () => {
        entries.delete(entry);
        if (entries.size === 0) entriesByUserId.delete(userId);
      });
      return entry;
    },

    hasSockets() {
      return entriesByUserId.size > 0;
    },

    sendToUsers(userIds, message) {
      const data = serializeMessage(message);
      visitEntries(userIds, ({ socket }) => sendData(socket, data));
    },

    sendUnlessCongested(userIds, message, onDrain) {
      const data = serializeMessage(message);
      visitEntries(userIds, (entry) => {
        if (entry.isAwaitingDrain) return;
        if (entry.socket.bufferedAmount > 0) waitForDrain(entry, onDrain);
        else entry.socket.send(data, TEXT_FRAME_OPTIONS);
      });
    },

    closeRevokedSockets(userId, sessionId) {
      visitEntries([userId], (entry) => {
        if (sessionId === undefined || entry.sessionId === sessionId) {
          entry.socket.close(UNAUTHENTICATED_CLOSE_CODE, 'session revoked');
        }
      });
    },

    restartSockets() {
      visitEntries(entriesByUserId.keys(), ({ socket }) =>
        socket.close(SERVICE_RESTART_CLOSE_CODE),
      );
    },
  };
}
