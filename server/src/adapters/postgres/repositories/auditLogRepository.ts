import type { AuditLogRepository } from '../../../ports/repositories/AuditLogRepository';
import type { QueryRunner } from '../queryRunner';

export function createAuditLogRepository(db: QueryRunner): AuditLogRepository {
  return {};
}
