import { ApiError } from '@ghatline/domain/contract/errors';
import { canTakeOverRide, countFreeSlots, isRideCreator } from '@ghatline/domain/rides/policy';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { notifyNewCreator, notifyTakeover } from './participantNotifications';
import { assertRidePermission, assertRideState, lockVisibleRide } from './rideAccess';
import { publishParticipantChanges } from './rideEvents';
import { getRideDetail } from './rideQueries';
import { assignRideRole, ensureLead, getJoinedParticipant } from './rideRoles';

/**
 * Makes `creatorId` the creator of a locked ride, and its lead unless another rider was assigned.
 * A new creator who holds no slot is signed up like anyone else, so nobody loses their turn.
 */
export async function transferRide(
  transaction: Transaction,
  ride: RideHeader,
  creatorId: string,
): Promise<RideHeader> {
  const { rides, participants, now } = transaction;
  const roster = await participants.listParticipants(ride.id);
  let status = roster.find(({ userId }) => userId === creatorId)?.status;
  if (!status || status === 'pending') {
    status = countFreeSlots(ride) > 0 ? 'joined' : 'waitlisted';
    await participants.upsertParticipant(
      ride.id,
      { userId: creatorId, status, role: 'rider' },
      now,
    );
    publishParticipantChanges(transaction, ride.id, [creatorId]);
  }
  const leadId = roster.find(({ role }) => role === 'lead')?.userId;
  // A waitlisted creator cannot lead, and the ride must not be left without a lead.
  if (status === 'joined' && leadId === ride.creatorId) {
    await assignRideRole(transaction, ride.id, ride.creatorId, 'rider');
  }
  await rides.updateRide(ride.id, { creatorId });
  transaction.publishEvent({ type: 'ride_changed', rideId: ride.id });

  const transferredRide = { ...ride, creatorId };
  await ensureLead(transaction, transferredRide);
  return transferredRide;
}

export const handOverRide: UseCase<'handOverRide'> = ({ database }, { rideId, userId }, caller) =>
  database.runInTransaction(async (transaction) => {
    const ride = await lockVisibleRide(transaction, rideId, caller.userId);
    if (ride.creatorId !== userId) {
      assertRidePermission(ride, isRideCreator);
      assertRideState(ride, 'planned', 'active');
      const successor = await getJoinedParticipant(transaction, rideId, userId);
      if (ride.clubId && !successor.clubRole) {
        throw new ApiError('CLUB_MEMBER_REQUIRED', `user ${userId} is not in club ${ride.clubId}`);
      }
      await notifyNewCreator(transaction, await transferRide(transaction, ride, userId));
    }
    return getRideDetail(transaction, rideId, caller.userId);
  });

export const takeOverRide: UseCase<'takeOverRide'> = ({ database }, { rideId }, { userId }) =>
  database.runInTransaction(async (transaction) => {
    const ride = await lockVisibleRide(transaction, rideId, userId);
    assertRidePermission(ride, canTakeOverRide);
    assertRideState(ride, 'planned', 'active');
    if (!isRideCreator(ride)) {
      await transferRide(transaction, ride, userId);
      await notifyTakeover(transaction, ride);
    }
    return getRideDetail(transaction, rideId, userId);
  });
