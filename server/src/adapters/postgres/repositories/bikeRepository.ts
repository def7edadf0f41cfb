import type { BikeRepository } from '../../../ports/repositories/BikeRepository';
import type { QueryRunner } from '../queryRunner';

export function createBikeRepository(db: QueryRunner): BikeRepository {
  return {};
}
