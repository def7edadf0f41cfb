import { ApiError } from '@ghatline/domain/contract/errors';
import sql, { type Sql } from 'sql-template-tag';
import type { UserRecord, UserRepository } from '../../../ports/repositories/UserRepository';
import { buildAssignments } from '../fragments';
import type { QueryRunner } from '../queryRunner';

const USER_COLUMNS = sql`id, phone, name, city, city_lat, city_lng, photo_id, photo_url,
  visibility, location_sharing, created_at`;

export function createUserRepository(db: QueryRunner): UserRepository {
  /** A request can be in flight while its caller's account is deleted. */
  async function queryActiveUser(userId: string, statement: Sql): Promise<UserRecord> {
    const user = await db.queryOptionalRow<UserRecord>(statement);
    if (!user) throw new ApiError('UNAUTHENTICATED', `user ${userId} is deleted`);
    return user;
  }

  return {
    findOrCreateUser(phone, now) {
      return db.queryRow(sql`
        INSERT INTO users (phone, created_at) VALUES (${phone}, ${now})
        ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
        RETURNING ${USER_COLUMNS}`);
    },

    getUser(userId) {
      return db.queryRow(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`);
    },

    lockUser(userId) {
      return queryActiveUser(
        userId,
        sql`
        SELECT ${USER_COLUMNS} FROM users
        WHERE id = ${userId} AND deletion_requested_at IS NULL FOR NO KEY UPDATE`,
      );
    },

    updateUser(userId, changes) {
      return queryActiveUser(
        userId,
        sql`
        UPDATE users SET ${buildAssignments(changes)}
        WHERE id = ${userId} AND deletion_requested_at IS NULL
        RETURNING ${USER_COLUMNS}`,
      );
    },
  };
}
