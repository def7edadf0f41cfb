import sql from 'sql-template-tag';
import type { UserRepository } from '../../../ports/repositories/UserRepository';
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

    updateUser(userId, changes) {
      return db.queryRow(sql`
        UPDATE users SET ${buildAssignments(changes)} WHERE id = ${userId}
        RETURNING ${USER_COLUMNS}`);
    },
  };
}
