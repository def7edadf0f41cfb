import { hash, randomBytes } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { documentEndpoints } from '@ghatline/domain/documents/endpoints';
import type { Dependencies } from '../common/Dependencies';
import { calculateKeyedHash } from '../common/keyedHash';
import type { UseCase } from '../common/UseCase';
import { encryptTokens, requireLockerClient } from './lockerAccess';
import { revokeLockerTokensJob } from './revokeLocker';

const AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;

/** The PKCE verifier is derived from `state`, so the database never holds it. */
function getGrantParameters(
  { settings }: Dependencies,
  state: string,
): { codeVerifier: string; redirectUri: string } {
  return {
    codeVerifier: calculateKeyedHash(settings.secretKey, 'code-verifier', state),
    redirectUri: settings.publicUrl + documentEndpoints.handleLockerCallback.path,
  };
}

export const getLockerConnection: UseCase<'getLockerConnection'> = async (
  { database, lockerClient },
  _input,
  { userId },
) => {
  if (!lockerClient) return { status: 'unavailable' };
  const connection = await database.documents.findConnection(userId);
  return { status: connection ? 'connected' : 'disconnected' };
};

export const startLockerConnection: UseCase<'startLockerConnection'> = async (
  dependencies,
  { returnTo },
  { userId },
) => {
  const { database, timeSource } = dependencies;
  const lockerClient = requireLockerClient(dependencies);
  const state = randomBytes(20).toString('hex');
  const expiresAt = addMilliseconds(timeSource.getCurrentTime(), AUTHORIZATION_LIFETIME_MS);
  await database.documents.saveAuthorization({ userId, state, returnTo }, expiresAt);

  const { codeVerifier, redirectUri } = getGrantParameters(dependencies, state);
  const codeChallenge = hash('sha256', codeVerifier, 'base64url');
  return { authorizationUrl: lockerClient.connect({ state, codeChallenge, redirectUri }) };
};

/**
 * Needs both the code, which reaches only the device that gave consent, and the session of the
 * rider who started. So a link that is passed on cannot attach its recipient's locker to the sender.
 */
export const completeLockerConnection: UseCase<'completeLockerConnection'> = async (
  dependencies,
  { state, code },
  { userId },
) => {
  const { database, timeSource } = dependencies;
  if ((await database.documents.findConnection(userId))?.authorizationState === state) return {};

  const now = timeSource.getCurrentTime();
  const authorization = await database.documents.findUnexpiredAuthorization(state, now);
  if (authorization?.userId !== userId) {
    // The code now exists for someone else's locker, so the sender must not be able to use it.
    if (authorization) await database.documents.deleteAuthorization(authorization.userId);
    throw new ApiError('LOCKER_AUTHORIZATION_INVALID', 'state has expired or is not the caller’s');
  }

  const grant = { code, ...getGrantParameters(dependencies, state) };
  const tokens = await requireLockerClient(dependencies).exchangeCode(grant);
  const encryptedTokens = encryptTokens(dependencies, tokens);
  const isSaved = await database.runInTransaction(async (transaction) => {
    const { documents } = transaction;
    // The rider may have disconnected, or deleted the account, during the exchange.
    if (!(await documents.deleteAuthorization(userId))) {
      transaction.enqueueJob(revokeLockerTokensJob, { encryptedTokens });
      return false;
    }
    await documents.deleteConnection(userId);
    await documents.insertConnection({ userId, authorizationState: state, encryptedTokens });
    return true;
  });
  if (!isSaved) throw new ApiError('LOCKER_AUTHORIZATION_INVALID', 'authorization was revoked');
  return {};
};
