import { formatCount, formatDayAndTime } from '@ghatline/domain/common/format';
import { describeRideChanges, hasMeetingChanged } from '@ghatline/domain/rides/changes';
import { formatRidePlan } from '@ghatline/domain/rides/format';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { isRideExpired, isRideImminent } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { RideRecord } from '../../ports/repositories/RideRepository';
import { notifyAboutRide, type RideNotification } from './notifyAboutRide';

// In this file, a ride's viewer is the rider who made the change, and is not told about it.

export interface RideEdit {
  before: RideRecord;
  after: RideRecord;
}

function excludeViewer(ride: RideHeader, userIds: string[]): string[] {
  return userIds.filter((userId) => userId !== ride.viewer.userId);
}

/** Tells each ride's participants. A rider on several rides of one series is told once. */
async function notifyOncePerSeries(
  transaction: Transaction,
  notifications: { ride: RideHeader; notification: RideNotification }[],
): Promise<void> {
  const notifiedKeys = new Set<string>();
  for (const [index, { ride, notification }] of notifications.entries()) {
    if (isRideExpired(ride, transaction.now)) continue;
    const getKey = (userId: string): string => `${ride.seriesId ?? ride.id}:${userId}`;
    const userIds = (await transaction.participants.listParticipants(ride.id))
      .map(({ userId }) => userId)
      .filter((userId) => !notifiedKeys.has(getKey(userId)));
    userIds.forEach((userId) => notifiedKeys.add(getKey(userId)));

    const hasLaterRides =
      ride.seriesId &&
      notifications.slice(index + 1).some((next) => next.ride.seriesId === ride.seriesId);
    const body = hasLaterRides
      ? `${notification.body}\nThis applies to later weeks too.`
      : notification.body;
    await notifyAboutRide(transaction, ride, excludeViewer(ride, userIds), {
      ...notification,
      body,
    });
  }
}

export async function notifyClubOfRide(
  transaction: Transaction,
  ride: RideHeader,
  rideCount: number,
): Promise<void> {
  if (!ride.clubId || ride.visibility === 'private') return;
  const memberIds = await transaction.memberships.listActiveMemberIds(ride.clubId, {
    excludeMuted: true,
  });
  const repeatText = rideCount > 1 ? ` Repeats for ${formatCount(rideCount, 'week')}.` : '';
  await notifyAboutRide(transaction, ride, excludeViewer(ride, memberIds), {
    kind: 'ride_created',
    title: `New ride: ${ride.title}`,
    body: `${ride.clubName} · ${formatRidePlan(ride)}${repeatText}`,
    groupKey: `rideCreated:${ride.id}`,
  });
}

export function notifyRideChanges(transaction: Transaction, edits: RideEdit[]): Promise<void> {
  const notifications = edits.flatMap(({ before, after }) => {
    const sentences = describeRideChanges(before, after);
    if (sentences.length === 0) return [];
    const isImminent = [before, after].some((ride) => isRideImminent(ride, transaction.now));
    const notification: RideNotification = {
      kind: 'ride_changed',
      title: `Ride changed: ${after.title}`,
      body: sentences.join(' '),
      smsKey: isImminent && hasMeetingChanged(before, after) ? 'rideChanged' : undefined,
    };
    return [{ ride: after, notification }];
  });
  return notifyOncePerSeries(transaction, notifications);
}

export function notifyCancellations(
  transaction: Transaction,
  rides: RideHeader[],
  reason: string,
): Promise<void> {
  const notifications = rides.map((ride) => {
    const notification: RideNotification = {
      kind: 'ride_cancelled',
      title: `Cancelled: ${ride.title}`,
      body: `The ride on ${formatDayAndTime(ride.startAt)} is off. ${reason}`.trim(),
      smsKey: isRideImminent(ride, transaction.now) ? 'rideCancelled' : undefined,
    };
    return { ride, notification };
  });
  return notifyOncePerSeries(transaction, notifications);
}

export async function notifyRideStart(transaction: Transaction, ride: RideHeader): Promise<void> {
  const joinedIds = listUserIds(await transaction.participants.listParticipants(ride.id), 'joined');
  await notifyAboutRide(transaction, ride, excludeViewer(ride, joinedIds), {
    kind: 'ride_started',
    title: `${ride.title} has started`,
    body: 'Open the live ride to see the route and the group.',
  });
}
