import type { AuditEntry } from '@ghatline/domain/clubs/auditLog';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { AuditLogRepository } from '../../../ports/repositories/AuditLogRepository';
import { includeIf } from '../fragments';
import { queryPage } from '../paging';
import type { QueryRunner } from '../queryRunner';

export function createAuditLogRepository(db: QueryRunner): AuditLogRepository {
  return {
    async insertEntries(actorId, drafts, now) {
      await db.submitStatement(sql`
        INSERT INTO audit_entries (club_id, actor_id, action, target_id, details, created_at)
        SELECT "clubId", ${actorId}, action, "targetId", coalesce(details, '{}'), ${now}
        FROM json_to_recordset(${JSON.stringify(drafts)})
          AS ("clubId" uuid, action text, "targetId" uuid, details jsonb)`);
    },

    listEntries(clubId, page) {
      return queryPage(db, page, {
        keySchema: z.int().positive(),
        getKey: (row: AuditEntry) => row.id,
        buildStatement: (lastId) => sql`
          SELECT entries.id, action, actor_id, actors.name AS actor_name, target_id,
            targets.name AS target_name, details, entries.created_at
          FROM audit_entries AS entries
            JOIN users AS actors ON actors.id = actor_id
            LEFT JOIN users AS targets ON targets.id = target_id
          WHERE club_id = ${clubId} ${includeIf(lastId, sql`AND entries.id < ${lastId}`)}
          ORDER BY entries.id DESC`,
      });
    },
  };
}
