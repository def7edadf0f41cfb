import { MAX_RECENT_PUSH_COUNT, type Push } from '@ghatline/domain/notifications/pushes';
import sql from 'sql-template-tag';
import type { PushRepository } from '../../../ports/repositories/PushRepository';
import { deriveUuid } from '../deriveUuid';
import type { QueryRunner } from '../queryRunner';

const PUSH_COLUMNS = sql`id, title, body, priority, path, sent_at`;

export function createPushRepository(db: QueryRunner): PushRepository {
  return {
    async insertPush(userIds, { title, body, priority, path }, idempotencyKey, sentAt) {
      const [id = null] = await db.queryValues<string>(sql`
        INSERT INTO pushes (id, user_ids, title, body, priority, path, sent_at)
        VALUES (${deriveUuid(idempotencyKey)},
          ${userIds}, ${title}, ${body}, ${priority}, ${path}, ${sentAt})
        ON CONFLICT (id) DO NOTHING
        RETURNING id`);
      return id;
    },

    findPush(pushId) {
      return db.queryOptionalRow(sql`
        SELECT ${PUSH_COLUMNS}, user_ids FROM pushes WHERE id = ${pushId}`);
    },

    async listRecentPushes(userId) {
      const pushes = await db.queryRows<Push>(sql`
        SELECT ${PUSH_COLUMNS} FROM pushes WHERE user_ids @> ${[userId]}
        ORDER BY sent_at DESC LIMIT ${MAX_RECENT_PUSH_COUNT}`);
      return pushes.reverse();
    },

    async deletePushesBefore(cutoff) {
      await db.executeStatement(sql`DELETE FROM pushes WHERE sent_at < ${cutoff}`);
    },
  };
}
