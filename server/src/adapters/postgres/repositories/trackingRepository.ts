import type { TrackingRepository } from '../../../ports/repositories/TrackingRepository';
import type { QueryRunner } from '../queryRunner';

export function createTrackingRepository(db: QueryRunner): TrackingRepository {
  return {};
}
