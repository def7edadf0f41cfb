import { ApiError } from '@ghatline/domain/contract/errors';
import { canTakeOverRide, isRideCreator } from '@ghatline/domain/rides/policy';
import { assignRideRole, transferRide } from '@ghatline/domain/rides/roster';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { notifyAboutRides } from './notifyAboutRides';
import {
  buildNewCreatorNotification,
  buildRoleNotification,
  buildTakeoverNotification,
} from './participantNotifications';
import {
  assertRidePermission,
  assertRideState,
  lockManagedRoster,
  lockVisibleRoster,
} from './rideAccess';
import { getRideDetail } from './rideQueries';
import { getJoinedEntry, saveRosters } from './rosters';

export const setParticipantRole: UseCase<'setParticipantRole'> = (
  { database },
  { rideId, userId, role },
  caller,
) =>
  database.runInTransaction(async (transaction) => {
    const before = await lockManagedRoster(transaction, rideId, caller.userId);
    const { ride } = before;
    const previousRole = getJoinedEntry(before, userId).role;
    if (previousRole !== role) {
      if (previousRole === 'lead' && userId === ride.creatorId) {
        throw new ApiError('LEAD_REQUIRED', `ride ${rideId} would have no lead`);
      }
      await saveRosters(transaction, { before, after: assignRideRole(before, userId, role) });
      if (userId !== caller.userId) {
        await notifyAboutRides(transaction, buildRoleNotification(ride, userId, role));
      }
    }
    return getRideDetail(transaction, rideId, caller.userId);
  });

async function assertClubMember(
  { memberships }: Transaction,
  clubId: string,
  userId: string,
): Promise<void> {
  if ((await memberships.findMembership(clubId, userId))?.status === 'active') return;
  throw new ApiError('CLUB_MEMBER_REQUIRED', `user ${userId} is not in club ${clubId}`);
}

export const handOverRide: UseCase<'handOverRide'> = ({ database }, { rideId, userId }, caller) =>
  database.runInTransaction(async (transaction) => {
    const before = await lockVisibleRoster(transaction, rideId, caller.userId);
    const { ride } = before;
    if (ride.creatorId !== userId) {
      assertRidePermission(ride, isRideCreator);
      assertRideState(ride, 'planned', 'active');
      getJoinedEntry(before, userId);
      if (ride.clubId) await assertClubMember(transaction, ride.clubId, userId);
      const after = transferRide(before, userId);
      await saveRosters(transaction, { before, after });
      await notifyAboutRides(transaction, buildNewCreatorNotification(after.ride));
    }
    return getRideDetail(transaction, rideId, caller.userId);
  });

export const takeOverRide: UseCase<'takeOverRide'> = ({ database }, { rideId }, { userId }) =>
  database.runInTransaction(async (transaction) => {
    const before = await lockVisibleRoster(transaction, rideId, userId);
    const { ride } = before;
    assertRidePermission(ride, canTakeOverRide);
    assertRideState(ride, 'planned', 'active');
    if (!isRideCreator(ride)) {
      await saveRosters(transaction, { before, after: transferRide(before, userId) });
      await notifyAboutRides(transaction, buildTakeoverNotification(ride));
    }
    return getRideDetail(transaction, rideId, userId);
  });
