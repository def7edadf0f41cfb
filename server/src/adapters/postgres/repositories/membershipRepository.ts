import type { MembershipRepository } from '../../../ports/repositories/MembershipRepository';
import type { QueryRunner } from '../queryRunner';

export function createMembershipRepository(db: QueryRunner): MembershipRepository {
  return {};
}
