import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type {
  Notification,
  NotificationKind,
  PushMessage,
} from '@ghatline/domain/notifications/schemas';

export interface NotificationDraft extends Omit<PushMessage, 'priority'> {
  kind: NotificationKind;
  priority?: PushMessage['priority'];
  /** The clubs, rides and riders whose data the text quotes. */
  subjectIds: string[];
  /** Replaces the recipient's unread notification with the same key, so a burst is one entry. */
  groupKey?: string;
  /** For a job, which can run twice: a second draft with the same key notifies nobody. */
  idempotencyKey?: string;
}

export interface NotificationBatch extends PushMessage {
  userIds: string[];
  unreadUserIds: string[];
}

export interface NotificationRepository {
  /** Returns the id of the new batch, or null if it added no notification. */
  insertBatch(userIds: string[], draft: NotificationDraft, now: Date): Promise<string | null>;
  /** Returns null if every row of the batch has been replaced or deleted. */
  findBatch(batchId: string): Promise<NotificationBatch | null>;
  /**
   * Records a push of the batch and returns its recipients, except those whose replaced entry was
   * pushed within `minIntervalMs`. Repeating the call returns the same recipients.
   */
  claimPushRecipients(batchId: string, minIntervalMs: number): Promise<string[]>;
  listNotifications(userId: string, page: PageInput): Promise<Page<Notification>>;
  countUnread(userId: string): Promise<number>;
  markRead(userId: string, notificationIds: string[] | undefined, now: Date): Promise<void>;
  markGroupRead(userIds: string[], groupKey: string, now: Date): Promise<void>;
  /** Deletes the notifications about a subject from one inbox, or from all without `userId`. */
  deleteBySubject(subjectId: string, userId?: string): Promise<void>;
}
