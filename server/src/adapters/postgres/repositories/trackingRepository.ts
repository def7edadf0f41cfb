import sql from 'sql-template-tag';
import type {
  LiveRosterEntry,
  TrackingRepository,
} from '../../../ports/repositories/TrackingRepository';
import { createBatchQuery } from '../batchQuery';
import type { QueryRunner } from '../queryRunner';

const PARTICIPANTS_WITH_RIDES = sql`ride_participants JOIN rides ON rides.id = ride_id`;
const IS_PRESENT = sql`status = 'joined' AND NOT is_absent`;
const IS_CREDITED = sql`state = 'completed' AND ${IS_PRESENT}`;
const CLEAR_SHARING = sql`UPDATE ride_participants SET sharing = false, last_ping = NULL WHERE sharing`;

export function createTrackingRepository(db: QueryRunner): TrackingRepository {
  // One change can reach many rides, and each instance then reads their rosters.
  const findRoster = createBatchQuery<{ rideId: string }, { entries: LiveRosterEntry[] | null }>(
    db,
    sql`"rideId" uuid`,
    sql`
      SELECT json_agg(entry) AS entries FROM (
        SELECT user_id AS "userId", participant_number AS "participantNumber", state AS "rideState",
          sharing, last_ping AS "lastPing", ping_distance_km AS "pingDistanceKm"
        FROM ${PARTICIPANTS_WITH_RIDES} WHERE ride_id = key."rideId" AND status = 'joined') AS entry`,
  );

  return {
    listRoster: async (rideId) => (await findRoster({ rideId }))?.entries ?? [],

    listActiveRideIds(userId) {
      return db.queryValues(sql`
        SELECT ride_id FROM ${PARTICIPANTS_WITH_RIDES}
        WHERE user_id = ${userId} AND status = 'joined' AND state = 'active'`);
    },

    getStatus(rideId, userId) {
      return db.queryRow(sql`
        SELECT state, started_at, ended_at, sharing, has_finished, distance_km
        FROM ${PARTICIPANTS_WITH_RIDES} WHERE ride_id = ${rideId} AND user_id = ${userId}`);
    },

    async beginSharing(rideId, userId) {
      await db.submitStatement(sql`
        UPDATE ride_participants SET sharing = true FROM users
        WHERE ride_id = ${rideId} AND user_id = ${userId} AND users.id = user_id
          AND location_sharing AND NOT has_declined_sharing AND NOT has_finished`);
    },

    clearSharing(keys) {
      const rideIds = keys.map(({ rideId }) => rideId);
      const userIds = keys.map(({ userId }) => userId);
      return db.queryRows(sql`
        ${CLEAR_SHARING} AND (ride_id, user_id) IN (
          SELECT * FROM unnest(${rideIds}::uuid[], ${userIds}::uuid[]))
        RETURNING ride_id, user_id, participant_number`);
    },

    async clearAllSharing(rideIds) {
      await db.submitStatement(sql`${CLEAR_SHARING} AND ride_id = ANY(${rideIds})`);
    },

    async markAbsent(rideId, userIds) {
      await db.submitStatement(sql`
        UPDATE ride_participants SET is_absent = true
        WHERE ride_id = ${rideId} AND user_id = ANY(${userIds}) AND status = 'joined'`);
    },

    savePings(records) {
      return db.executeStatement(sql`
        WITH records AS (
          SELECT * FROM json_to_recordset(${JSON.stringify(records)})
            AS record("rideId" uuid, "userId" uuid, "lastPing" json, "pingDistanceKm" float8)
        ), ride_times AS (
          SELECT id, pinged_at FROM (
            SELECT "rideId", to_timestamp(max(("lastPing" ->> 'receivedAtMs')::float8) / 1000) AS pinged_at
            FROM records GROUP BY "rideId"
          ) latest,
          LATERAL (SELECT id FROM rides WHERE id = "rideId" FOR NO KEY UPDATE SKIP LOCKED) locked
        ), updated_rides AS (
          UPDATE rides SET last_ping_at = greatest(last_ping_at, pinged_at)
          FROM ride_times WHERE rides.id = ride_times.id
        ), locked_records AS MATERIALIZED (
          SELECT records.* FROM records, LATERAL (
            SELECT FROM ride_participants WHERE ride_id = "rideId" AND user_id = "userId"
            FOR NO KEY UPDATE SKIP LOCKED) locked
        )
        UPDATE ride_participants SET has_pinged = true,
          last_ping = CASE WHEN sharing THEN "lastPing" END,
          ping_distance_km = greatest(ping_distance_km, "pingDistanceKm"),
          distance_km = greatest(distance_km, "pingDistanceKm")
        FROM locked_records WHERE ride_id = "rideId" AND user_id = "userId"`);
    },

    async raiseDistance(rideId, userId, distanceKm) {
      const updatedCount = await db.executeStatement(sql`
        UPDATE ride_participants SET distance_km = ${distanceKm}
        WHERE ride_id = ${rideId} AND user_id = ${userId} AND distance_km < ${distanceKm}`);
      return updatedCount > 0;
    },

    listIdleRideIds(cutoff) {
      return db.queryValues(sql`
        SELECT id FROM rides
        WHERE state = 'active' AND coalesce(last_ping_at, started_at) <= ${cutoff}`);
    },

    getTimeline(rideId, now) {
      return db.queryRow(sql`
        SELECT started_at, last_ping_at, coalesce(ended_at, ${now}) AS ended_at
        FROM rides WHERE id = ${rideId}`);
    },

    listCreditedRiders(rideIds) {
      return db.queryRows(sql`
        SELECT ride_id, user_id, distance_km FROM ride_participants
        WHERE ride_id = ANY(${rideIds}) AND ${IS_PRESENT}`);
    },

    listCreditedRides(userId) {
      return db.queryRows(sql`
        SELECT started_at, distance_km FROM ${PARTICIPANTS_WITH_RIDES}
        WHERE user_id = ${userId} AND ${IS_CREDITED}`);
    },

    listRideTotals(userIds) {
      return db.queryRows(sql`
        SELECT user_id, sum(distance_km) AS total_km, count(*) AS completed_ride_count,
          ARRAY(SELECT code FROM achievements WHERE user_id = ride_participants.user_id)
            AS earned_codes
        FROM ${PARTICIPANTS_WITH_RIDES} WHERE user_id = ANY(${userIds}) AND ${IS_CREDITED}
        GROUP BY user_id ORDER BY user_id`);
    },
  };
}
