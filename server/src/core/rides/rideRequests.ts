import { clubErrors } from '@ghatline/domain/clubs/errors';
import type { DecisionResult } from '@ghatline/domain/clubs/membership';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { canManageRide } from '@ghatline/domain/rides/policy';
import { admitRiders, declineRiders, type Roster } from '@ghatline/domain/rides/roster';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { notifyAboutRides } from './notifyAboutRides';
import {
  buildApprovalNotification,
  buildDeclineNotification,
  getRideRequestGroupKey,
} from './participantNotifications';
import { assertRidePermission, getVisibleRide, lockManagedRoster } from './rideAccess';
import { listMovedUserIds, type RosterEdit, saveRosters } from './rosters';

/** `decidedUserIds` is in request order, so that the earliest request gets the last slot. */
function selectPendingRiders({ entries }: Roster, userIds: string[]): DecisionResult {
  const pendingIds = listUserIds(entries, 'pending');
  return {
    decidedUserIds: pendingIds.filter((userId) => userIds.includes(userId)),
    skipped: userIds
      .filter((userId) => !pendingIds.includes(userId))
      .map((userId) => ({ userId, explanation: clubErrors.REQUEST_ALREADY_DECIDED.displayText })),
  };
}

/** Like `saveRosters`, and tells the riders whose request was approved. */
export async function saveAdmissions(
  transaction: Transaction,
  ...edits: RosterEdit[]
): Promise<void> {
  await saveRosters(transaction, ...edits);
  const notifications = edits.flatMap((edit) =>
    (['joined', 'waitlisted'] as const).map((status) =>
      buildApprovalNotification(edit.after.ride, listMovedUserIds(edit, 'pending', status), status),
    ),
  );
  await notifyAboutRides(transaction, ...notifications);
}

/** No unread inbox entry may lead to an empty queue. */
async function markEmptyQueueRead(
  { notifications, now }: Transaction,
  { ride, entries }: Roster,
): Promise<void> {
  if (entries.some(({ status }) => status === 'pending')) return;
  const userIds = entries.map(({ userId }) => userId);
  await notifications.markGroupRead(userIds, getRideRequestGroupKey(ride), now);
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
    const before = await lockManagedRoster(transaction, rideId, caller.userId);
    const decision = selectPendingRiders(before, userIds);
    const after = admitRiders(before, decision.decidedUserIds);
    await saveAdmissions(transaction, { before, after });
    await markEmptyQueueRead(transaction, after);
    return decision;
  });

export const declineParticipants: UseCase<'declineParticipants'> = (
  { database },
  { rideId, userIds, reason },
  caller,
) =>
  database.runInTransaction(async (transaction) => {
    const before = await lockManagedRoster(transaction, rideId, caller.userId);
    const decision = selectPendingRiders(before, userIds);
    const declinedIds = decision.decidedUserIds;
    const after = declineRiders(before, declinedIds);
    await saveRosters(transaction, { before, after });
    await markEmptyQueueRead(transaction, after);
    await notifyAboutRides(transaction, buildDeclineNotification(before.ride, declinedIds, reason));
    return decision;
  });
