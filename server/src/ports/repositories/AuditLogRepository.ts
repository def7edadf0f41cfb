import type { AuditEntry } from '@ghatline/domain/clubs/auditLog';
import type { Page, PageInput } from '@ghatline/domain/common/paging';

export interface AuditDraft extends Pick<AuditEntry, 'action'> {
  clubId: string;
  targetId?: string;
  details?: AuditEntry['details'];
}

export interface AuditLogRepository {
  insertEntries(actorId: string, drafts: AuditDraft[], now: Date): Promise<void>;
  listEntries(clubId: string, page: PageInput): Promise<Page<AuditEntry>>;
}
