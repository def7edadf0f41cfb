import { addMilliseconds, HOUR_MS } from '@ghatline/domain/common/time';
import type { Transaction } from '../../ports/Database';
import { revokeSessions } from '../auth/sessions';
import { leaveAllClubs } from '../clubs/leaving';
import type { Job } from '../common/Job';
import type { UseCase } from '../common/UseCase';
import { revokeLocker } from '../documents/revokeLocker';
import { releaseUserRides } from '../rides/releaseRides';
import { endAlerts } from '../sos/endSosAlert';

/** Outlasts requests in flight, and leaves nearly all of the 30-day limit for retries. */
const PURGE_DELAY_MS = HOUR_MS;

/** Removes the rider from everything that others see or depend on. It is idempotent. */
async function closeAccount(transaction: Transaction, userId: string): Promise<void> {
  const { privacy, notifications, now } = transaction;
  // Erasing the profile blocks each write that refers to the rider. Such a write holds the lock of
  // its club or ride, so waiting for those locks afterwards would deadlock.
  await privacy.lockAccount(userId);
  // Before the steps below, so that none of their notifications quotes the rider's name.
  await privacy.eraseProfile(userId, now);
  await notifications.deleteBySubjects([userId]);
  await endAlerts(transaction, { userId, createdAt: now.toISOString() }, 'cancelled');
  await leaveAllClubs({ transaction, actorId: userId });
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
