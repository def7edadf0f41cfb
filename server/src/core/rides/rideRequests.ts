import { clubErrors } from '@ghatline/domain/clubs/errors';
import type { DecisionResult } from '@ghatline/domain/clubs/membership';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { canManageRide, countFreeSlots } from '@ghatline/domain/rides/policy';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { notifyApproval, notifyDecline } from './participantNotifications';
import { assertRidePermission, getVisibleRide, lockManagedRide } from './rideAccess';
import { publishParticipantChanges } from './rideEvents';

/** `decidedUserIds` is in request order, so that the earliest request gets the last slot. */
async function selectPendingRiders(
  { participants }: Transaction,
  rideId: string,
  userIds: string[],
): Promise<DecisionResult> {
  const pendingIds = listUserIds(await participants.listParticipants(rideId), 'pending');
  return {
    decidedUserIds: pendingIds.filter((userId) => userIds.includes(userId)),
    skipped: userIds
      .filter((userId) => !pendingIds.includes(userId))
      .map((userId) => ({ userId, explanation: clubErrors.REQUEST_ALREADY_DECIDED.displayText })),
  };
}

async function admitRiders(
  transaction: Transaction,
  ride: RideHeader,
  userIds: string[],
): Promise<void> {
  const freeSlotCount = countFreeSlots(ride);
  for (const [status, approvedIds] of [
    ['joined', userIds.slice(0, freeSlotCount)],
    ['waitlisted', userIds.slice(freeSlotCount)],
  ] as const) {
    await transaction.participants.moveParticipants(ride.id, approvedIds, status);
    await notifyApproval(transaction, ride, approvedIds, status);
  }
  publishParticipantChanges(transaction, ride.id, userIds);
}

/** When a ride stops needing approval, those who already asked go ahead of later arrivals. */
export async function admitPendingRiders(transaction: Transaction, rideId: string): Promise<void> {
  const ride = await transaction.rides.findRide(rideId, null);
  const roster = await transaction.participants.listParticipants(rideId);
  const eligibleRiders = roster.filter(({ needsApproval }) => !needsApproval);
  if (ride) await admitRiders(transaction, ride, listUserIds(eligibleRiders, 'pending'));
}

export const listRideRequests: UseCase<'listRideRequests'> = async (
  { database },
  { rideId, ...page },
  { userId },
) => {
  assertRidePermission(await getVisibleRide(database, rideId, userId), canManageRide);
  return database.participants.listRequests(rideId, page);
};

export const approveParticipants: UseCase<'approveParticipants'> = (
  { database },
  { rideId, userIds },
  caller,
) =>
  database.runInTransaction(async (transaction) => {
    const ride = await lockManagedRide(transaction, rideId, caller.userId);
    const decision = await selectPendingRiders(transaction, rideId, userIds);
    await admitRiders(transaction, ride, decision.decidedUserIds);
    return decision;
  });

export const declineParticipants: UseCase<'declineParticipants'> = (
  { database },
  { rideId, userIds, reason },
  caller,
) =>
  database.runInTransaction(async (transaction) => {
    const ride = await lockManagedRide(transaction, rideId, caller.userId);
    const decision = await selectPendingRiders(transaction, rideId, userIds);
    await transaction.participants.updateParticipants(rideId, decision.decidedUserIds, {
      status: 'left',
      needsApproval: true,
    });
    await notifyDecline(transaction, ride, decision.decidedUserIds, reason);
    publishParticipantChanges(transaction, rideId, decision.decidedUserIds);
    return decision;
  });
