import type { InviteRepository } from '../../../ports/repositories/InviteRepository';
import type { QueryRunner } from '../queryRunner';

export function createInviteRepository(db: QueryRunner): InviteRepository {
  return {};
}
