import { getExpiryCutoff } from '@ghatline/domain/rides/schedule';
import type { RideRequest } from '@ghatline/domain/rides/schemas';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type {
  ParticipantRecord,
  ParticipantRepository,
} from '../../../ports/repositories/ParticipantRepository';
import { createBatchLoader } from '../batchLoader';
import { buildAssignments } from '../fragments';
import { queryPage } from '../paging';
import type { QueryRunner } from '../queryRunner';
import { selectBikeNames } from './bikeFragments';
import { buildViewerObject } from './rideFragments';

export function createParticipantRepository(db: QueryRunner): ParticipantRepository {
  // Every change to a ride asks for its audience, on every instance.
  const loadAudienceIds = createBatchLoader((audiences: object[]) =>
    db.queryValues<string[]>(sql`
      SELECT to_json(ARRAY(
        SELECT user_id FROM ride_participants WHERE ride_id = "rideId" AND status <> 'left'
        UNION ALL
        SELECT user_id FROM rides JOIN memberships USING (club_id)
        WHERE rides.id = "rideId" AND visibility <> 'private'
          AND status = 'active' AND role = ANY("clubRoles")))
      FROM json_to_recordset(${JSON.stringify(audiences)}) AS ("rideId" uuid, "clubRoles" text[])`),
  );

  return {
    async upsertParticipant(rideId, { userId, status, role }, now) {
      await db.executeStatement(sql`
        INSERT INTO ride_participants
          (ride_id, user_id, status, role, requested_at, participant_number)
        VALUES (${rideId}, ${userId}, ${status}, ${role}, ${now}, (
          SELECT coalesce(max(participant_number), 0) + 1 FROM ride_participants
          WHERE ride_id = ${rideId}))
        ON CONFLICT (ride_id, user_id) DO UPDATE SET
          status = excluded.status, role = excluded.role,
          requested_at = excluded.requested_at, queue_order = excluded.queue_order`);
    },

    async moveParticipants(rideId, userIds, status) {
      if (userIds.length === 0) return;
      await db.executeStatement(sql`
        WITH moved AS (
          SELECT moved_id, nextval('participant_queue_order') AS new_order
          FROM unnest(${userIds}::uuid[]) moved_id)
        UPDATE ride_participants
        SET status = ${status}, queue_order = new_order, needs_approval = false
        FROM moved WHERE ride_id = ${rideId} AND user_id = moved_id`);
    },

    async updateParticipants(rideId, userIds, changes) {
      if (userIds.length === 0) return;
      await db.executeStatement(sql`
        UPDATE ride_participants SET ${buildAssignments(changes, sql`ride_id`)}
        WHERE ride_id = ${rideId} AND user_id = ANY(${userIds})`);
    },

    async listParticipants(rideId) {
      const rows = await db.queryRows<{ name: string; viewer: ParticipantRecord }>(sql`
        SELECT users.name, ${buildViewerObject(sql`users.id`)} AS viewer
        FROM rides
        JOIN ride_participants viewer ON viewer.ride_id = rides.id AND viewer.status <> 'left'
        JOIN users ON users.id = viewer.user_id
        LEFT JOIN memberships
          ON memberships.club_id = rides.club_id AND memberships.user_id = users.id
        WHERE rides.id = ${rideId}
        ORDER BY viewer.queue_order`);
      return rows.map(({ name, viewer }) => Object.assign(viewer, { name }));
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
      return [...new Set(await loadAudienceIds({ rideId, clubRoles }))];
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
