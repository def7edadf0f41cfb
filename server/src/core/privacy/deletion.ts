import { clubRoleSchema } from '@ghatline/domain/clubs/membership';
import { addMilliseconds, HOUR_MS } from '@ghatline/domain/common/time';
import type { Transaction } from '../../ports/Database';
import { revokeSessions } from '../auth/sessions';
import { lockClubContext } from '../clubs/clubAccess';
import { deleteLockedClub } from '../clubs/deleteClub';
import { leaveLockedClub } from '../clubs/joining';
import type { Job } from '../common/Job';
import type { UseCase } from '../common/UseCase';
import { revokeLocker } from '../documents/revokeLocker';
import { releaseUserRides } from '../rides/releaseRides';
import { endAlerts } from '../sos/endSosAlert';

/** Outlasts requests in flight, and leaves nearly all of the 30-day limit for retries. */
const PURGE_DELAY_MS = HOUR_MS;

/** The only admin is succeeded by the longest-serving lead, else member. An empty club is deleted. */
async function releaseMembership(
  transaction: Transaction,
  clubId: string,
  userId: string,
): Promise<void> {
  const context = await lockClubContext(transaction, { clubId, actorId: userId });
  if (context.actorMembership?.role !== 'admin') {
    await leaveLockedClub(context);
    return;
  }
  // Another admin ranks first, and assigning them their own role has no effect.
  const successorId = await transaction.memberships.findLongestServingId(
    clubId,
    clubRoleSchema.options,
    userId,
  );
  await (successorId ? leaveLockedClub(context, successorId) : deleteLockedClub(context));
}

/** Removes the rider from everything that others see or depend on. It is idempotent. */
async function closeAccount(transaction: Transaction, userId: string): Promise<void> {
  const { privacy, notifications, now } = transaction;
  // First, so that no notification of the steps below quotes the rider's name.
  await privacy.eraseProfile(userId, now);
  await notifications.deleteBySubject(userId);
  await endAlerts(transaction, { userId, createdAt: now.toISOString() }, 'cancelled');
  for (const clubId of await privacy.listClubIds(userId)) {
    await releaseMembership(transaction, clubId, userId);
  }
  await releaseUserRides(transaction, userId);
  await revokeLocker(transaction, userId);
  await revokeSessions(transaction, userId);
}

export const purgeUserJob: Job<{ userId: string }> = {
  name: 'purgeUser',
  run: ({ database }, { userId }) =>
    database.runInTransaction(async (transaction) => {
      // A request that was in flight during the deletion may have connected a locker.
      await closeAccount(transaction, userId);
      await transaction.privacy.purgeRecords(userId);
    }),
};

export const requestDeletion: UseCase<'requestDeletion'> = ({ database }, _input, { userId }) =>
  database.runInTransaction(async (transaction) => {
    await closeAccount(transaction, userId);
    const runAt = addMilliseconds(transaction.now, PURGE_DELAY_MS);
    transaction.enqueueJob(purgeUserJob, { userId }, { runAt, key: `purgeUser:${userId}` });
    return { deletionRequestedAt: transaction.now.toISOString() };
  });
