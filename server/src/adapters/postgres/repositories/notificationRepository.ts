import { randomUUID } from 'node:crypto';
import type { Notification } from '@ghatline/domain/notifications/schemas';
import sql, { empty, join } from 'sql-template-tag';
import type { NotificationRepository } from '../../../ports/repositories/NotificationRepository';
import { deriveUuid } from '../deriveUuid';
import { includeIf } from '../fragments';
import { queryPage, timeAndIdKeySchema } from '../paging';
import type { QueryRunner } from '../queryRunner';

export function createNotificationRepository(db: QueryRunner): NotificationRepository {
  return {
    async insertBatch(userIds, draft, now) {
      const batchId = draft.idempotencyKey ? deriveUuid(draft.idempotencyKey) : randomUUID();
      const isNewBatch = sql`AND NOT EXISTS (SELECT FROM notifications WHERE batch_id = ${batchId})`;
      // Ordered, so that concurrent batches lock the grouped rows in the same sequence.
      const rowCount = await db.executeStatement(sql`
        INSERT INTO notifications
          (user_id, batch_id, kind, title, body, path, priority, subject_ids, group_key, created_at)
        SELECT id, ${batchId}, ${draft.kind}, ${draft.title}, ${draft.body}, ${draft.path},
          ${draft.priority ?? 'normal'}, ${draft.subjectIds}, ${draft.groupKey}, ${now}
        FROM users
        WHERE id = ANY(${userIds}) AND deletion_requested_at IS NULL
          ${includeIf(draft.idempotencyKey, isNewBatch)}
        ORDER BY id
        ON CONFLICT (user_id, group_key) WHERE read_at IS NULL DO UPDATE SET
          batch_id = excluded.batch_id, kind = excluded.kind, title = excluded.title,
          body = excluded.body, path = excluded.path, priority = excluded.priority,
          subject_ids = excluded.subject_ids, created_at = excluded.created_at`);
      return rowCount > 0 ? batchId : null;
    },

    findBatch(batchId) {
      return db.queryOptionalRow(sql`
        SELECT title, body, path, priority, array_agg(user_id) AS user_ids,
          coalesce(array_agg(user_id) FILTER (WHERE read_at IS NULL), '{}') AS unread_user_ids
        FROM notifications WHERE batch_id = ${batchId}
        GROUP BY title, body, path, priority`);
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
      await db.executeStatement(sql`
        UPDATE notifications SET read_at = ${now}
        WHERE user_id = ${userId} AND read_at IS NULL
          ${includeIf(notificationIds, sql`AND id = ANY(${notificationIds})`)}`);
    },

    async markGroupRead(userIds, groupKey, now) {
      await db.executeStatement(sql`
        UPDATE notifications SET read_at = ${now}
        WHERE user_id = ANY(${userIds}) AND group_key = ${groupKey} AND read_at IS NULL`);
    },

    async deleteBySubject(subjectId, userId) {
      await db.executeStatement(sql`
        DELETE FROM notifications
        WHERE subject_ids @> ${[subjectId]} ${includeIf(userId, sql`AND user_id = ${userId}`)}`);
    },
  };
}
