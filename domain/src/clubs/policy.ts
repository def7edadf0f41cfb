import type { ClubRole, Membership, MembershipStatus, OwnMembership } from './membership';
import type { Announcement, ClubPrivacy } from './schemas';

const ROLES_BY_PERMISSION = {
  viewRoster: ['admin', 'lead', 'member'],
  viewRides: ['admin', 'lead', 'member'],
  viewAnnouncements: ['admin', 'lead', 'member'],
  shareInvite: ['admin', 'lead', 'member'],
  leadRides: ['admin', 'lead'],
  postAnnouncements: ['admin', 'lead'],
  /** Decide requests, change roles, remove, ban, and read answers and shown phone numbers. */
  manageMembers: ['admin'],
  /** Edit, delete, rotate the invitation, export the roster and read the audit log. */
  manageClub: ['admin'],
} satisfies Record<string, ClubRole[]>;

export type ClubPermission = keyof typeof ROLES_BY_PERMISSION;

/** A rider whose membership is not active is an outsider, and has no permission. */
export function hasClubPermission(
  membership: Membership | null | undefined,
  permission: ClubPermission,
): boolean {
  const roles: ClubRole[] = ROLES_BY_PERMISSION[permission];
  return membership?.status === 'active' && roles.includes(membership.role);
}

/** The status that asking to join leads to, with or without an invitation. */
export function getStatusAfterJoin(
  privacy: ClubPrivacy,
  membership: Pick<OwnMembership, 'status' | 'wasRemoved'> | null,
): Extract<MembershipStatus, 'active' | 'pending' | 'banned'> {
  if (membership?.status === 'active' || membership?.status === 'banned') return membership.status;
  return privacy === 'approval' || membership?.wasRemoved ? 'pending' : 'active';
}

export function isActiveOrPending(membership: Membership | null): boolean {
  return membership?.status === 'active' || membership?.status === 'pending';
}

export function canDeleteAnnouncement(
  membership: Membership | null,
  userId: string,
  { authorId }: Announcement,
): boolean {
  return hasClubPermission(membership, authorId === userId ? 'postAnnouncements' : 'manageClub');
}
