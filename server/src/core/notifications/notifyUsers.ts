import { PUSH_RETENTION_MS } from '@ghatline/domain/notifications/pushes';
import { MINUTE_MS } from '@ghatline/domain/common/time';
import type { NotificationKind } from '@ghatline/domain/notifications/schemas';
import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import { type Job, URGENT_RETRY_INTERVAL_MS } from '../common/Job';

/** A burst of these updates one unread entry, which is pushed at most once in each interval. */
const THROTTLED_KINDS: NotificationKind[] = ['club_join_requested', 'ride_join_requested'];
const THROTTLE_INTERVAL_MS = 15 * MINUTE_MS;

export const sendPushJob: Job<{ batchId: string; isThrottled: boolean; pushKey?: string }> = {
  name: 'sendPush',
  maxAttempts: 8,
  async run({ database, pushSender }, { batchId, isThrottled, pushKey = batchId }) {
    const batch = await database.notifications.findBatch(batchId);
    if (!batch) return;
    const { title, body, priority, path } = batch;
    const userIds = isThrottled
      ? await database.notifications.claimPushRecipients(batchId, THROTTLE_INTERVAL_MS)
      : batch.userIds;
    if (userIds.length > 0)
      await pushSender.send(userIds, { title, body, priority, path }, pushKey);
  },
};

export const sendUrgentPushJob: typeof sendPushJob = {
  ...sendPushJob,
  name: 'sendUrgentPush',
  urgentQueue: 'push',
  maxAttempts: PUSH_RETENTION_MS / URGENT_RETRY_INTERVAL_MS,
};

/**
 * Adds a notification to each rider's inbox and pushes it, when the transaction commits.
 * Notifications with the same `pushKey` are pushed once, which a job that can run twice needs.
 * Returns the batch id, or null if `userIds` is empty.
 */
export async function notifyUsers(
  transaction: Transaction,
  userIds: string[],
  { pushKey, ...draft }: NotificationDraft & { pushKey?: string },
): Promise<string | null> {
  if (userIds.length === 0) return null;
  const batchId = await transaction.notifications.insertBatch(userIds, draft, transaction.now);
  transaction.enqueueJob(draft.priority === 'high' ? sendUrgentPushJob : sendPushJob, {
    batchId,
    pushKey,
    isThrottled: THROTTLED_KINDS.includes(draft.kind),
  });
  transaction.publishEvent({ type: 'notifications_created', batchId });
  return batchId;
}
