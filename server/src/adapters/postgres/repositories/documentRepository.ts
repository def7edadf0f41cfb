import type { DocumentRepository } from '../../../ports/repositories/DocumentRepository';
import type { QueryRunner } from '../queryRunner';

export function createDocumentRepository(db: QueryRunner): DocumentRepository {
  return {};
}
