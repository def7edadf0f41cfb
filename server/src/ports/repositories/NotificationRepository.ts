import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type {
  Notification,
  NotificationKind,
  PushMessage,
} from '@ghatline/domain/notifications/schemas';

export interface NotificationDraft extends Omit<PushMessage, 'priority'> {
  userIds: string[];
  kind: NotificationKind;
  priority?: PushMessage['priority'];
  /** The clubs, rides and riders whose data the text quotes. */
  subjectIds: string[];
  /** Replaces the recipient's unread notification with the same key, so a burst is one entry. */
  groupKey?: string;
  /** Names the entries of all recipients, for a job or an event. The default is a random id. */
  batchId?: string;
}

export interface NotificationBatch extends PushMessage {
  userIds: string[];
}

export interface NotificationRepository {
  /** Deleted riders are skipped. No two drafts may share a recipient and a `groupKey`. */
  insertBatches(drafts: (NotificationDraft & { batchId: string })[], now: Date): Promise<void>;
  /** Returns null if every row of the batch has been replaced or deleted. */
  findBatch(batchId: string): Promise<NotificationBatch | null>;
  listUnreadUserIds(batchId: string): Promise<string[]>;
  /**
   * Records a push of the batch and returns its recipients, except those whose replaced entry was
   * pushed within `minIntervalMs`. Repeating the call returns the same recipients.
   */
  claimPushRecipients(batchId: string, minIntervalMs: number): Promise<string[]>;
  listNotifications(userId: string, page: PageInput): Promise<Page<Notification>>;
  countUnread(userId: string): Promise<number>;
  markRead(userId: string, notificationIds: string[] | undefined, now: Date): Promise<void>;
  markGroupRead(userIds: string[], groupKey: string, now: Date): Promise<void>;
  /** Deletes the notifications about any of the subjects from one inbox, or from all without `userId`. */
  deleteBySubjects(subjectIds: string[], userId?: string): Promise<void>;
}
