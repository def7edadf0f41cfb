import { PUSH_RETENTION_MS } from '@ghatline/domain/notifications/pushes';
import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import { type Job, URGENT_RETRY_INTERVAL_MS } from '../common/Job';

export const sendPushJob: Job<{ batchId: string }> = {
  name: 'sendPush',
  maxAttempts: 8,
  async run({ database, pushSender }, { batchId }) {
    const batch = await database.notifications.findBatch(batchId);
    if (!batch) return;
    const { userIds, title, body, priority, path } = batch;
    await pushSender.send(userIds, { title, body, priority, path });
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
 * Returns the batch id, or null if `userIds` is empty.
 */
export async function notifyUsers(
  transaction: Transaction,
  userIds: string[],
  draft: NotificationDraft,
): Promise<string | null> {
  if (userIds.length === 0) return null;
  const batchId = await transaction.notifications.insertBatch(userIds, draft, transaction.now);
  transaction.enqueueJob(draft.priority === 'high' ? sendUrgentPushJob : sendPushJob, { batchId });
  transaction.publishEvent({ type: 'notifications_created', batchId });
  return batchId;
}
