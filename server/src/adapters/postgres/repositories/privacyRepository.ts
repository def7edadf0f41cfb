import { TOMBSTONE_NAME } from '@ghatline/domain/common/format';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { PrivacyRepository } from '../../../ports/repositories/PrivacyRepository';
import type { QueryRunner } from '../queryRunner';

/** Tables whose rows belong to the rider in `user_id` alone. */
const PERSONAL_TABLES = [
  'achievements',
  'emergency_contacts',
  'memberships',
  'notifications',
  'roadside_requests',
  'sos_alerts',
  'sos_confirmations',
  'sos_recipients',
];

/** Tables whose `ride_id` prevents the deletion of a ride, in deletion order. */
const RIDE_CHILD_TABLES = ['expenses', 'settlements', 'ride_participants'];

/** A route often starts at the rider's home, so it stays only for others' history or ledger. */
async function deleteUnsharedRides(db: QueryRunner, userId: string): Promise<void> {
  const rideIds = await db.queryValues<string>(sql`
    SELECT ride_id FROM ride_participants own
    WHERE user_id = ${userId} AND NOT EXISTS (
      SELECT FROM ride_participants JOIN users ON users.id = user_id
      WHERE ride_id = own.ride_id AND deletion_requested_at IS NULL
        AND (status <> 'left' OR balance_minor IS NOT NULL))`);
  for (const table of RIDE_CHILD_TABLES) {
    await db.submitStatement(sql`DELETE FROM ${raw(table)} WHERE ride_id = ANY(${rideIds})`);
  }
  await db.submitStatement(sql`DELETE FROM rides WHERE id = ANY(${rideIds})`);
  await db.submitStatement(sql`DELETE FROM notifications WHERE subject_ids && ${rideIds}`);
}

/** Organisers write their number, spaced in any way, into texts that outlast their account. */
async function redactPhone(db: QueryRunner, userId: string, phone: string): Promise<void> {
  const pattern = `(\\+?91[ -]*)?0?${phone.slice(-10).split('').join('[ .-]*')}`;
  const buildRedaction = (column: Sql): Sql =>
    sql`${column} = regexp_replace(${column}, ${pattern}, '[removed]', 'g')`;
  await db.submitStatement(sql`
    UPDATE clubs SET ${buildRedaction(sql`description`)}, ${buildRedaction(sql`rules`)}
    WHERE id IN (SELECT club_id FROM memberships WHERE user_id = ${userId})
      AND (description ~ ${pattern} OR rules ~ ${pattern})`);
  await db.submitStatement(sql`
    UPDATE rides SET ${buildRedaction(sql`notes`)}
    WHERE id IN (SELECT ride_id FROM ride_participants WHERE user_id = ${userId})
      AND notes ~ ${pattern}`);
}

export function createPrivacyRepository(db: QueryRunner): PrivacyRepository {
  return {
    async lockAccount(userId) {
      const clubIds = sql`ARRAY(
        SELECT club_id FROM memberships
        WHERE user_id = ${userId} AND status IN ('active', 'pending'))`;
      await db.submitStatement(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
      await db.submitStatement(sql`
        SELECT FROM clubs WHERE id = ANY(${clubIds}) ORDER BY id FOR NO KEY UPDATE`);
      await db.submitStatement(sql`
        SELECT FROM rides WHERE state IN ('planned', 'active') AND id = ANY(ARRAY(
          SELECT ride_id FROM ride_participants WHERE user_id = ${userId}
          UNION ALL SELECT id FROM rides WHERE club_id = ANY(${clubIds})))
        ORDER BY id FOR NO KEY UPDATE`);
    },

    async eraseProfile(userId, now) {
      const [phone] = await db.queryValues<string | null>(sql`
        SELECT phone FROM users WHERE id = ${userId}`);
      if (phone) {
        await db.submitStatement(sql`DELETE FROM sign_in_codes WHERE phone = ${phone}`);
        await redactPhone(db, userId, phone);
      }
      const bikePhotoIds = await db.queryValues<string | null>(sql`
        DELETE FROM bikes WHERE user_id = ${userId} RETURNING photo_id`);
      await db.submitStatement(sql`
        DELETE FROM photos
        WHERE id = ANY(${bikePhotoIds}) OR id = (SELECT photo_id FROM users WHERE id = ${userId})`);
      await db.submitStatement(sql`
        UPDATE users SET phone = NULL, name = ${TOMBSTONE_NAME}, city = '', city_lat = NULL,
          city_lng = NULL, visibility = 'private', location_sharing = false,
          deletion_requested_at = coalesce(deletion_requested_at, ${now})
        WHERE id = ${userId}`);
    },

    async purgeRecords(userId) {
      for (const table of PERSONAL_TABLES) {
        await db.submitStatement(sql`DELETE FROM ${raw(table)} WHERE user_id = ${userId}`);
      }
      await db.submitStatement(sql`DELETE FROM announcements WHERE author_id = ${userId}`);
      await deleteUnsharedRides(db, userId);
      // Only finished rides still have this creator. Notes often give the organiser's number.
      await db.submitStatement(sql`
        UPDATE rides SET notes = '', cancel_reason = NULL
        WHERE creator_id = ${userId}
          AND id IN (SELECT ride_id FROM ride_participants WHERE user_id = ${userId})`);
    },
  };
}
