import type { Notification } from '@ghatline/domain/notifications/schemas';
import sql, { empty, join } from 'sql-template-tag';
import type {
  NotificationBatch,
  NotificationRepository,
} from '../../../ports/repositories/NotificationRepository';
import { createBatchQuery } from '../batchQuery';
import { includeIf } from '../fragments';
import { queryPage, timeAndIdKeySchema } from '../paging';
import type { QueryRunner } from '../queryRunner';

export function createNotificationRepository(db: QueryRunner): NotificationRepository {
  const findBatch = createBatchQuery<{ id: string }, NotificationBatch>(
    db,
    sql`id uuid`,
    sql`
      SELECT title, body, path, priority,
        to_json(ARRAY(SELECT user_id FROM notifications WHERE batch_id = key.id)) AS user_ids
      FROM notifications WHERE batch_id = key.id`,
  );

  return {
    async insertBatches(drafts, now) {
      // Ordered, so that concurrent batches lock the grouped rows in the same sequence.
      await db.submitStatement(sql`
        INSERT INTO notifications
          (user_id, batch_id, kind, title, body, path, priority, subject_ids, group_key, created_at)
        SELECT user_id, "batchId", kind, title, body, path, coalesce(priority, 'normal'),
          "subjectIds", "groupKey", ${now}
        FROM json_to_recordset(${JSON.stringify(drafts)}) AS (
            "userIds" uuid[], "batchId" uuid, kind text, title text, body text, path text,
            priority text, "subjectIds" uuid[], "groupKey" text),
          unnest(ARRAY(
            SELECT id FROM users WHERE id = ANY("userIds") AND deletion_requested_at IS NULL
            ORDER BY id)) AS user_id
        ON CONFLICT (user_id, group_key) WHERE read_at IS NULL DO UPDATE SET
          batch_id = excluded.batch_id, kind = excluded.kind, title = excluded.title,
          body = excluded.body, path = excluded.path, priority = excluded.priority,
          subject_ids = excluded.subject_ids, created_at = excluded.created_at`);
    },

    findBatch: (id) => findBatch({ id }),

    listUnreadUserIds(batchId) {
      return db.queryValues(sql`
        SELECT user_id FROM notifications WHERE batch_id = ${batchId} AND read_at IS NULL`);
    },

    claimPushRecipients(batchId, minIntervalMs) {
      return db.queryValues(sql`
        UPDATE notifications SET pushed_at = created_at
        WHERE id IN (
          SELECT id FROM notifications
          WHERE batch_id = ${batchId} AND (pushed_at IS NULL OR pushed_at = created_at
            OR pushed_at <= created_at - ${minIntervalMs} * interval '1 ms')
          ORDER BY user_id FOR UPDATE)
        RETURNING user_id`);
    },

    listNotifications(userId, page) {
      return queryPage(db, page, {
        keySchema: timeAndIdKeySchema,
        getKey: (row: Notification) => [row.createdAt, row.id],
        buildStatement: (lastKey) => sql`
          SELECT id, kind, title, body, path, created_at, read_at FROM notifications
          WHERE user_id = ${userId}
            ${lastKey ? sql`AND (created_at, id) < (${join(lastKey)})` : empty}
          ORDER BY created_at DESC, id DESC`,
      });
    },

    async countUnread(userId) {
      const { count } = await db.queryRow<{ count: number }>(sql`
        SELECT count(*) FROM notifications WHERE user_id = ${userId} AND read_at IS NULL`);
      return count;
    },

    async markRead(userId, notificationIds, now) {
      await db.submitStatement(sql`
        UPDATE notifications SET read_at = ${now}
        WHERE user_id = ${userId} AND read_at IS NULL
          ${includeIf(notificationIds, sql`AND id = ANY(${notificationIds})`)}`);
    },

    async markGroupRead(userIds, groupKey, now) {
      await db.submitStatement(sql`
        UPDATE notifications SET read_at = ${now}
        WHERE user_id = ANY(${userIds}) AND group_key = ${groupKey} AND read_at IS NULL`);
    },

    async deleteBySubjects(subjectIds, userId) {
      await db.submitStatement(sql`
        DELETE FROM notifications
        WHERE subject_ids && ${subjectIds} ${includeIf(userId, sql`AND user_id = ${userId}`)}`);
    },
  };
}
