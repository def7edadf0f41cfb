import { randomBytes, randomUUID } from 'node:crypto';
import { addMilliseconds, getElapsedMs, SECOND_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { SOS_COOLDOWN_MS, SOS_LIFETIME_MS } from '@ghatline/domain/sos/policy';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { loadAlertView } from './alertAccess';
import { getSosGroup } from './audience';
import { notifyGroup } from './groupDelivery';
import { resolvePosition } from './position';
import { startSmsDelivery } from './smsDelivery';

/** 120 bits. In hex, they fill one DLT variable, and no SMS app cuts the link at a symbol. */
const LINK_TOKEN_BYTES = 15;

async function getCooldownMs({ sos, now }: Transaction, userId: string): Promise<number> {
  const latestAlert = await sos.findLatestAlert(userId);
  if (!latestAlert) return 0;
  return SOS_COOLDOWN_MS - Math.max(0, getElapsedMs(latestAlert.createdAt, now));
}

function createRefusal(alertId: string, cooldownMs: number): ApiError {
  if (cooldownMs <= 0)
    return new ApiError('ID_CONFLICT', `alert id ${alertId} belongs to another user`);
  return new ApiError('SOS_COOLDOWN', `previous alert is less than ${SOS_COOLDOWN_MS} ms old`, {
    retryAfterSeconds: Math.ceil(cooldownMs / SECOND_MS),
  });
}

/** Each statement before the commit delays the alert, so only what needs the lock runs under it. */
export const sendSosAlert: UseCase<'sendSosAlert'> = async (
  { database, timeSource },
  { id = randomUUID(), ...fix },
  { userId },
) => {
  const now = timeSource.getCurrentTime();
  const [group, position] = await Promise.all([
    getSosGroup(database, userId, now),
    resolvePosition({ places: database.places, now }, fix),
  ]);
  const alert = {
    ...position,
    id,
    userId,
    rideId: group.rideIds[0] ?? null,
    linkToken: randomBytes(LINK_TOKEN_BYTES).toString('hex'),
    groupUserIds: group.userIds,
    groupNames: group.names,
    createdAt: now.toISOString(),
    expiresAt: addMilliseconds(now, SOS_LIFETIME_MS).toISOString(),
  };

  await database.runInTransaction(async (transaction) => {
    const { users, sos } = transaction;
    const { name } = await users.lockUser(userId);
    const cooldownMs = await getCooldownMs(transaction, userId);
    if (cooldownMs <= 0 && (await sos.insertAlert(alert))) {
      await startSmsDelivery(transaction, alert, group.smsUserIds);
      await notifyGroup(transaction, { ...alert, name, state: 'active', isSenderDeleted: false });
      return;
    }
    const isRetry = (await sos.findAlert(id))?.userId === userId;
    if (!isRetry) throw createRefusal(id, cooldownMs);
  });
  return loadAlertView(database, id, userId, now);
};
