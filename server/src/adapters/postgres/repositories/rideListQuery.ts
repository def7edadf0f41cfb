import { calculateLongitudeScale, KM_PER_DEGREE } from '@ghatline/domain/common/geo';
import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type { RideSummary } from '@ghatline/domain/rides/schemas';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { RideFilter } from '../../../ports/repositories/RideRepository';
import { includeIf } from '../fragments';
import { queryPage, timeAndIdKeySchema } from '../paging';
import type { QueryRunner } from '../queryRunner';
import { buildRideHeaderColumns, buildViewerJoins } from './rideFragments';

/** Not read for a viewer with no row in the ride or its club. The policy still decides the rest. */
const PREVIEW_RIDERS_COLUMN = sql`
  CASE WHEN viewer.status IS NULL AND memberships.status IS NULL THEN '[]' ELSE (
  SELECT coalesce(json_agg(
    (SELECT json_build_object('userId', id, 'name', name, 'photoUrl', photo_url)
      FROM users WHERE id = user_id)), '[]')
  FROM (
    SELECT user_id FROM ride_participants WHERE ride_id = rides.id AND status = 'joined'
    ORDER BY participant_number LIMIT 4
  ) first_riders) END AS preview_riders`;

/** A flat approximation of distance, which an index scan can evaluate without reading the row. */
function buildAreaCondition({ area }: RideFilter): Sql {
  if (!area) return empty;
  const { lat, lng } = area.center;
  const longitudeScale = calculateLongitudeScale(lat);
  return sql`AND (start_lat - ${lat}) ^ 2 + ((start_lng - ${lng}) * ${longitudeScale}) ^ 2
    <= ${(area.radiusKm / KM_PER_DEGREE) ** 2}`;
}

/** A list is the union of these conditions, each of which one index serves. */
function listScopeConditions(filter: RideFilter): Sql[] {
  const { scope, viewerId, clubId, participantId, expiryCutoff } = filter;
  const isUpcoming = sql`state = 'planned' AND start_at > ${expiryCutoff}`;
  const isCurrent = sql`(state = 'active' OR ${isUpcoming})`;
  const isSignedUp = sql`id = ANY(ARRAY(
    SELECT ride_id FROM ride_participants WHERE user_id = ${viewerId}
      AND ${scope === 'history' ? sql`status = 'joined'` : sql`status <> 'left'`}))`;
  const hasClubAccess = sql`visibility <> 'private' AND club_id = ANY(ARRAY(
    SELECT club_id FROM memberships WHERE user_id = ${viewerId} AND status = 'active'))`;

  if (scope === 'mine') return [sql`${isSignedUp} AND ${isCurrent}`];
  if (scope === 'history') return [sql`${isSignedUp} AND NOT ${isCurrent}`];
  if (scope === 'clubs') return [sql`${hasClubAccess} AND ${isUpcoming} AND NOT ${isSignedUp}`];
  if (participantId) {
    return [
      sql`visibility = 'public' AND ${isUpcoming} AND id = ANY(ARRAY(
        SELECT ride_id FROM ride_participants
        WHERE user_id = ${participantId} AND status = 'joined'))`,
    ];
  }
  if (clubId) {
    return [sql`${isCurrent} AND (visibility = 'public' OR ${hasClubAccess} OR ${isSignedUp})`];
  }
  return [
    sql`${hasClubAccess} AND state = 'active'`,
    sql`${hasClubAccess} AND ${isUpcoming}`,
    sql`visibility = 'public' AND ${isUpcoming} ${buildAreaCondition(filter)}`,
  ];
}

export function queryRidePage(
  db: QueryRunner,
  filter: RideFilter,
  page: PageInput,
): Promise<Page<RideSummary>> {
  const { scope, clubId, viewerId } = filter;
  const [direction, comparison] = scope === 'history' ? [sql`DESC`, sql`<`] : [sql`ASC`, sql`>`];
  const order = sql`ORDER BY start_at ${direction}, id ${direction}`;

  return queryPage(db, page, {
    keySchema: timeAndIdKeySchema,
    getKey: (ride: RideSummary) => [ride.startAt, ride.id],
    buildStatement(lastKey) {
      const branches = listScopeConditions(filter).map(
        (condition) => sql`(
          SELECT id, start_at FROM rides
          WHERE ${condition} ${includeIf(clubId, sql`AND club_id = ${clubId}`)}
            ${lastKey ? sql`AND (start_at, id) ${comparison} (${join(lastKey)})` : empty}
          ${order} LIMIT ${page.limit + 1})`,
      );
      return sql`
        SELECT ${buildRideHeaderColumns(viewerId)}, ${PREVIEW_RIDERS_COLUMN}
        FROM rides ${buildViewerJoins(viewerId)}
        WHERE rides.id = ANY(ARRAY(SELECT id FROM (${join(branches, ' UNION ALL ')}) candidates))
        ${order}`;
    },
  });
}
