import type { ServerMessage } from '@ghatline/domain/contract/socketMessages';

/** One authenticated WebSocket. */
export interface RiderSocket {
  userId: string;
  sendMessage(message: ServerMessage): void;
}

/** The authenticated sockets of this server instance. */
export interface SocketRegistry {
  hasSockets(): boolean;
  /** Serialises `message` once. Riders who have no socket on this instance are skipped. */
  sendToUsers(userIds: Iterable<string>, message: ServerMessage): void;
  /** Closes the sockets of one session, or all of the rider's without `sessionId`. */
  closeRevokedSockets(userId: string, sessionId?: string): void;
  /** Closes every socket with a code that makes its client connect and authenticate again. */
  restartSockets(): void;
}
