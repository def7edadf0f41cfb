import { ApiError } from '@ghatline/domain/contract/errors';
import sql from 'sql-template-tag';
import type { UserRecord, UserRepository } from '../../../ports/repositories/UserRepository';
import { buildAssignments } from '../fragments';
import type { QueryRunner } from '../queryRunner';

const USER_COLUMNS = sql`id, phone, name, city, city_lat, city_lng, photo_id, photo_url,
  visibility, location_sharing, created_at`;

export function createUserRepository(db: QueryRunner): UserRepository {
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
      return db.queryRow(sql`
        SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
    },

    async updateUser(userId, changes) {
      const user = await db.queryOptionalRow<UserRecord>(sql`
        UPDATE users SET ${buildAssignments(changes)}
        WHERE id = ${userId} AND deletion_requested_at IS NULL
        RETURNING ${USER_COLUMNS}`);
      if (!user) throw new ApiError('UNAUTHENTICATED', `user ${userId} is deleted`);
      return user;
    },
  };
}
