import type { User } from '@ghatline/domain/profile/schemas';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { stopSharingInAllRides } from '../tracking/consent';
import { generateSessionToken, hashSessionToken } from './secrets';

/** Signs in the owner of a verified phone number, creating the account on first use. */
export async function startSession(
  { users, sessions, now }: Transaction,
  phone: string,
): Promise<{ token: string; user: User }> {
  const user = await users.findOrCreateUser(phone, now);
  const token = generateSessionToken();
  await sessions.insertSession(user.id, hashSessionToken(token), now);
  return { token, user };
}

/** Revokes one session, or all of the rider's without `sessionId`, on every instance. */
export async function revokeSessions(
  transaction: Transaction,
  userId: string,
  sessionId?: string,
): Promise<void> {
  await transaction.sessions.deleteSessions(userId, sessionId);
  transaction.publishEvent({ type: 'session_revoked', userId, sessionId });
}

export const signOut: UseCase<'signOut'> = async ({ database }, _input, { userId, sessionId }) => {
  await database.runInTransaction(async (transaction) => {
    // A rider who has signed out can no longer turn sharing off.
    await stopSharingInAllRides(transaction, userId);
    await revokeSessions(transaction, userId, sessionId);
  });
  return {};
};
