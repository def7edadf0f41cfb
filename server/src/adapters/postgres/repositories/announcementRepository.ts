import type { AnnouncementRepository } from '../../../ports/repositories/AnnouncementRepository';
import type { QueryRunner } from '../queryRunner';

export function createAnnouncementRepository(db: QueryRunner): AnnouncementRepository {
  return {};
}
