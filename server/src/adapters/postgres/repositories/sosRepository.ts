import type { SosRepository } from '../../../ports/repositories/SosRepository';
import type { QueryRunner } from '../queryRunner';

export function createSosRepository(db: QueryRunner): SosRepository {
  return {};
}
