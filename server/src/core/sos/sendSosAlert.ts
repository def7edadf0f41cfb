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

async function assertCooldownElapsed({ sos, now }: Transaction, userId: string): Promise<void> {
  const latestAlert = await sos.findLatestAlert(userId);
  const remainingMs = latestAlert ? SOS_COOLDOWN_MS - getElapsedMs(latestAlert.createdAt, now) : 0;
  if (remainingMs <= 0) return;
  throw new ApiError('SOS_COOLDOWN', `previous alert is less than ${SOS_COOLDOWN_MS} ms old`, {
    retryAfterSeconds: Math.ceil(Math.min(remainingMs, SOS_COOLDOWN_MS) / SECOND_MS),
  });
}

export const sendSosAlert: UseCase<'sendSosAlert'> = (
  { database },
  { id = randomUUID(), ...fix },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    const { users, sos, now } = transaction;
    await users.lockUser(userId);
    const isRetry = (await sos.findAlert(id))?.userId === userId;
    if (isRetry) return loadAlertView(transaction, id, userId, now);
    await assertCooldownElapsed(transaction, userId);

    const group = await getSosGroup(transaction, userId, now);
    const isInserted = await sos.insertAlert({
      ...(await resolvePosition(transaction, fix)),
      id,
      userId,
      rideId: group.rideIds[0] ?? null,
      linkToken: randomBytes(LINK_TOKEN_BYTES).toString('hex'),
      groupUserIds: group.userIds,
      groupNames: group.names,
      createdAt: now.toISOString(),
      expiresAt: addMilliseconds(now, SOS_LIFETIME_MS).toISOString(),
    });
    if (!isInserted) throw new ApiError('ID_CONFLICT', `alert id ${id} belongs to another user`);

    await startSmsDelivery(transaction, { id, userId }, group.smsUserIds);
    await notifyGroup(transaction, id);
    return loadAlertView(transaction, id, userId, now);
  });
