import { MINUTE_MS } from '@ghatline/domain/common/time';
import type { NotificationKind } from '@ghatline/domain/notifications/schemas';
import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import type { Job } from '../common/Job';

/** A burst of these updates one unread entry, which is pushed at most once in each interval. */
const THROTTLED_KINDS: NotificationKind[] = ['club_join_requested', 'ride_join_requested'];
const THROTTLE_INTERVAL_MS = 15 * MINUTE_MS;

export const sendPushJob: Job<{ batchId: string; isThrottled: boolean }> = {
  name: 'sendPush',
  maxAttempts: 8,
  async run({ database, pushSender }, { batchId, isThrottled }) {
    const batch = await database.notifications.findBatch(batchId);
    if (!batch) return;
    const { title, body, priority, path } = batch;
    const userIds = isThrottled
      ? await database.notifications.claimPushRecipients(batchId, THROTTLE_INTERVAL_MS)
      : batch.userIds;
    if (userIds.length > 0)
      await pushSender.send(userIds, { title, body, priority, path }, batchId);
  },
};

/** Returns the batch id, or null if no inbox got an entry. */
export async function addInboxEntries(
  transaction: Transaction,
  userIds: string[],
  draft: NotificationDraft,
): Promise<string | null> {
  if (userIds.length === 0) return null;
  const batchId = await transaction.notifications.insertBatch(userIds, draft, transaction.now);
  if (batchId) transaction.publishEvent({ type: 'notifications_created', batchId });
  return batchId;
}

/** Like `addInboxEntries`, and pushes the notification when the transaction commits. */
export async function notifyUsers(
  transaction: Transaction,
  userIds: string[],
  draft: NotificationDraft,
): Promise<string | null> {
  const batchId = await addInboxEntries(transaction, userIds, draft);
  const isThrottled = THROTTLED_KINDS.includes(draft.kind);
  if (batchId) transaction.enqueueJob(sendPushJob, { batchId, isThrottled });
  return batchId;
}
