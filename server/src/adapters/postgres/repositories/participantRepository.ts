import type { ParticipantRepository } from '../../../ports/repositories/ParticipantRepository';
import type { QueryRunner } from '../queryRunner';

export function createParticipantRepository(db: QueryRunner): ParticipantRepository {
  return {};
}
