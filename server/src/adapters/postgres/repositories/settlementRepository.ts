import type { SettlementRepository } from '../../../ports/repositories/SettlementRepository';
import type { QueryRunner } from '../queryRunner';

export function createSettlementRepository(db: QueryRunner): SettlementRepository {
  return {};
}
