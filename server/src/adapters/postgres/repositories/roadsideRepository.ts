import type { RoadsideRepository } from '../../../ports/repositories/RoadsideRepository';
import type { QueryRunner } from '../queryRunner';

export function createRoadsideRepository(db: QueryRunner): RoadsideRepository {
  return {};
}
