import sql, { type Sql } from 'sql-template-tag';

/** A value, or a column of an enclosing query. */
export type ViewerId = string | null | Sql;

/** The joins that `buildRideHeaderColumns` reads, for a statement on `rides`. */
export function buildViewerJoins(viewerId: ViewerId): Sql {
  return sql`
    LEFT JOIN ride_participants viewer ON viewer.ride_id = rides.id AND viewer.user_id = ${viewerId}
    LEFT JOIN memberships
      ON memberships.club_id = rides.club_id AND memberships.user_id = ${viewerId}`;
}

/** A ride's `viewer`, from the rows named `viewer` and `memberships`. Either may be missing. */
export function buildViewerObject(userId: Sql): Sql {
  return sql`json_build_object(
    'userId', ${userId},
    'status', viewer.status,
    'role', coalesce(viewer.role, 'rider'),
    'needsApproval', viewer.needs_approval IS TRUE,
    'clubRole', CASE memberships.status WHEN 'active' THEN memberships.role END,
    'clubJoinedAt', CASE memberships.status WHEN 'active' THEN memberships.joined_at END,
    'isBanned', memberships.status IS NOT DISTINCT FROM 'banned')`;
}

export function buildRideHeaderColumns(viewerId: ViewerId): Sql {
  return sql`rides.id, rides.title, rides.club_id, rides.creator_id,
    (SELECT name FROM clubs WHERE id = rides.club_id) AS club_name,
    rides.series_id, rides.visibility, rides.state, rides.start_at, rides.meet_at, rides.started_at,
    rides.waypoints -> 0 ->> 'label' AS meeting_point, rides.planned_km, rides.is_approximate,
    rides.actual_km, rides.capacity, rides.joined_count, rides.requires_approval,
    '/map/thumbnails/' || rides.thumbnail_id AS thumbnail_url,
    ${buildViewerObject(sql`${viewerId ?? ''}::text`)} AS viewer`;
}
