import { ApiError } from '@ghatline/domain/contract/errors';
import { canTakeOverRide, countFreeSlots, isRideCreator } from '@ghatline/domain/rides/policy';
import type { RideHeader, RideRole } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { ParticipantRecord } from '../../ports/repositories/ParticipantRepository';
import type { UseCase } from '../common/UseCase';
import { notifyNewCreator, notifyRoleChange, notifyTakeover } from './participantNotices';
import { assertAllowed, assertRideState, lockManagedRide, lockVisibleRide } from './rideAccess';
import { publishParticipantChanges } from './rideEvents';
import { getRideDetail } from './rideQueries';

export async function getJoinedParticipant(
  { participants }: Transaction,
  rideId: string,
  userId: string,
): Promise<ParticipantRecord> {
  const roster = await participants.listParticipants(rideId);
  const participant = roster.find((entry) => entry.userId === userId && entry.status === 'joined');
  if (!participant) {
    throw new ApiError('NOT_A_PARTICIPANT', `user ${userId} has not joined ride ${rideId}`);
  }
  return participant;
}

async function assignRole(
  transaction: Transaction,
  rideId: string,
  userId: string,
  role: RideRole,
): Promise<void> {
  await transaction.participants.updateParticipants(rideId, [userId], { role });
  publishParticipantChanges(transaction, rideId, [userId]);
}

/** The creator leads whenever nobody else does. */
export async function ensureLead(transaction: Transaction, ride: RideHeader): Promise<void> {
  const roster = await transaction.participants.listParticipants(ride.id);
  const creator = roster.find(({ userId }) => userId === ride.creatorId);
  if (creator?.status === 'joined' && !roster.some(({ role }) => role === 'lead')) {
    await assignRole(transaction, ride.id, creator.userId, 'lead');
  }
}

export async function revokeRole(
  transaction: Transaction,
  ride: RideHeader,
  userId: string,
): Promise<void> {
  await assignRole(transaction, ride.id, userId, 'rider');
  await ensureLead(transaction, ride);
}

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
    await assignRole(transaction, ride.id, ride.creatorId, 'rider');
  }
  await rides.updateRide(ride.id, { creatorId });
  transaction.publishEvent({ type: 'ride_changed', rideId: ride.id });

  const transferredRide = { ...ride, creatorId };
  await ensureLead(transaction, transferredRide);
  return transferredRide;
}

export const setParticipantRole: UseCase<'setParticipantRole'> = (
  { database },
  { rideId, userId, role },
  caller,
) =>
  database.runInTransaction(async (transaction) => {
    const ride = await lockManagedRide(transaction, rideId, caller.userId);
    const participant = await getJoinedParticipant(transaction, rideId, userId);
    if (participant.role !== role) {
      if (participant.role === 'lead' && userId === ride.creatorId) {
        throw new ApiError('LEAD_REQUIRED', `ride ${rideId} would have no lead`);
      }
      const roster = await transaction.participants.listParticipants(rideId);
      const holder = roster.find((entry) => entry.role === role && role !== 'rider');
      if (holder) await assignRole(transaction, rideId, holder.userId, 'rider');
      await assignRole(transaction, rideId, userId, role);
      await ensureLead(transaction, ride);
      if (userId !== caller.userId) await notifyRoleChange(transaction, ride, userId, role);
    }
    return getRideDetail(transaction, rideId, caller.userId);
  });

export const handOverRide: UseCase<'handOverRide'> = ({ database }, { rideId, userId }, caller) =>
  database.runInTransaction(async (transaction) => {
    const ride = await lockVisibleRide(transaction, rideId, caller.userId);
    if (ride.creatorId !== userId) {
      assertAllowed(ride, isRideCreator);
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
    assertAllowed(ride, canTakeOverRide);
    assertRideState(ride, 'planned', 'active');
    if (!isRideCreator(ride)) {
      await transferRide(transaction, ride, userId);
      await notifyTakeover(transaction, ride);
    }
    return getRideDetail(transaction, rideId, userId);
  });
