import type { Transaction } from '../../ports/Database';
import type { Job } from '../common/Job';
import type { UseCase } from '../common/UseCase';
import { decryptTokens, requireLockerClient } from './lockerAccess';

export const revokeLockerTokensJob: Job<{ encryptedTokens: string }> = {
  name: 'revokeLockerTokens',
  async run(dependencies, { encryptedTokens }) {
    const lockerClient = requireLockerClient(dependencies);
    const { accessToken, refreshToken } = decryptTokens(dependencies, encryptedTokens);
    if (refreshToken) await lockerClient.revokeToken(refreshToken);
    await lockerClient.revokeToken(accessToken);
  },
};

/** Deletes all of a rider's locker data. A job tells the locker, which may be down at the time. */
export async function revokeLocker(transaction: Transaction, userId: string): Promise<void> {
  await transaction.documents.deleteAuthorization(userId);
  const connection = await transaction.documents.deleteConnection(userId);
  if (!connection) return;
  transaction.enqueueJob(revokeLockerTokensJob, { encryptedTokens: connection.encryptedTokens });
}

export const disconnectLocker: UseCase<'disconnectLocker'> = async (
  { database },
  _input,
  { userId },
) => {
  await database.runInTransaction((transaction) => revokeLocker(transaction, userId));
  return {};
};
