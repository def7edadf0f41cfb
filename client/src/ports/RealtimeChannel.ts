import type { ClientMessage, ServerMessage } from '@ghatline/domain/contract/socketMessages';

/** `rejected` means that the server refused the token. It is the only failure without a retry. */
export type ConnectionStatus = 'closed' | 'connecting' | 'connected' | 'reconnecting' | 'rejected';

export interface RealtimeChannel {
  /** Connects at once, replacing any connection or pending retry, and reconnects until closed. */
  open: (token: string) => void;
  close: () => void;
  /** Returns false, and drops `message`, unless it can be sent at once. */
  sendMessage: (message: ClientMessage) => boolean;
  getStatus: () => ConnectionStatus;
  /** Both subscriptions return a function that unsubscribes. */
  subscribeToMessages: (listener: (message: ServerMessage) => void) => () => void;
  subscribeToStatus: (listener: (status: ConnectionStatus) => void) => () => void;
}
