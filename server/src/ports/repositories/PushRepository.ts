import type { Push } from '@ghatline/domain/notifications/pushes';

export interface PushRecord extends Push {
  userIds: string[];
}

export interface PushRepository {
  /** Skips a push whose id exists, and returns the ids of the others. */
  insertPushes(pushes: Omit<PushRecord, 'sentAt'>[], now: Date): Promise<string[]>;
  findPush(pushId: string): Promise<PushRecord | null>;
  /** The rider's newest pushes, oldest first. */
  listRecentPushes(userId: string): Promise<Push[]>;
  deletePushesBefore(cutoff: Date): Promise<void>;
}
