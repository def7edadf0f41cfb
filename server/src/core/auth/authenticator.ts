import { MINUTE_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { Session } from '../../ports/repositories/SessionRepository';
import type { Dependencies } from '../common/Dependencies';
import { createEventCache } from '../common/eventCache';
import { hashSessionToken } from './secrets';

/** Returns the session of a token, or throws UNAUTHENTICATED. */
export type Authenticator = (token: string | undefined) => Promise<Session>;

export function createAuthenticator({ database, eventBus }: Dependencies): Authenticator {
  const sessionCache = createEventCache(eventBus, {
    maxEntries: 50_000,
    ttlMs: 5 * MINUTE_MS,
    async loadValue(tokenHash) {
      const session = await database.sessions.findSession(tokenHash);
      if (!session) throw new ApiError('UNAUTHENTICATED', 'session token is unknown or revoked');
      return session;
    },
  });
  eventBus.addListener((event) => {
    if (event.type === 'session_revoked') sessionCache.invalidateAll();
  });

  return async (token) => {
    if (!token) throw new ApiError('UNAUTHENTICATED', 'session token is missing');
    return sessionCache.getValue(hashSessionToken(token));
  };
}
