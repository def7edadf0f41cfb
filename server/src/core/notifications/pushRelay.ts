import { addMilliseconds } from '@ghatline/domain/common/time';
import {
  type Push,
  PUSH_RETENTION_MS,
  type PushFilter,
} from '@ghatline/domain/notifications/pushes';
import type { Dependencies } from '../common/Dependencies';
import { createEventCache } from '../common/eventCache';
import type { Job } from '../common/Job';

/** Hands the pushes that any instance has stored to the phones that this instance serves. */
export interface PushRelay {
  deliverPush(pushId: string): Promise<void>;
  /** Answers from memory, so a background request can call it every time. */
  listMissedPushes(userId: string, filter: PushFilter): Promise<Push[]>;
}

function getRetentionCutoff({ timeSource }: Pick<Dependencies, 'timeSource'>): Date {
  return addMilliseconds(timeSource.getCurrentTime(), -PUSH_RETENTION_MS);
}

export function createPushRelay(
  dependencies: Pick<Dependencies, 'database' | 'eventBus' | 'sockets' | 'timeSource'>,
): PushRelay {
  const { database, eventBus, sockets } = dependencies;
  const pushesByUserId = createEventCache(eventBus, {
    maxEntries: 50_000,
    ttlMs: PUSH_RETENTION_MS / 3,
    loadValue: (userId) => database.pushes.listRecentPushes(userId),
  });

  return {
    async deliverPush(pushId) {
      const record = await database.pushes.findPush(pushId);
      if (!record) return;
      const { userIds, ...push } = record;
      for (const userId of userIds) pushesByUserId.invalidateKey(userId);
      sockets.sendToUsers(userIds, { type: 'push', ...push });
    },

    async listMissedPushes(userId, { pushesSince = '', knownPushIds }) {
      const cutoff = getRetentionCutoff(dependencies).toISOString();
      return (await pushesByUserId.getValue(userId)).filter(
        ({ id, sentAt }) => sentAt >= cutoff && sentAt >= pushesSince && !knownPushIds.includes(id),
      );
    },
  };
}

export const deleteExpiredPushesJob: Job = {
  name: 'deleteExpiredPushes',
  cron: '*/15 * * * *',
  run: (dependencies) =>
    dependencies.database.pushes.deletePushesBefore(getRetentionCutoff(dependencies)),
};
