import { randomUUID } from 'node:crypto';
import { ApiError } from '@ghatline/domain/contract/errors';
import { assertNoFieldErrors } from '@ghatline/domain/contract/parseInput';
import { findRideFieldErrors, MAX_RIDE_CAPACITY } from '@ghatline/domain/rides/inputSchemas';
import { isRideCreator } from '@ghatline/domain/rides/policy';
import { createRosterEntry, type RosterEntry } from '@ghatline/domain/rides/roster';
import { listWeeklyTimes } from '@ghatline/domain/rides/schedule';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { Repositories } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { labelWaypoints } from '../maps/places/labels';
import { buildRoute } from '../maps/routes/buildRoute';
import { scheduleReminders } from './reminders';
import { lockSchedulingClub } from './rideAccess';
import { notifyClubOfRide } from './rideNotifications';
import { getRideDetail } from './rideQueries';

/** The result of an earlier request with the same id, if there was one. */
async function findCreatedRide(
  repositories: Repositories,
  rideId: string,
  userId: string,
): Promise<Ride | null> {
  const ride = await repositories.rides.findRide(rideId, userId);
  if (!ride) return null;
  if (!isRideCreator(ride)) throw new ApiError('ID_CONFLICT', `ride id ${rideId} is in use`);
  return getRideDetail(repositories, rideId, userId);
}

export const createRide: UseCase<'createRide'> = async (dependencies, input, { userId }) => {
  const { database, timeSource } = dependencies;
  const { id: firstRideId = randomUUID(), repeatCount, routePolyline, ...fields } = input;
  const createdRide = input.id && (await findCreatedRide(database, input.id, userId));
  if (createdRide) return createdRide;

  assertNoFieldErrors(findRideFieldErrors(fields, timeSource.getCurrentTime()));
  const draft = {
    ...fields,
    route: await buildRoute(dependencies, { waypoints: fields.waypoints, routePolyline }),
    waypoints: await labelWaypoints(database.places, fields.waypoints),
    creatorId: userId,
    meetAt: fields.meetAt ?? null,
    capacity: fields.capacity ?? MAX_RIDE_CAPACITY,
    seriesId: repeatCount > 1 ? randomUUID() : null,
  };

  return database.runInTransaction(async (transaction) => {
    const { rides, participants, users, now } = transaction;
    await users.lockUser(userId);
    if (draft.clubId) await lockSchedulingClub(transaction, draft.clubId, userId);

    const drafts = listWeeklyTimes(draft, repeatCount).map((times, index) => ({
      ...draft,
      ...times,
      id: index === 0 ? firstRideId : randomUUID(),
    }));
    // The first ride exists if a concurrent retry of this request committed first.
    if (!(await rides.insertRides(drafts.slice(0, 1), now))) {
      return getRideDetail(transaction, firstRideId, userId);
    }
    if (repeatCount > 1) await rides.insertRides(drafts.slice(1), now);
    const lead: RosterEntry = { ...createRosterEntry(userId, 'joined'), role: 'lead' };
    await participants.upsertParticipants(
      drafts.map(({ id }) => ({ ...lead, rideId: id })),
      now,
    );
    for (const ride of drafts) scheduleReminders(transaction, ride);

    const ride = await getRideDetail(transaction, firstRideId, userId);
    await notifyClubOfRide(transaction, ride, repeatCount);
    transaction.publishEvent({ type: 'ride_changed', rideId: ride.id });
    return ride;
  });
};
