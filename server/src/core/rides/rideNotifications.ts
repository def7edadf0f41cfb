import { formatCount, formatDayAndTime } from '@ghatline/domain/common/format';
import { describeRideChanges, hasMeetingChanged } from '@ghatline/domain/rides/changes';
import { formatRidePlan } from '@ghatline/domain/rides/format';
import { listUserIds } from '@ghatline/domain/rides/participants';
import type { Roster } from '@ghatline/domain/rides/roster';
import { isRideExpired, isRideImminent } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { RideRecord } from '../../ports/repositories/RideRepository';
import { notifyAboutRides, type RideNotification } from './notifyAboutRides';
import { loadRosters } from './rosters';

// In this file, a ride's viewer is the rider who made the change, and is not told about it.

export interface RideEdit {
  before: RideRecord;
  after: RideRecord;
}

type SeriesNotification = Omit<RideNotification, 'userIds'>;

function excludeViewer(ride: RideHeader, userIds: string[]): string[] {
  return userIds.filter((userId) => userId !== ride.viewer.userId);
}

/** Tells each ride's participants. A rider on several rides of one series is told once. */
async function notifyOncePerSeries(
  transaction: Transaction,
  allNotifications: SeriesNotification[],
): Promise<void> {
  const notifications = allNotifications.filter(
    ({ ride }) => !isRideExpired(ride, transaction.now),
  );
  const rosters = await loadRosters(
    transaction,
    notifications.map(({ ride }) => ride),
  );
  const notifiedKeys = new Set<string>();
  const addressedNotifications = notifications.map(({ ride, body, ...fields }, index) => {
    const getKey = (userId: string): string => `${ride.seriesId ?? ride.id}:${userId}`;
    const userIds = (rosters[index]?.entries ?? [])
      .map(({ userId }) => userId)
      .filter((userId) => !notifiedKeys.has(getKey(userId)));
    userIds.forEach((userId) => notifiedKeys.add(getKey(userId)));

    const hasLaterRides =
      ride.seriesId &&
      notifications.slice(index + 1).some((next) => next.ride.seriesId === ride.seriesId);
    return {
      ...fields,
      ride,
      userIds: excludeViewer(ride, userIds),
      body: hasLaterRides ? `${body}\nThis applies to later weeks too.` : body,
    };
  });
  await notifyAboutRides(transaction, ...addressedNotifications);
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
  await notifyAboutRides(transaction, {
    ride,
    userIds: excludeViewer(ride, memberIds),
    kind: 'ride_created',
    title: `New ride: ${ride.title}`,
    body: `${ride.clubName} · ${formatRidePlan(ride)}${repeatText}`,
    groupKey: `rideCreated:${ride.id}`,
  });
}

export function notifyRideChanges(transaction: Transaction, edits: RideEdit[]): Promise<void> {
  const notifications = edits.flatMap(({ before, after }): SeriesNotification | [] => {
    const sentences = describeRideChanges(before, after);
    if (sentences.length === 0) return [];
    const isImminent = [before, after].some((ride) => isRideImminent(ride, transaction.now));
    return {
      ride: after,
      kind: 'ride_changed',
      title: `Ride changed: ${after.title}`,
      body: sentences.join(' '),
      smsKey: isImminent && hasMeetingChanged(before, after) ? 'rideChanged' : undefined,
    };
  });
  return notifyOncePerSeries(transaction, notifications);
}

export function notifyCancellations(
  transaction: Transaction,
  rides: RideHeader[],
  reason: string,
): Promise<void> {
  const notifications = rides.map((ride): SeriesNotification => ({
    ride,
    kind: 'ride_cancelled',
    title: `Cancelled: ${ride.title}`,
    body: `The ride on ${formatDayAndTime(ride.startAt)} is off. ${reason}`.trim(),
    smsKey: isRideImminent(ride, transaction.now) ? 'rideCancelled' : undefined,
  }));
  return notifyOncePerSeries(transaction, notifications);
}

export function notifyRideStart(
  transaction: Transaction,
  { ride, entries }: Roster,
): Promise<void> {
  return notifyAboutRides(transaction, {
    ride,
    userIds: excludeViewer(ride, listUserIds(entries, 'joined')),
    kind: 'ride_started',
    title: `${ride.title} has started`,
    body: 'Open the live ride to see the route and the group.',
  });
}
