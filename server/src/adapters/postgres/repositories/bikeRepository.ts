import sql from 'sql-template-tag';
import type { BikeRepository } from '../../../ports/repositories/BikeRepository';
import { buildAssignments, buildInsertion } from '../fragments';
import type { QueryRunner } from '../queryRunner';

const BIKE_COLUMNS = sql`id, user_id, make, model, year, reg_number, photo_id, photo_url`;

export function createBikeRepository(db: QueryRunner): BikeRepository {
  return {
    listBikes(userId) {
      return db.queryRows(sql`
        SELECT ${BIKE_COLUMNS} FROM bikes WHERE user_id = ${userId} ORDER BY created_at`);
    },

    insertBike(userId, bike, createdAt) {
      return db.queryOptionalRow(sql`
        INSERT INTO bikes ${buildInsertion({ ...bike, userId, createdAt })}
        ON CONFLICT (id) DO NOTHING
        RETURNING ${BIKE_COLUMNS}`);
    },

    lockBike(userId, bikeId) {
      return db.queryOptionalRow(sql`
        SELECT ${BIKE_COLUMNS} FROM bikes WHERE id = ${bikeId} AND user_id = ${userId}
        FOR NO KEY UPDATE`);
    },

    updateBike(bikeId, changes) {
      return db.queryRow(sql`
        UPDATE bikes SET ${buildAssignments(changes)} WHERE id = ${bikeId}
        RETURNING ${BIKE_COLUMNS}`);
    },

    async deleteBike(bikeId) {
      await db.submitStatement(sql`DELETE FROM bikes WHERE id = ${bikeId}`);
    },
  };
}
