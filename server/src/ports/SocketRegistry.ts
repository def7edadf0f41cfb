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
  /**
   * Like `sendToUsers`, for a message that a later one supersedes. A socket that still has unsent
   * data is skipped, and `onDrain` runs for it once when that data has been written.
   */
  sendUnlessCongested(
    userIds: Iterable<string>,
    message: ServerMessage,
    onDrain: (socket: RiderSocket) => void,
  ): void;
  /** Closes the sockets of one session, or all of the rider's without `sessionId`. */
  closeRevokedSockets(userId: string, sessionId?: string): void;
  /** Closes every socket with a code that makes its client connect and authenticate again. */
  restartSockets(): void;
}
