import { MAX_RECENT_PUSH_COUNT, type Push } from '@ghatline/domain/notifications/pushes';
import sql from 'sql-template-tag';
import type { PushRecord, PushRepository } from '../../../ports/repositories/PushRepository';
import { createBatchQuery } from '../batchQuery';
import type { QueryRunner } from '../queryRunner';

const PUSH_COLUMNS = sql`id, title, body, priority, path, sent_at`;

export function createPushRepository(db: QueryRunner): PushRepository {
  const findPush = createBatchQuery<{ id: string }, PushRecord>(
    db,
    sql`id uuid`,
    sql`SELECT ${PUSH_COLUMNS}, to_json(user_ids) AS user_ids FROM pushes WHERE id = key.id`,
  );

  return {
    insertPushes(pushes, now) {
      return db.queryValues(sql`
        INSERT INTO pushes (id, user_ids, title, body, priority, path, sent_at)
        SELECT *, ${now} FROM json_to_recordset(${JSON.stringify(pushes)})
          AS (id uuid, "userIds" uuid[], title text, body text, priority text, path text)
        ON CONFLICT (id) DO NOTHING
        RETURNING id`);
    },

    findPush: (id) => findPush({ id }),

    async listRecentPushes(userId) {
      const pushes = await db.queryRows<Push>(sql`
        SELECT ${PUSH_COLUMNS} FROM pushes WHERE user_ids @> ${[userId]}
        ORDER BY sent_at DESC LIMIT ${MAX_RECENT_PUSH_COUNT}`);
      return pushes.reverse();
    },

    async deletePushesBefore(cutoff) {
      await db.submitStatement(sql`DELETE FROM pushes WHERE sent_at < ${cutoff}`);
    },
  };
}
