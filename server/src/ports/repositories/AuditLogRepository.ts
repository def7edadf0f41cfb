import type { AuditEntry } from '@ghatline/domain/clubs/auditLog';
import type { Page, PageInput } from '@ghatline/domain/common/paging';

export interface AuditDraft extends Pick<AuditEntry, 'action'> {
  /** One entry is written for each target, or a single entry without `targetIds`. */
  targetIds?: string[];
  details?: AuditEntry['details'];
}

export interface AuditLogRepository {
  insertEntries(clubId: string, actorId: string, draft: AuditDraft, now: Date): Promise<void>;
  listEntries(clubId: string, page: PageInput): Promise<Page<AuditEntry>>;
}
