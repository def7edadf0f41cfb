import { type ClubRole, clubRoleSchema } from '@ghatline/domain/clubs/membership';
import { idSchema, timestampSchema } from '@ghatline/domain/common/schemas';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type {
  MemberFilter,
  MemberRecord,
  MembershipChanges,
  MembershipRepository,
} from '../../../ports/repositories/MembershipRepository';
import { createBatchQuery } from '../batchQuery';
import { buildAssignments, buildInsertion, includeIf } from '../fragments';
import { buildLowercaseWordMatch } from '../likePattern';
import { queryPage } from '../paging';
import type { QueryRunner } from '../queryRunner';
import { selectBikeNames } from './bikeFragments';

const rosterKeySchema = z.tuple([clubRoleSchema, timestampSchema, idSchema]);

/** `pg` would send an array as a PostgreSQL array, and `answers` is a JSON column. */
function serializeChanges({ answers, ...changes }: MembershipChanges): object {
  return { ...changes, answers: answers && JSON.stringify(answers) };
}

/**
 * Joins to the memberships whose name contains each word of `searchText`. The subquery reads only
 * the roster's index, in order, so it stops at a full page and fetches no row that it skips.
 */
function buildNameJoin(conditions: Sql, searchText: string): Sql {
  return sql`
    JOIN (
      SELECT club_id, status, role, listed_at, user_id FROM memberships
      WHERE ${conditions} AND ${buildLowercaseWordMatch(sql`search_name`, searchText)}
      ORDER BY role, listed_at, user_id
    ) AS matches USING (club_id, status, role, listed_at, user_id)`;
}

function selectMembers(clubId: string, filter: MemberFilter, lastKey?: unknown[]): Sql {
  const { status, role, userId, q } = filter;
  const conditions = sql`club_id = ${clubId}
    ${includeIf(status, sql`AND status = ${status}`)}
    ${includeIf(role, sql`AND role = ${role}`)}
    ${includeIf(userId, sql`AND user_id = ${userId}`)}
    ${lastKey ? sql`AND (role, listed_at, user_id) > (${join(lastKey)})` : empty}`;
  return sql`
    SELECT user_id, name, photo_url, city, visibility, phone, share_phone, role, status, answers,
      requested_at, joined_at, memberships.completed_ride_count, last_ride_at,
      to_json(ARRAY(${selectBikeNames(sql`users.id`)})) AS bikes
    FROM memberships JOIN users ON users.id = user_id
    ${q ? buildNameJoin(conditions, q) : sql`WHERE ${conditions}`}
    ORDER BY role, listed_at, user_id`;
}

export function createMembershipRepository(db: QueryRunner): MembershipRepository {
  // Every change to a club asks for its members, on every instance.
  const findMemberIds = createBatchQuery<
    { clubId: string; roles: ClubRole[]; excludeMuted: boolean },
    { userIds: string[] }
  >(
    db,
    sql`"clubId" uuid, roles text[], "excludeMuted" bool`,
    sql`
      SELECT to_json(ARRAY(
        SELECT user_id FROM memberships
        WHERE club_id = key."clubId" AND status = 'active' AND role = ANY(key.roles)
          AND NOT (muted AND key."excludeMuted"))) AS user_ids`,
  );

  return {
    findMembership(clubId, userId) {
      return db.queryOptionalRow(sql`
        SELECT role, status, muted, share_phone, was_removed, decline_reason, requested_at,
          joined_at
        FROM memberships WHERE club_id = ${clubId} AND user_id = ${userId}`);
    },

    async upsertMembership(clubId, userId, values) {
      const columns = serializeChanges(values);
      await db.submitStatement(sql`
        INSERT INTO memberships ${buildInsertion({ clubId, userId, ...columns })}
        ON CONFLICT (club_id, user_id) DO UPDATE SET ${buildAssignments(columns)}`);
    },

    async updateMemberships(keys, changes) {
      const clubIds = keys.map(({ clubId }) => clubId);
      const userIds = keys.map(({ userId }) => userId);
      await db.submitStatement(sql`
        UPDATE memberships SET ${buildAssignments(serializeChanges(changes), sql`status`)}
        WHERE (club_id, user_id) IN (SELECT * FROM unnest(${clubIds}::uuid[], ${userIds}::uuid[]))`);
    },

    async listActiveMemberIds(clubId, { role, excludeMuted = false } = {}) {
      const roles = role ? [role] : clubRoleSchema.options;
      return (await findMemberIds({ clubId, roles, excludeMuted }))?.userIds ?? [];
    },

    listActiveAndPending(clubIds) {
      return db.queryRows(sql`
        SELECT club_id, user_id FROM memberships
        WHERE club_id = ANY(${clubIds}) AND status IN ('active', 'pending')`);
    },

    listOwnMemberships(userId) {
      return db.queryRows(sql`
        SELECT club_id, user_id, role, status FROM memberships WHERE user_id = ${userId}`);
    },

    listLongestServing(clubIds, roles, excludedUserId) {
      return db.queryRows(sql`
        SELECT member.* FROM unnest(${clubIds}::uuid[]) AS club (id), LATERAL (
          SELECT club_id, user_id, role, status FROM memberships
          WHERE club_id = club.id AND status = 'active' AND role = ANY(${roles})
            AND user_id <> ${excludedUserId}
          ORDER BY role, listed_at, user_id LIMIT 1) AS member`);
    },

    listMembers(clubId, filter, page) {
      return queryPage<MemberRecord, unknown[]>(db, page, {
        keySchema: rosterKeySchema,
        getKey: (row) => [row.role, row.joinedAt ?? row.requestedAt, row.userId],
        buildStatement: (lastKey) => selectMembers(clubId, filter, lastKey),
      });
    },

    listAllMembers: (clubId, filter) => db.queryRows(selectMembers(clubId, filter)),

    listDecisions(clubId, userIds) {
      return db.queryRows(sql`
        SELECT user_id, riders.name, status, decided_by, admins.name AS decided_by_name
        FROM memberships
          JOIN users AS riders ON riders.id = user_id
          LEFT JOIN users AS admins ON admins.id = decided_by
        WHERE club_id = ${clubId} AND user_id = ANY(${userIds})`);
    },
  };
}
