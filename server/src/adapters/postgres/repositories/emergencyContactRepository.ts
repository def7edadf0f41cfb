import type { EmergencyContactRepository } from '../../../ports/repositories/EmergencyContactRepository';
import type { QueryRunner } from '../queryRunner';

export function createEmergencyContactRepository(db: QueryRunner): EmergencyContactRepository {
  return {};
}
