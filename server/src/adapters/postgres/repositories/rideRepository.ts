import type { RideRepository } from '../../../ports/repositories/RideRepository';
import type { QueryRunner } from '../queryRunner';

export function createRideRepository(db: QueryRunner): RideRepository {
  return {};
}
