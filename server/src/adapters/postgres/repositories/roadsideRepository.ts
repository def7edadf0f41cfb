import type { RoadsideRequest } from '@ghatline/domain/roadside/schemas';
import sql, { empty, join } from 'sql-template-tag';
import type { RoadsideRepository } from '../../../ports/repositories/RoadsideRepository';
import { buildInsertion } from '../fragments';
import { queryPage, timeAndIdKeySchema } from '../paging';
import type { QueryRunner } from '../queryRunner';

const REQUEST_COLUMNS = sql`id, user_id, club_id, lat, lng, place_label, issue, status, created_at`;

export function createRoadsideRepository(db: QueryRunner): RoadsideRepository {
  return {
    async findHelpline(clubId) {
      const [helpline] = await db.queryValues<string | null>(sql`
        SELECT roadside_helpline FROM clubs WHERE id = ${clubId}`);
      return helpline ?? null;
    },

    insertRequest(request) {
      return db.queryRow(sql`
        INSERT INTO roadside_requests ${buildInsertion(request)}
        ON CONFLICT (id) DO UPDATE SET id = excluded.id
        RETURNING ${REQUEST_COLUMNS}`);
    },

    listRequests(clubId, userId, page) {
      return queryPage(db, page, {
        keySchema: timeAndIdKeySchema,
        getKey: (request: RoadsideRequest) => [request.createdAt, request.id],
        buildStatement: (lastKey) => sql`
          SELECT ${REQUEST_COLUMNS} FROM roadside_requests
          WHERE user_id = ${userId} AND club_id = ${clubId}
            ${lastKey ? sql`AND (created_at, id) < (${join(lastKey)})` : empty}
          ORDER BY created_at DESC, id DESC`,
      });
    },
  };
}
