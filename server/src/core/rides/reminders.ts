import { formatTime } from '@ghatline/domain/common/format';
import { getElapsedMs, HOUR_MS } from '@ghatline/domain/common/time';
import { formatMeeting, formatRidePlan } from '@ghatline/domain/rides/format';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { findLeadId } from '@ghatline/domain/rides/roster';
import { listReminders, type ReminderKind } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import { awaitInOrder } from '../common/awaitInOrder';
import { deriveUuid } from '../common/deriveUuid';
import type { Job } from '../common/Job';
import { notifyAboutRides } from './notifyAboutRides';
import { loadRoster } from './rosters';

/** After an outage longer than this, "Tomorrow" or "In an hour" would mislead. */
const MAX_REMINDER_DELAY_MS = HOUR_MS;

function getReminderText(ride: RideHeader, kind: ReminderKind): { title: string; body: string } {
  switch (kind) {
    case 'eveningBefore':
      return { title: `Tomorrow: ${ride.title}`, body: formatRidePlan(ride) };
    case 'hourBefore':
      return { title: `In an hour: ${ride.title}`, body: formatMeeting(ride) };
    case 'start':
      return {
        title: `Time to start ${ride.title}`,
        body: `It’s planned for ${formatTime(ride.startAt)}. Check who’s here, then start the ride.`,
      };
  }
}

export const sendRideReminderJob: Job<{ rideId: string; kind: ReminderKind; dueAt: string }> = {
  name: 'sendRideReminder',
  run: ({ database }, { rideId, kind, dueAt }) =>
    database.runInTransaction(async (transaction) => {
      const ride = await transaction.rides.findRide(rideId, null);
      if (ride?.state !== 'planned') return;
      // A job is not replaced when its ride moves so early that the new reminder time has passed.
      const isCurrent = listReminders(ride).some(
        (reminder) => reminder.kind === kind && reminder.dueAt.toISOString() === dueAt,
      );
      if (!isCurrent || getElapsedMs(dueAt, transaction.now) > MAX_REMINDER_DELAY_MS) return;

      const batchId = deriveUuid(`rideReminder:${rideId}:${kind}:${dueAt}`);
      const [isRepeated, roster] = await awaitInOrder(
        transaction.notifications.findBatch(batchId),
        loadRoster(transaction, ride),
      );
      if (isRepeated) return;
      const leadId = findLeadId(roster) ?? ride.creatorId;
      await notifyAboutRides(transaction, {
        ride,
        batchId,
        userIds: kind === 'start' ? [leadId] : listUserIds(roster.entries, 'joined'),
        kind: 'ride_reminder',
        groupKey: `rideReminder:${rideId}`,
        ...getReminderText(ride, kind),
      });
    }),
};

/** Schedules the reminders that are still ahead, replacing those of the ride's previous time. */
export function scheduleReminders(
  transaction: Transaction,
  ride: Pick<RideHeader, 'id' | 'startAt' | 'meetAt'>,
): void {
  for (const { kind, dueAt } of listReminders(ride)) {
    if (dueAt <= transaction.now) continue;
    transaction.enqueueJob(
      sendRideReminderJob,
      { rideId: ride.id, kind, dueAt: dueAt.toISOString() },
      { runAt: dueAt, key: `rideReminder:${ride.id}:${kind}` },
    );
  }
}
