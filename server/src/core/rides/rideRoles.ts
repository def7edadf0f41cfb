import { ApiError } from '@ghatline/domain/contract/errors';
import type { RideHeader, RideRole } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { ParticipantRecord } from '../../ports/repositories/ParticipantRepository';
import type { UseCase } from '../common/UseCase';
import { notifyRoleChange } from './participantNotifications';
import { lockManagedRide } from './rideAccess';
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

export async function assignRideRole(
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
    await assignRideRole(transaction, ride.id, creator.userId, 'lead');
  }
}

export async function revokeRole(
  transaction: Transaction,
  ride: RideHeader,
  userId: string,
): Promise<void> {
  await assignRideRole(transaction, ride.id, userId, 'rider');
  await ensureLead(transaction, ride);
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
      if (holder) await assignRideRole(transaction, rideId, holder.userId, 'rider');
      await assignRideRole(transaction, rideId, userId, role);
      await ensureLead(transaction, ride);
      if (userId !== caller.userId) await notifyRoleChange(transaction, ride, userId, role);
    }
    return getRideDetail(transaction, rideId, caller.userId);
  });
