import { UNAUTHENTICATED_CLOSE_CODE } from '@ghatline/domain/contract/socketMessages';
import type { WebSocket } from 'ws';
import type { Session } from '../../ports/repositories/SessionRepository';
import type { SocketRegistry } from '../../ports/SocketRegistry';

export const SERVICE_RESTART_CLOSE_CODE = 1012;

interface SocketEntry {
  socket: WebSocket;
  sessionId: string;
}

export interface WebSocketRegistry extends SocketRegistry {
  /** The socket stays registered until it closes. */
  registerSocket(socket: WebSocket, session: Session): void;
}

export function createSocketRegistry(): WebSocketRegistry {
  const entriesByUserId = new Map<string, Set<SocketEntry>>();

  return {
    registerSocket(socket, { userId, sessionId }) {
      const entry = { socket, sessionId };
      const entries = entriesByUserId.get(userId) ?? new Set();
      entriesByUserId.set(userId, entries.add(entry));
      socket.once('close', () => {
        entries.delete(entry);
        if (entries.size === 0) entriesByUserId.delete(userId);
      });
    },

    hasSockets() {
      return entriesByUserId.size > 0;
    },

    sendToUsers(userIds, message) {
      const data = Buffer.from(JSON.stringify(message));
      for (const userId of userIds) {
        entriesByUserId.get(userId)?.forEach(({ socket }) => socket.send(data, { binary: false }));
      }
    },

    closeRevokedSockets(userId, sessionId) {
      for (const entry of entriesByUserId.get(userId) ?? []) {
        if (sessionId === undefined || entry.sessionId === sessionId) {
          entry.socket.close(UNAUTHENTICATED_CLOSE_CODE, 'session revoked');
        }
      }
    },

    restartSockets() {
      for (const entries of entriesByUserId.values()) {
        entries.forEach(({ socket }) => socket.close(SERVICE_RESTART_CLOSE_CODE));
      }
    },
  };
}
