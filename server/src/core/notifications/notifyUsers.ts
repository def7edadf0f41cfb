import { randomUUID } from 'node:crypto';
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

/** Returns the drafts that have a recipient, each with its `batchId`. */
export async function addInboxEntries(
  transaction: Transaction,
  ...drafts: NotificationDraft[]
): Promise<(NotificationDraft & { batchId: string })[]> {
  const batches = drafts
    .filter(({ userIds }) => userIds.length > 0)
    .map((draft) => ({ ...draft, batchId: draft.batchId ?? randomUUID() }));
  if (batches.length > 0) await transaction.notifications.insertBatches(batches, transaction.now);
  for (const { batchId } of batches) {
    transaction.publishEvent({ type: 'notifications_created', batchId });
  }
  return batches;
}

/** Like `addInboxEntries`, and pushes each notification when the transaction commits. */
export async function notifyUsers(
  transaction: Transaction,
  ...drafts: NotificationDraft[]
): Promise<void> {
  for (const { batchId, kind } of await addInboxEntries(transaction, ...drafts)) {
    transaction.enqueueJob(sendPushJob, { batchId, isThrottled: THROTTLED_KINDS.includes(kind) });
  }
}
