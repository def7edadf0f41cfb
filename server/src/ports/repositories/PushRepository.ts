import type { Push } from '@ghatline/domain/notifications/pushes';
import type { PushMessage } from '@ghatline/domain/notifications/schemas';

export interface PushRepository {
  /** Returns the id of the new push, or null if a push with `idempotencyKey` exists. */
  insertPush(
    userIds: string[],
    message: PushMessage,
    idempotencyKey: string,
    now: Date,
  ): Promise<string | null>;
  findPush(pushId: string): Promise<(Push & { userIds: string[] }) | null>;
  /** The rider's newest pushes, oldest first. */
  listRecentPushes(userId: string): Promise<Push[]>;
  deletePushesBefore(cutoff: Date): Promise<void>;
}
