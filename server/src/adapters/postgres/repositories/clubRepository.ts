import type { ClubRepository } from '../../../ports/repositories/ClubRepository';
import type { QueryRunner } from '../queryRunner';

export function createClubRepository(db: QueryRunner): ClubRepository {
  return {};
}
