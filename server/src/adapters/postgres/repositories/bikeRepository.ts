import sql from 'sql-template-tag';
import type { BikeRepository } from '../../../ports/repositories/BikeRepository';
import { buildInsertion } from '../fragments';
import type { QueryRunner } from '../queryRunner';

const BIKE_COLUMNS = sql`id, user_id, make, model, year, reg_number, photo_url`;

export function createBikeRepository(db: QueryRunner): BikeRepository {
  return {
    listBikes(userId) {
      return db.queryRows(sql`
        SELECT ${BIKE_COLUMNS} FROM bikes WHERE user_id = ${userId} ORDER BY created_at`);
    },

    insertBike(userId, bike, createdAt) {
      return db.queryRow(sql`
        INSERT INTO bikes ${buildInsertion({ ...bike, userId, createdAt })}
        RETURNING ${BIKE_COLUMNS}`);
    },
  };
}
