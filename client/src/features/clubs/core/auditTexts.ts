import type { AuditAction, AuditEntry } from '@ghatline/domain/clubs/auditLog';

const FIELD_NAMES: Record<string, string> = {
  lat: 'city',
  lng: 'city',
  privacy: 'way of joining',
  joinQuestions: 'join questions',
  emblemId: 'emblem',
};

/** What the actor did, as the rest of a sentence that starts with their name. */
export function describeAuditAction({ action, targetName, details }: AuditEntry): string {
  const { role = 'member', previousRole = 'member', changedFields = [] } = details;
  const fieldNames = new Set(changedFields.map((field) => FIELD_NAMES[field] ?? field));
  const descriptions: Record<AuditAction, string> = {
    club_created: 'founded the club',
    club_edited: `changed the club’s ${[...fieldNames].join(', ')}`,
    invite_rotated: 'reset the invitation',
    roster_exported: 'exported the members',
    request_approved: `approved ${targetName}`,
    request_declined: `declined ${targetName}`,
    role_changed: `changed ${targetName} from ${previousRole} to ${role}`,
    member_joined: 'joined',
    member_left: 'left',
    member_removed: `removed ${targetName}`,
    member_banned: `banned ${targetName}`,
    member_unbanned: `unbanned ${targetName}`,
    announcement_posted: 'posted an announcement',
    announcement_pinned: 'pinned an announcement',
    announcement_unpinned: 'unpinned an announcement',
    announcement_deleted: 'deleted an announcement',
  };
  return descriptions[action];
}
