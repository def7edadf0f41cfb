import type { PrivacyRepository } from '../../../ports/repositories/PrivacyRepository';
import type { QueryRunner } from '../queryRunner';

export function createPrivacyRepository(db: QueryRunner): PrivacyRepository {
  return {};
}
