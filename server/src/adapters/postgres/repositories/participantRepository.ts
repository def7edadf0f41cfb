import type { ClubRole } from '@ghatline/domain/clubs/membership';
import { getExpiryCutoff } from '@ghatline/domain/rides/schedule';
import type { RideRequest } from '@ghatline/domain/rides/schemas';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { ParticipantRepository } from '../../../ports/repositories/ParticipantRepository';
import { createBatchQuery } from '../batchQuery';
import { buildAssignments } from '../fragments';
import { queryPage } from '../paging';
import type { QueryRunner } from '../queryRunner';
import { selectBikeNames } from './bikeFragments';

export function createParticipantRepository(db: QueryRunner): ParticipantRepository {
  // Every change to a ride asks for its audience, on every instance.
  const findAudience = createBatchQuery<
    { rideId: string; clubRoles: ClubRole[] },
    { userIds: string[] }
  >(
    db,
    sql`"rideId" uuid, "clubRoles" text[]`,
    sql`
      SELECT to_json(ARRAY(
        SELECT user_id FROM ride_participants WHERE ride_id = key."rideId" AND status <> 'left'
        UNION ALL
        SELECT user_id FROM rides JOIN memberships USING (club_id)
        WHERE rides.id = key."rideId" AND visibility <> 'private'
          AND status = 'active' AND role = ANY(key."clubRoles"))) AS user_ids`,
  );

  return {
    async upsertParticipants(records, now) {
      if (records.length === 0) return;
      const renewWithStatus = (column: Sql): Sql =>
        sql`${column} = CASE saved.status WHEN excluded.status THEN saved.${column} ELSE excluded.${column} END`;
      await db.submitStatement(sql`
        INSERT INTO ride_participants AS saved (ride_id, user_id, status, role, is_checked_in,
          needs_approval, phone_visibility, requested_at, participant_number)
        SELECT *, ${now}, (
          SELECT coalesce(max(participant_number), 0) + 1 FROM ride_participants
          WHERE ride_id = "rideId")
        FROM json_to_recordset(${JSON.stringify(records)}) AS ("rideId" uuid, "userId" uuid,
          status text, role text, "isCheckedIn" bool, "needsApproval" bool, "phoneVisibility" text)
        ON CONFLICT (ride_id, user_id) DO UPDATE SET
          status = excluded.status, role = excluded.role, is_checked_in = excluded.is_checked_in,
          needs_approval = excluded.needs_approval, phone_visibility = excluded.phone_visibility,
          ${renewWithStatus(sql`requested_at`)}, ${renewWithStatus(sql`queue_order`)}`);
    },

    async updateParticipants(rideId, userIds, changes) {
      if (userIds.length === 0) return;
      await db.submitStatement(sql`
        UPDATE ride_participants SET ${buildAssignments(changes, sql`ride_id`)}
        WHERE ride_id = ${rideId} AND user_id = ANY(${userIds})`);
    },

    listParticipants(...rideIds) {
      return db.queryRows(sql`
        SELECT ride_id, user_id, status, role, is_checked_in, needs_approval, phone_visibility
        FROM ride_participants WHERE ride_id = ANY(${rideIds}) AND status <> 'left'
        ORDER BY queue_order`);
    },

    listMemberships(rideIds) {
      return db.queryRows(sql`
        SELECT ride_id, user_id, memberships.role, memberships.status
        FROM ride_participants JOIN rides ON rides.id = ride_id
          JOIN memberships USING (club_id, user_id)
        WHERE ride_id = ANY(${rideIds}) AND ride_participants.status <> 'left'`);
    },

    listRequests(rideId, page) {
      return queryPage(db, page, {
        keySchema: z.int(),
        getKey: (request: RideRequest & { queueOrder: number }) => request.queueOrder,
        buildStatement: (lastQueueOrder = 0) => sql`
          SELECT user_id, name, photo_url, city, requested_at, queue_order,
            ARRAY(${selectBikeNames(sql`users.id`)}) AS bikes
          FROM ride_participants JOIN users ON users.id = user_id
          WHERE ride_id = ${rideId} AND status = 'pending' AND queue_order > ${lastQueueOrder}
          ORDER BY queue_order`,
      });
    },

    async listAudienceIds(rideId, clubRoles) {
      return [...new Set((await findAudience({ rideId, clubRoles }))?.userIds)];
    },

    async countUpcomingClubRides(clubId, userId, now) {
      const { count } = await db.queryRow<{ count: number }>(sql`
        SELECT count(*) FROM ride_participants JOIN rides ON rides.id = ride_id
        WHERE user_id = ${userId} AND status = 'joined' AND club_id = ${clubId}
          AND (state = 'active' OR state = 'planned' AND start_at > ${getExpiryCutoff(now)})`);
      return count;
    },

    reserveSms(rideId, userIds, maxCount) {
      return db.queryValues(sql`
        UPDATE ride_participants SET sms_count = sms_count + 1
        WHERE ride_id = ${rideId} AND user_id = ANY(${userIds}) AND sms_count < ${maxCount}
        RETURNING user_id`);
    },
  };
}
