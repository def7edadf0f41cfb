import { MAX_RECENT_PUSH_COUNT, type Push } from '@ghatline/domain/notifications/pushes';
import sql from 'sql-template-tag';
import type { PushRepository } from '../../../ports/repositories/PushRepository';
import { buildInsertion } from '../fragments';
import type { QueryRunner } from '../queryRunner';

const PUSH_COLUMNS = sql`id, title, body, priority, path, sent_at`;

export function createPushRepository(db: QueryRunner): PushRepository {
  return {
    async insertPush(userIds, { title, body, priority, path }, sentAt) {
      const { id } = await db.queryRow<{ id: string }>(sql`
        INSERT INTO pushes ${buildInsertion({ userIds, title, body, priority, path, sentAt })}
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
