import { isRideExpired } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import { notifyUsers } from '../notifications/notifyUsers';
import { type RideSmsKey, scheduleSmsFallback } from './smsFallback';

export interface RideNotification extends Pick<
  NotificationDraft,
  'kind' | 'title' | 'body' | 'groupKey' | 'idempotencyKey'
> {
  /** The default is the ride's own screen. */
  path?: string;
  /** The riders whom the text names. */
  quotedUserIds?: string[];
  /** The SMS that follows if the notification stays unread. */
  smsKey?: RideSmsKey;
}

/** Nobody is told about a ride that has expired: it has left their lists. */
export async function notifyAboutRide(
  transaction: Transaction,
  ride: RideHeader,
  userIds: string[],
  { path = `/ride/${ride.id}`, quotedUserIds = [], smsKey, ...text }: RideNotification,
): Promise<void> {
  if (isRideExpired(ride, transaction.now)) return;
  const subjectIds = [ride.id, ...(ride.clubId ? [ride.clubId] : []), ...quotedUserIds];
  const batchId = await notifyUsers(transaction, userIds, { ...text, path, subjectIds });
  if (batchId && smsKey) scheduleSmsFallback(transaction, { rideId: ride.id, batchId, smsKey });
}
