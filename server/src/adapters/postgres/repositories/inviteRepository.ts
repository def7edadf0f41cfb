import sql from 'sql-template-tag';
import type { InviteRepository } from '../../../ports/repositories/InviteRepository';
import type { QueryRunner } from '../queryRunner';

const TARGET_COLUMNS = { club: sql`club_id`, ride: sql`ride_id` };

export function createInviteRepository(db: QueryRunner): InviteRepository {
  return {
    findTarget(code) {
      return db.queryOptionalRow(sql`
        SELECT CASE WHEN ride_id IS NULL THEN 'club' ELSE 'ride' END AS kind,
          coalesce(ride_id, club_id) AS id
        FROM invites WHERE code = ${code}`);
    },

    async findCode({ kind, id }) {
      const [code] = await db.queryValues<string>(sql`
        SELECT code FROM invites WHERE ${TARGET_COLUMNS[kind]} = ${id}`);
      return code ?? null;
    },

    async insertCode({ kind, id }, code) {
      await db.submitStatement(sql`
        INSERT INTO invites (code, ${TARGET_COLUMNS[kind]}) VALUES (${code}, ${id})
        ON CONFLICT DO NOTHING`);
    },

    async deleteCode({ kind, id }) {
      await db.submitStatement(sql`DELETE FROM invites WHERE ${TARGET_COLUMNS[kind]} = ${id}`);
    },
  };
}
