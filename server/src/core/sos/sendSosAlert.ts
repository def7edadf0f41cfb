import { randomBytes, randomUUID } from 'node:crypto';
import { addMilliseconds, getElapsedMs, SECOND_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { SOS_COOLDOWN_MS, SOS_LIFETIME_MS } from '@ghatline/domain/sos/policy';
import type { SosAlertRecord } from '../../ports/repositories/SosRepository';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { loadAlertView } from './alertAccess';
import { getSosGroup } from './audience';
import { notifyGroups } from './groupDelivery';
import { resolvePosition } from './position';
import { startSmsDelivery } from './smsDelivery';

/** 120 bits. In hex, they fill one DLT variable, and no SMS app cuts the link at a symbol. */
const LINK_TOKEN_BYTES = 15;

function assertCooldownElapsed(latestAlert: SosAlertRecord, now: Date): void {
  const remainingMs = SOS_COOLDOWN_MS - Math.max(0, getElapsedMs(latestAlert.createdAt, now));
  if (remainingMs <= 0) return;
  throw new ApiError('SOS_COOLDOWN', `previous alert is less than ${SOS_COOLDOWN_MS} ms old`, {
    retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
  });
}

function createIdConflictError(alertId: string): ApiError {
  return new ApiError('ID_CONFLICT', `alert id ${alertId} belongs to another user`);
}

/** Each round trip waits for a turn of a busy event loop, so the reads share one, and the writes one. */
export const sendSosAlert: UseCase<'sendSosAlert'> = async (
  { database, timeSource },
  { id = randomUUID(), ...fix },
  { userId },
) => {
  await database.runInTransaction(async (transaction) => {
    const { users, sos, now } = transaction;
    const [{ name }, existingAlert, latestAlert, group, position] = await awaitInOrder(
      users.lockUser(userId),
      sos.findAlert(id),
      sos.findLatestAlert(userId),
      getSosGroup(transaction, userId, now),
      resolvePosition(transaction, fix),
    );
    const isRetry = existingAlert?.userId === userId;
    if (isRetry) return;
    if (existingAlert) throw createIdConflictError(id);
    if (latestAlert) assertCooldownElapsed(latestAlert, now);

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
    const [isInserted] = await awaitInOrder(
      sos.insertAlert(alert),
      startSmsDelivery(transaction, alert, group.smsUserIds),
      notifyGroups(transaction, [{ ...alert, name, state: 'active', isSenderDeleted: false }]),
    );
    if (!isInserted) throw createIdConflictError(id);
  });
  return loadAlertView(database, id, userId, timeSource.getCurrentTime());
};
