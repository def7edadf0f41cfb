import { randomUUID } from 'node:crypto';
import type { Database } from '../../ports/Database';
import type { PushSender } from '../../ports/PushSender';

/** Delivers to the riders' sockets on every instance, and in the reply to their background pings. */
export function createSocketPushSender(database: Database): PushSender {
  return {
    send: (userIds, message, idempotencyKey = randomUUID()) =>
      database.runInTransaction(async (transaction) => {
        const pushId = await transaction.pushes.insertPush(
          userIds,
          message,
          idempotencyKey,
          transaction.now,
        );
        if (pushId) transaction.publishEvent({ type: 'push_created', pushId });
      }),
  };
}
