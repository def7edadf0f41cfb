import type { DealRepository } from '../../../ports/repositories/DealRepository';
import type { QueryRunner } from '../queryRunner';

export function createDealRepository(db: QueryRunner): DealRepository {
  return {};
}
