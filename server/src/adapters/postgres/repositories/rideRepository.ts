import { randomUUID } from 'node:crypto';
import type { Route, Waypoint } from '@ghatline/domain/maps/routeSchemas';
import sql, { join, type Sql } from 'sql-template-tag';
import type {
  RideChanges,
  RideDetailRecord,
  RideRepository,
} from '../../../ports/repositories/RideRepository';
import { createBatchQuery } from '../batchQuery';
import { buildRecordset, includeIf } from '../fragments';
import type { QueryRunner } from '../queryRunner';
import { BIKE_NAME } from './bikeFragments';
import {
  buildRideHeaderColumns,
  buildViewerJoins,
  buildViewerObject,
  type ViewerId,
} from './rideFragments';
import { queryRidePage } from './rideListQuery';

const ROUTE_COLUMNS = sql`planned_km, duration_minutes, route_polyline, route_source AS source,
  is_approximate, legs`;

const PARTICIPANTS_COLUMN = sql`(
  SELECT coalesce(json_agg(participant), '[]') FROM (
    SELECT users.id AS "userId", name, users.photo_url AS "photoUrl", phone, role, status, sharing,
      participant_number AS "participantNumber", distance_km AS "distanceKm", bike_id AS "bikeId",
      ${BIKE_NAME} AS "bikeName", has_pillion AS "hasPillion", is_absent AS "isAbsent",
      is_checked_in AS "isCheckedIn", phone_visibility AS "phoneVisibility",
      has_pinged AS "hasPinged", has_finished AS "hasFinished"
    FROM ride_participants
    JOIN users ON users.id = user_id
    LEFT JOIN bikes ON bikes.id = bike_id
    WHERE ride_id = rides.id AND status <> 'left'
    ORDER BY queue_order
  ) participant) AS participants`;

function buildRecordColumns(viewerId: ViewerId): Sql {
  return sql`${buildRideHeaderColumns(viewerId)}, rides.notes, rides.waypoints,
    rides.route_source, rides.duration_minutes`;
}

function toColumnValues({ route, ...fields }: RideChanges): object {
  return {
    ...fields,
    // A thumbnail is cached for good, so a new drawing needs a new URL.
    ...((route ?? fields.waypoints) && { thumbnailId: randomUUID() }),
    ...(route && {
      plannedKm: route.plannedKm,
      durationMinutes: route.durationMinutes,
      routePolyline: route.routePolyline,
      routeSource: route.source,
      isApproximate: route.isApproximate,
      legs: route.legs,
      offRoadRanges: route.legs.flatMap((leg) => leg.offRoadRanges),
    }),
  };
}

function buildOwnerCondition(owner: Parameters<RideRepository['lockOpenRides']>[0]): Sql {
  if ('clubIds' in owner) return sql`club_id = ANY(${owner.clubIds})`;
  if ('seriesRideId' in owner) {
    return sql`series_id = (SELECT series_id FROM rides WHERE id = ${owner.seriesRideId})`;
  }
  return sql`id IN (SELECT ride_id FROM ride_participants WHERE user_id = ${owner.userId})`;
}

export function createRideRepository(db: QueryRunner): RideRepository {
  const findRideDetail = createBatchQuery<{ rideId: string; viewerId: string }, RideDetailRecord>(
    db,
    sql`"rideId" uuid, "viewerId" uuid`,
    sql`
      SELECT ${buildRecordColumns(sql`key."viewerId"`)}, rides.route_polyline,
        rides.off_road_ranges, rides.ended_at, rides.cancel_reason, rides.expense_total_minor,
        viewer.balance_minor AS viewer_balance_minor, ${PARTICIPANTS_COLUMN}
      FROM rides ${buildViewerJoins(sql`key."viewerId"`)}
      WHERE rides.id = key."rideId"`,
  );

  return {
    insertRides(drafts, createdAt) {
      const records = drafts.map((draft) => ({ createdAt, ...toColumnValues(draft) }));
      const { columns, rows } = buildRecordset(sql`rides`, records);
      return db.executeStatement(sql`
        INSERT INTO rides (${join(columns)}) SELECT ${join(columns)} FROM ${rows}
        ON CONFLICT (id) DO NOTHING`);
    },

    async updateRides(...updates) {
      if (updates.length === 0) return;
      const { columns, rows } = buildRecordset(sql`rides`, updates.map(toColumnValues));
      const changedColumns = join(columns.filter(({ text }) => text !== 'id'));
      await db.submitStatement(sql`
        UPDATE rides SET (${changedColumns}) =
          (SELECT ${changedColumns} FROM ${rows} AS changes WHERE changes.id = rides.id)
        WHERE id = ANY(${updates.map(({ id }) => id)})`);
    },

    async lockRide(rideId) {
      await db.submitStatement(sql`SELECT FROM rides WHERE id = ${rideId} FOR NO KEY UPDATE`);
    },

    async lockUserAndRide(userId, rideId) {
      const rowCount = await db.executeStatement(sql`
        SELECT FROM users, rides
        WHERE users.id = ${userId} AND deletion_requested_at IS NULL AND rides.id = ${rideId}
        FOR NO KEY UPDATE`);
      return rowCount > 0;
    },

    lockOpenRides(owner) {
      return db.queryValues(sql`
        SELECT id FROM rides WHERE ${buildOwnerCondition(owner)} AND state IN ('planned', 'active')
        ORDER BY id FOR NO KEY UPDATE`);
    },

    findRide(rideId, viewerId) {
      return db.queryOptionalRow(sql`
        SELECT ${buildRecordColumns(viewerId)} FROM rides ${buildViewerJoins(viewerId)}
        WHERE rides.id = ${rideId}`);
    },

    findRideAdmission(rideId, viewerId) {
      return db.queryOptionalRow(sql`
        SELECT creator_id, visibility, state, started_at, capacity, joined_count, requires_approval,
          ${buildViewerObject(sql`${viewerId}::text`)} AS viewer
        FROM rides ${buildViewerJoins(viewerId)}
        WHERE rides.id = ${rideId}`);
    },

    findRides(rideIds, viewerId, filter) {
      return db.queryRows(sql`
        SELECT ${buildRecordColumns(viewerId)} FROM rides ${buildViewerJoins(viewerId)}
        WHERE rides.id = ANY(${rideIds}) ${includeIf(filter, sql`AND viewer.status <> 'left'`)}
        ORDER BY rides.start_at`);
    },

    findRideDetail: (rideId, viewerId) => findRideDetail({ rideId, viewerId }),

    getRoute(rideId) {
      return db.queryRow(sql`SELECT ${ROUTE_COLUMNS} FROM rides WHERE id = ${rideId}`);
    },

    async findRouteByThumbnailId(thumbnailId) {
      const row = await db.queryOptionalRow<Route & { waypoints: Waypoint[] }>(sql`
        SELECT waypoints, ${ROUTE_COLUMNS} FROM rides WHERE thumbnail_id = ${thumbnailId}`);
      if (!row) return null;
      const { waypoints, ...route } = row;
      return { waypoints, route };
    },

    listRides: (filter, page) => queryRidePage(db, filter, page),
  };
}
