import { randomUUID } from 'node:crypto';
import { createBatchLoader } from '../../core/common/batchLoader';
import { deriveUuid } from '../../core/common/deriveUuid';
import type { Database } from '../../ports/Database';
import type { PushSender } from '../../ports/PushSender';
import type { PushRecord } from '../../ports/repositories/PushRepository';

/** Delivers to the riders' sockets on every instance, and in the reply to their background pings. */
export function createSocketPushSender(database: Database): PushSender {
  const storePush = createBatchLoader((pushes: Omit<PushRecord, 'sentAt'>[]) =>
    database.runInTransaction(async (transaction) => {
      for (const pushId of await transaction.pushes.insertPushes(pushes, transaction.now)) {
        transaction.publishEvent({ type: 'push_created', pushId });
      }
      return pushes;
    }),
  );
  return {
    async send(userIds, message, idempotencyKey = randomUUID()) {
      await storePush({ ...message, id: deriveUuid(idempotencyKey), userIds });
    },
  };
}
