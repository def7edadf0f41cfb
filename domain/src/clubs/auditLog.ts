import { z } from 'zod';
import { clubRoleSchema } from './membership';

const auditActionSchema = z.enum([
  'club_created',
  'club_edited',
  'invite_rotated',
  'roster_exported',
  'request_approved',
  'request_declined',
  'role_changed',
  'member_joined',
  'member_left',
  'member_removed',
  'member_banned',
  'member_unbanned',
  'announcement_posted',
  'announcement_pinned',
  'announcement_unpinned',
  'announcement_deleted',
]);

export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEntrySchema = z.object({
  id: z.number(),
  action: auditActionSchema,
  actorId: z.string(),
  actorName: z.string(),
  targetId: z.string().nullable(),
  targetName: z.string().nullable(),
  details: z.object({
    previousRole: clubRoleSchema.optional(),
    role: clubRoleSchema.optional(),
    changedFields: z.array(z.string()).optional(),
  }),
  createdAt: z.string(),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
