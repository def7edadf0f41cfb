import { randomUUID } from 'node:crypto';
import { isRideExpired } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import { notifyUsers } from '../notifications/notifyUsers';
import { type RideSmsKey, scheduleSmsFallback } from './smsFallback';

export interface RideNotification extends Pick<
  NotificationDraft,
  'userIds' | 'kind' | 'title' | 'body' | 'groupKey' | 'batchId'
> {
  ride: RideHeader;
  /** The default is the ride's own screen. */
  path?: string;
  /** The riders whom the text names. */
  quotedUserIds?: string[];
  /** The SMS that follows if the notification stays unread. */
  smsKey?: RideSmsKey;
}

/** Nobody is told about a ride that has expired: it has left their lists. */
export async function notifyAboutRides(
  transaction: Transaction,
  ...notifications: RideNotification[]
): Promise<void> {
  const drafts: NotificationDraft[] = [];
  for (const { ride, quotedUserIds = [], smsKey, ...fields } of notifications) {
    if (fields.userIds.length === 0 || isRideExpired(ride, transaction.now)) continue;
    const { batchId = randomUUID(), path = `/ride/${ride.id}` } = fields;
    const subjectIds = [ride.id, ...(ride.clubId ? [ride.clubId] : []), ...quotedUserIds];
    drafts.push({ ...fields, batchId, path, subjectIds });
    if (smsKey) scheduleSmsFallback(transaction, { rideId: ride.id, batchId, smsKey });
  }
  await notifyUsers(transaction, ...drafts);
}
