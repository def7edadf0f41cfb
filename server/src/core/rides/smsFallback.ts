import { formatDayAndTime, formatTime } from '@ghatline/domain/common/format';
import { addMilliseconds, MINUTE_MS } from '@ghatline/domain/common/time';
import { renderSms } from '@ghatline/domain/notifications/smsTemplates';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { hasJoinedRide, isRideOpen } from '@ghatline/domain/rides/policy';
import { getMeetingTime } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import { PermanentSmsError } from '../../ports/SmsSender';
import type { Job } from '../common/Job';

export type RideSmsKey = 'rideCancelled' | 'rideChanged' | 'ridePromoted';

interface SmsFallback {
  rideId: string;
  batchId: string;
  smsKey: RideSmsKey;
}

const UNREAD_TIMEOUT_MS = 10 * MINUTE_MS;
const MAX_SMS_PER_PARTICIPANT = 3;

function isSmsCurrent(ride: RideHeader, smsKey: RideSmsKey): boolean {
  return smsKey === 'rideCancelled' || isRideOpen(ride);
}

/** One job for each rider, so that a retry repeats nobody else's message. */
export const sendRideSmsJob: Job<{ rideId: string; userId: string; smsKey: RideSmsKey }> = {
  name: 'sendRideSms',
  maxAttempts: 8,
  async run({ database, smsSender, logger }, { rideId, userId, smsKey }) {
    const ride = await database.rides.findRide(rideId, userId);
    const { phone } = await database.users.getUser(userId);
    if (!ride || !phone || !hasJoinedRide(ride) || !isSmsCurrent(ride, smsKey)) return;
    const message = renderSms(smsKey, {
      title: ride.title,
      startTime: formatDayAndTime(ride.startAt),
      meetingTime: formatTime(getMeetingTime(ride)),
      meetingPoint: ride.meetingPoint,
    });
    try {
      await smsSender.send(phone, message);
    } catch (error) {
      if (!(error instanceof PermanentSmsError)) throw error;
      logger.warn({ error, rideId }, 'gateway refused a ride SMS');
    }
  },
};

export const queueFallbackSmsJob: Job<SmsFallback> = {
  name: 'queueFallbackSms',
  run: ({ database }, { rideId, batchId, smsKey }) =>
    database.runInTransaction(async (transaction) => {
      const { rides, participants, notifications } = transaction;
      await rides.lockRide(rideId);
      const ride = await rides.findRide(rideId, null);
      if (!ride || !isSmsCurrent(ride, smsKey)) return;

      const joinedIds = listUserIds(await participants.listParticipants(rideId), 'joined');
      const unreadIds = (await notifications.listUnreadUserIds(batchId)).filter((userId) =>
        joinedIds.includes(userId),
      );
      const userIds = await participants.reserveSms(rideId, unreadIds, MAX_SMS_PER_PARTICIPANT);
      for (const userId of userIds) {
        transaction.enqueueJob(sendRideSmsJob, { rideId, userId, smsKey });
      }
    }),
};

export function scheduleSmsFallback(transaction: Transaction, fallback: SmsFallback): void {
  transaction.enqueueJob(queueFallbackSmsJob, fallback, {
    runAt: addMilliseconds(transaction.now, UNREAD_TIMEOUT_MS),
    // An SMS states the ride's current time and meeting point, so a burst of edits needs one.
    key: fallback.smsKey === 'rideChanged' ? `rideChangedSms:${fallback.rideId}` : undefined,
  });
}
