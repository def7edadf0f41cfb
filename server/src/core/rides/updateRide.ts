import { formatCount } from '@ghatline/domain/common/format';
import { addMilliseconds, getElapsedMs } from '@ghatline/domain/common/time';
import type { Input } from '@ghatline/domain/contract/endpoints';
import { ApiError } from '@ghatline/domain/contract/errors';
import { assertNoFieldErrors, createInputError } from '@ghatline/domain/contract/parseInput';
import { haveSamePositions } from '@ghatline/domain/rides/changes';
import { findRideFieldErrors, MAX_RIDE_CAPACITY } from '@ghatline/domain/rides/inputSchemas';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { canManageRide, isRideCreator } from '@ghatline/domain/rides/policy';
import { admitRiders, promoteFromWaitlist } from '@ghatline/domain/rides/roster';
import { shiftRideTimes } from '@ghatline/domain/rides/schedule';
import type { Transaction } from '../../ports/Database';
import type { RideChanges, RideRecord } from '../../ports/repositories/RideRepository';
import type { Dependencies } from '../common/Dependencies';
import type { UseCase } from '../common/UseCase';
import { labelWaypoints } from '../maps/places/labels';
import { buildRoute } from '../maps/routes/buildRoute';
import { scheduleReminders } from './reminders';
import {
  assertRideManageable,
  assertRidePermission,
  assertRideState,
  getVisibleRide,
  lockRidesInScope,
  lockSchedulingClub,
} from './rideAccess';
import { notifyClubOfRide, notifyRideChanges, type RideEdit } from './rideNotifications';
import { getRideDetail } from './rideQueries';
import { saveAdmissions } from './rideRequests';
import { loadRosters } from './rosters';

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

/** For rides that have just been moved to another club. */
async function assertClubChanges(transaction: Transaction, rides: RideRecord[]): Promise<void> {
  if (rides.length === 0) return;
  for (const ride of rides) {
    assertRidePermission(ride, isRideCreator);
    assertRideState(ride, 'planned');
  }
  const memberships = await transaction.participants.listMemberships(rides.map(({ id }) => id));
  const bannedRider = memberships.find(({ status }) => status === 'banned');
  if (!bannedRider) return;
  const { name } = await transaction.users.getUser(bannedRider.userId);
  throw createInputError({
    clubId: `${name} is banned from this club. Remove them from the ride first.`,
  });
}

/** `rides` starts with `firstRide`, whose viewer makes the change. */
async function applyChanges(
  transaction: Transaction,
  firstRide: RideRecord,
  rides: RideRecord[],
  changes: RideChanges,
): Promise<RideEdit[]> {
  for (const ride of rides) assertCapacity(ride, changes.capacity ?? ride.capacity);
  await transaction.rides.updateRides(
    ...rides.map((ride) => ({
      ...changes,
      ...getEditedTimes(ride, firstRide, changes),
      id: ride.id,
    })),
  );

  // The stored results are validated, since a refusal rolls the update back.
  const rideIds = rides.map(({ id }) => id);
  const storedRides = await transaction.rides.findRides(rideIds, firstRide.viewer.userId);
  const edits = rides.map((before) => ({
    before,
    after: storedRides.find(({ id }) => id === before.id) ?? before,
  }));
  for (const { before, after } of edits) {
    assertNoFieldErrors(findRideFieldErrors(after, transaction.now, before));
    if (after.startAt !== before.startAt || after.meetAt !== before.meetAt) {
      assertRideState(after, 'planned');
      scheduleReminders(transaction, after);
    }
    transaction.publishEvent({ type: 'ride_changed', rideId: after.id });
  }
  await assertClubChanges(
    transaction,
    edits.flatMap(({ before, after }) => (after.clubId === before.clubId ? [] : after)),
  );
  return edits;
}

/**
 * Fills new slots. When a ride stops needing approval, those who already asked go ahead of later
 * arrivals.
 */
async function admitWaitingRiders(transaction: Transaction, edits: RideEdit[]): Promise<void> {
  const openedRides = edits.flatMap(({ before, after }) =>
    before.requiresApproval && !after.requiresApproval ? after : [],
  );
  const enlargedRides = edits.flatMap(({ before, after }) =>
    after.capacity > before.capacity ? after : [],
  );
  const rosters = await loadRosters(transaction, [...new Set([...openedRides, ...enlargedRides])]);
  const rosterEdits = rosters.map((before) => {
    const isOpened = openedRides.some(({ id }) => id === before.ride.id);
    const eligibleEntries = before.entries.filter(
      ({ needsApproval }) => isOpened && !needsApproval,
    );
    return {
      before,
      after: admitRiders(promoteFromWaitlist(before), listUserIds(eligibleEntries, 'pending')),
    };
  });
  await saveAdmissions(transaction, ...rosterEdits);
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
    const rides = await lockRidesInScope(transaction, { rideId, userId, scope }, canManageRide);
    const [firstRide] = rides;
    assertRideManageable(firstRide);
    const edits = await applyChanges(transaction, firstRide, rides, changes);
    await notifyRideChanges(transaction, edits);
    await admitWaitingRiders(transaction, edits);

    const ride = await getRideDetail(transaction, rideId, userId, true);
    const isNewToClub = firstRide.visibility === 'private' || firstRide.clubId !== ride.clubId;
    if (isNewToClub) await notifyClubOfRide(transaction, ride, edits.length);
    return ride;
  });
};
