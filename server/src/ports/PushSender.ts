import type { PushMessage } from '@ghatline/domain/notifications/schemas';

export interface PushSender {
  send(userIds: string[], message: PushMessage): Promise<void>;
}
