import type { PushMessage } from '@ghatline/domain/notifications/schemas';

export interface PushSender {
  /** A job can run twice, so a second call with the same `idempotencyKey` sends nothing. */
  send(userIds: string[], message: PushMessage, idempotencyKey?: string): Promise<void>;
}
