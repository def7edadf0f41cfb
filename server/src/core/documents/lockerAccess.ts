import { ApiError } from '@ghatline/domain/contract/errors';
import type { LockerClient, LockerTokens } from '../../ports/LockerClient';
import type { RateLimit } from '../../ports/RateLimiter';
import type { Dependencies } from '../common/Dependencies';
import { decryptText, encryptText } from './encryption';

/** A token is refreshed this long before it expires, so that it cannot expire in transit. */
const REFRESH_MARGIN_MS = 60_000;
/** All riders share the partner account's quota at the locker. */
const LOCKER_REQUEST_LIMIT: RateLimit = { name: 'locker', maxCount: 60, windowSeconds: 60 };

interface StoredTokens extends Omit<LockerTokens, 'lifetimeSeconds'> {
  expiresAtMs: number;
}

/** A refresh token works once, so a rider's concurrent requests share one refresh. */
const pendingTokensByUserId = new Map<string, Promise<string>>();

export function requireLockerClient({ lockerClient }: Dependencies): LockerClient {
  if (!lockerClient) throw new ApiError('LOCKER_UNAVAILABLE', 'server has no locker credentials');
  return lockerClient;
}

export function encryptTokens(
  { settings, timeSource }: Dependencies,
  { lifetimeSeconds, ...tokens }: LockerTokens,
): string {
  const expiresAtMs = timeSource.getCurrentTime().getTime() + lifetimeSeconds * 1000;
  const storedTokens: StoredTokens = { ...tokens, expiresAtMs };
  return encryptText(settings.secretKey, JSON.stringify(storedTokens));
}

export function decryptTokens({ settings }: Dependencies, encryptedTokens: string): StoredTokens {
  return JSON.parse(decryptText(settings.secretKey, encryptedTokens)) as StoredTokens;
}

async function loadAccessToken(dependencies: Dependencies, userId: string): Promise<string> {
  const { database, timeSource } = dependencies;
  const connection = await database.documents.findConnection(userId);
  if (!connection) throw new ApiError('LOCKER_RECONNECT', 'caller has no locker connection');

  const tokens = decryptTokens(dependencies, connection.encryptedTokens);
  const remainingMs = tokens.expiresAtMs - timeSource.getCurrentTime().getTime();
  if (remainingMs > REFRESH_MARGIN_MS) return tokens.accessToken;
  if (!tokens.refreshToken) {
    throw new ApiError('LOCKER_RECONNECT', 'access token has expired and has no refresh token');
  }

  const newTokens = await requireLockerClient(dependencies).refreshTokens(tokens.refreshToken);
  const refreshToken = newTokens.refreshToken ?? tokens.refreshToken;
  const encryptedTokens = encryptTokens(dependencies, { ...newTokens, refreshToken });
  await database.documents.updateTokens(connection, encryptedTokens);
  return newTokens.accessToken;
}

/** Returns the rider's token for one request to the locker, refreshed if it is about to expire. */
export async function acquireAccessToken(
  dependencies: Dependencies,
  userId: string,
): Promise<string> {
  await dependencies.rateLimiter.consumeAttempt(LOCKER_REQUEST_LIMIT, userId);
  const pendingToken =
    pendingTokensByUserId.get(userId) ??
    loadAccessToken(dependencies, userId).finally(() => pendingTokensByUserId.delete(userId));
  pendingTokensByUserId.set(userId, pendingToken);
  return pendingToken;
}
