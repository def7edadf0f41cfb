import type { PlaceRepository } from '../../../ports/repositories/PlaceRepository';
import type { QueryRunner } from '../queryRunner';

export function createPlaceRepository(db: QueryRunner): PlaceRepository {
  return {};
}
