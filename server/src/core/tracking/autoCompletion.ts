import { addMilliseconds } from '@ghatline/domain/common/time';
import { AUTO_COMPLETION_DELAY_MS } from '@ghatline/domain/tracking/completion';
import type { Job } from '../common/Job';
import { lockRideAndClub } from '../rides/rideAccess';
import { completeRides } from '../rides/rideStates';

export const completeIdleRidesJob: Job = {
  name: 'completeIdleRides',
  cron: '* * * * *',
  async run({ database, timeSource }) {
    const cutoff = addMilliseconds(timeSource.getCurrentTime(), -AUTO_COMPLETION_DELAY_MS);
    for (const rideId of await database.tracking.listIdleRideIds(cutoff)) {
      await database.runInTransaction(async (transaction) => {
        const ride = await lockRideAndClub(transaction, rideId, null);
        // Its lead or another instance may have completed it before the lock was granted.
        if (ride?.state !== 'active') return;
        const { lastPingAt, startedAt } = await transaction.tracking.getTimeline(
          rideId,
          transaction.now,
        );
        if (new Date(lastPingAt ?? startedAt) <= cutoff) await completeRides(transaction, [ride]);
      });
    }
  },
};
