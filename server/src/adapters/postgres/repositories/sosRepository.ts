import { MAX_PAGE_SIZE } from '@ghatline/domain/common/paging';
import sql from 'sql-template-tag';
import type {
  SmsRecipient,
  SosAlertRecord,
  SosRepository,
} from '../../../ports/repositories/SosRepository';
import { createBatchQuery } from '../batchQuery';
import { buildAssignments, buildInsertion } from '../fragments';
import type { QueryRunner } from '../queryRunner';
import { createSosGroupQueries } from './sosGroupQueries';

const SELECT_ALERTS = sql`
  SELECT alert.*, sender.name, sender.photo_url,
    sender.deletion_requested_at IS NOT NULL AS is_sender_deleted,
    ARRAY(
      SELECT json_build_object('userId', id, 'name', name, 'photoUrl', photo_url)
      FROM sos_confirmations AS confirmation JOIN users ON users.id = confirmation.user_id
      WHERE alert_id = alert.id AND responded_at IS NOT NULL AND users.deletion_requested_at IS NULL
      ORDER BY responded_at
    ) AS responders
  FROM sos_alerts AS alert
  JOIN users AS sender ON sender.id = alert.user_id
    AND (sender.deletion_requested_at IS NULL OR alert.state <> 'active')`;

const RECIPIENT_KEY = sql`recipient.id::text,
  CASE WHEN recipient.user_id IS NULL THEN 'contact' ELSE 'rider' END AS kind`;

const IS_CONFIRMED = sql`EXISTS (
  SELECT FROM sos_confirmations WHERE alert_id = recipient.alert_id AND user_id = recipient.user_id)`;

export function createSosRepository(db: QueryRunner): SosRepository {
  const findAlert = createBatchQuery<{ id: string }, SosAlertRecord>(
    db,
    sql`id uuid`,
    sql`${SELECT_ALERTS} WHERE alert.id = key.id`,
  );
  const findSmsRecipient = createBatchQuery<{ id: string }, SmsRecipient>(
    db,
    sql`id bigint`,
    sql`
      SELECT ${RECIPIENT_KEY}, alert_id, coalesce(contact_phone, phone) AS phone, sms_status
      FROM sos_recipients AS recipient LEFT JOIN users ON users.id = user_id
      WHERE recipient.id = key.id`,
  );

  return {
    ...createSosGroupQueries(db),

    async insertAlert(alert) {
      const rowCount = await db.executeStatement(sql`
        INSERT INTO sos_alerts ${buildInsertion(alert)} ON CONFLICT (id) DO NOTHING`);
      return rowCount > 0;
    },

    findAlert: (id) => findAlert({ id }),

    findAlerts: (alertIds) => db.queryRows(sql`${SELECT_ALERTS} WHERE alert.id = ANY(${alertIds})`),

    findAlertByToken: (linkToken) =>
      db.queryOptionalRow(sql`${SELECT_ALERTS} WHERE link_token = ${linkToken}`),

    findLatestAlert: (userId) =>
      db.queryOptionalRow(sql`
        ${SELECT_ALERTS} WHERE alert.user_id = ${userId} ORDER BY alert.created_at DESC LIMIT 1`),

    lockAlert: (alertId) =>
      db.queryOptionalRow(sql`
        ${SELECT_ALERTS} WHERE alert.id = ${alertId} FOR NO KEY UPDATE OF alert`),

    listLiveAlerts: (userId, now) =>
      db.queryRows(sql`
        ${SELECT_ALERTS}
        WHERE state = 'active' AND expires_at > ${now}
          AND (alert.user_id = ${userId} OR group_user_ids @> ${[userId]})
        ORDER BY alert.created_at DESC LIMIT ${MAX_PAGE_SIZE}`),

    updatePositions: (userId, position, now) =>
      db.queryValues(sql`
        UPDATE sos_alerts SET ${buildAssignments(position)}
        WHERE user_id = ${userId} AND state = 'active' AND expires_at > ${now}
          AND (fix_at IS NULL OR fix_at <= ${position.fixAt})
        RETURNING id`),

    endAlerts: ({ userId, createdAt }, state, now) =>
      db.queryValues(sql`
        UPDATE sos_alerts SET state = ${state}, resolved_at = ${now},
          lat = NULL, lng = NULL, fix_at = NULL, place_label = NULL
        WHERE user_id = ${userId} AND state = 'active' AND created_at <= ${createdAt}
          AND expires_at > ${createdAt}
        RETURNING id`),

    insertRecipients: (alertId, senderId, userIds) =>
      db.queryRows(sql`
        WITH riders AS (
          INSERT INTO sos_recipients (alert_id, user_id, sms_status)
          SELECT ${alertId}, unnest(${userIds}::uuid[]), 'waiting'
        )
        INSERT INTO sos_recipients AS recipient (alert_id, contact_name, contact_phone, sms_status)
        SELECT ${alertId}, name, phone, 'queued' FROM emergency_contacts
        WHERE user_id = ${senderId} ORDER BY created_at
        RETURNING ${RECIPIENT_KEY}`),

    listRecipients: (alertId) =>
      db.queryRows(sql`
        SELECT ${RECIPIENT_KEY}, user_id, coalesce(contact_name, name) AS name, photo_url,
          contact_phone AS phone,
          CASE WHEN ${IS_CONFIRMED} THEN 'confirmed' ELSE sms_status END AS status
        FROM sos_recipients AS recipient LEFT JOIN users ON users.id = user_id
        WHERE alert_id = ${alertId} ORDER BY recipient.id`),

    listRecipientKeys: (alertIds, statuses) =>
      db.queryRows(sql`
        SELECT ${RECIPIENT_KEY} FROM sos_recipients AS recipient
        WHERE alert_id = ANY(${alertIds}) AND sms_status = ANY(${statuses})`),

    findSmsRecipient: (id) => findSmsRecipient({ id }),

    async setSmsStatus(recipientId, status) {
      await db.submitStatement(sql`
        UPDATE sos_recipients SET sms_status = ${status} WHERE id = ${recipientId}`);
    },

    queueUnconfirmedRiders: (alertId) =>
      db.queryRows(sql`
        UPDATE sos_recipients AS recipient SET sms_status = 'queued'
        WHERE alert_id = ${alertId} AND sms_status = 'waiting' AND NOT ${IS_CONFIRMED}
        RETURNING ${RECIPIENT_KEY}`),

    async saveConfirmation(alertId, userId, respondedAt) {
      await db.submitStatement(sql`
        INSERT INTO sos_confirmations AS saved ${buildInsertion({ alertId, userId, respondedAt })}
        ON CONFLICT (alert_id, user_id)
          DO UPDATE SET responded_at = coalesce(saved.responded_at, excluded.responded_at)`);
    },

    async countConfirmations(alertId) {
      const { count } = await db.queryRow<{ count: number }>(sql`
        SELECT count(*) FROM sos_confirmations WHERE alert_id = ${alertId}`);
      return count;
    },
  };
}
