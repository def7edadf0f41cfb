import { formatCount } from '@ghatline/domain/common/format';
import { addMilliseconds, getElapsedMs } from '@ghatline/domain/common/time';
import type { Input } from '@ghatline/domain/contract/endpoints';
import { ApiError } from '@ghatline/domain/contract/errors';
import { assertNoFieldErrors, createInputError } from '@ghatline/domain/contract/parseInput';
import { haveSamePositions } from '@ghatline/domain/rides/changes';
import { findRideFieldErrors, MAX_RIDE_CAPACITY } from '@ghatline/domain/rides/inputSchemas';
import { canManageRide, isRideCreator } from '@ghatline/domain/rides/policy';
import { shiftRideTimes } from '@ghatline/domain/rides/schedule';
import type { Transaction } from '../../ports/Database';
import type { RideChanges, RideRecord } from '../../ports/repositories/RideRepository';
import type { Dependencies } from '../common/Dependencies';
import type { UseCase } from '../common/UseCase';
import { labelWaypoints } from '../maps/places/labels';
import { buildRoute } from '../maps/routes/buildRoute';
import { scheduleReminders } from './reminders';
import {
  assertRidePermission,
  assertRideState,
  getVisibleRide,
  lockManagedRide,
  lockRidesInScope,
  lockSchedulingClub,
} from './rideAccess';
import { notifyClubOfRide, notifyRideChanges, type RideEdit } from './rideNotifications';
import { getRideDetail } from './rideQueries';
import { admitPendingRiders } from './rideRequests';
import { promoteFromWaitlist } from './waitlist';

/** Waypoints and route are saved together, so that concurrent edits cannot mismatch them. */
async function buildRouteChanges(
  dependencies: Dependencies,
  { rideId, waypoints: newWaypoints, routePolyline }: Input<'updateRide'>,
  userId: string,
): Promise<Pick<RideChanges, 'waypoints' | 'route'>> {
  if (!newWaypoints && routePolyline === undefined) return {};
  const ride = await getVisibleRide(dependencies.database, rideId, userId);
  assertRidePermission(ride, canManageRide);

  const waypoints = newWaypoints ?? ride.waypoints;
  const isRenaming = routePolyline === undefined && haveSamePositions(ride.waypoints, waypoints);
  const route = isRenaming
    ? await dependencies.database.rides.getRoute(rideId)
    : await buildRoute(dependencies, { waypoints, routePolyline });
  return { route, waypoints: await labelWaypoints(dependencies.database.places, waypoints) };
}

/** Times are given for `firstRide`. Each later ride of the series keeps its distance from it. */
function getEditedTimes(
  ride: RideRecord,
  firstRide: RideRecord,
  { startAt = firstRide.startAt, meetAt }: RideChanges,
): Pick<RideRecord, 'startAt' | 'meetAt'> {
  const times = shiftRideTimes(ride, getElapsedMs(firstRide.startAt, startAt));
  if (meetAt === undefined) return times;
  const seriesOffsetMs = getElapsedMs(firstRide.startAt, ride.startAt);
  return { ...times, meetAt: meetAt && addMilliseconds(meetAt, seriesOffsetMs).toISOString() };
}

function assertCapacity({ joinedCount }: RideRecord, capacity: number): void {
  if (capacity >= joinedCount) return;
  throw new ApiError(
    'CAPACITY_BELOW_JOINED',
    `capacity ${capacity} is less than joinedCount ${joinedCount}`,
    { fields: { capacity: `${formatCount(joinedCount, 'rider')} have already joined` } },
  );
}

async function assertClubChange(transaction: Transaction, ride: RideRecord): Promise<void> {
  assertRidePermission(ride, isRideCreator);
  assertRideState(ride, 'planned');
  const participants = await transaction.participants.listParticipants(ride.id);
  const bannedRider = participants.find(({ isBanned }) => isBanned);
  if (bannedRider) {
    throw createInputError({
      clubId: `${bannedRider.name} is banned from this club. Remove them from the ride first.`,
    });
  }
}

async function applyChanges(
  transaction: Transaction,
  before: RideRecord,
  changes: RideChanges,
): Promise<RideEdit> {
  const { rides, now } = transaction;
  assertCapacity(before, changes.capacity ?? before.capacity);
  await rides.updateRide(before.id, changes);

  // The stored result is validated, since a refusal rolls the update back.
  const after = (await rides.findRide(before.id, before.viewer.userId)) ?? before;
  assertNoFieldErrors(findRideFieldErrors(after, now, before));
  if (after.clubId !== before.clubId) await assertClubChange(transaction, after);
  if (after.startAt !== before.startAt || after.meetAt !== before.meetAt) {
    assertRideState(after, 'planned');
    scheduleReminders(transaction, after);
  }
  transaction.publishEvent({ type: 'ride_changed', rideId: after.id });
  return { before, after };
}

export const updateRide: UseCase<'updateRide'> = async (dependencies, input, { userId }) => {
  const { rideId, scope, routePolyline, capacity, ...fields } = input;
  const changes: RideChanges = {
    ...fields,
    ...(await buildRouteChanges(dependencies, input, userId)),
    capacity: capacity === null ? MAX_RIDE_CAPACITY : capacity,
  };

  return dependencies.database.runInTransaction(async (transaction) => {
    const { clubId } = changes;
    if (clubId && clubId !== (await getVisibleRide(transaction, rideId, userId)).clubId) {
      await lockSchedulingClub(transaction, clubId, userId);
    }
    const firstRide = await lockManagedRide(transaction, rideId, userId);
    const edits: RideEdit[] = [];
    for (const ride of await lockRidesInScope(transaction, firstRide, scope, canManageRide)) {
      const times = getEditedTimes(ride, firstRide, changes);
      edits.push(await applyChanges(transaction, ride, { ...changes, ...times }));
    }
    await notifyRideChanges(transaction, edits);
    for (const { before, after } of edits) {
      if (after.capacity > before.capacity) await promoteFromWaitlist(transaction, after);
      if (before.requiresApproval && !after.requiresApproval) {
        await admitPendingRiders(transaction, after.id);
      }
    }

    const ride = await getRideDetail(transaction, rideId, userId, true);
    const isNewToClub = firstRide.visibility === 'private' || firstRide.clubId !== ride.clubId;
    if (isNewToClub) await notifyClubOfRide(transaction, ride, edits.length);
    return ride;
  });
};
