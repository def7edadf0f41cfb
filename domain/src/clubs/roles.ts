import type { ClubRole } from './membership';

interface RoleText {
  label: string;
  /** Completes "You're ..." and "Make Kiran ...". */
  nounPhrase: string;
  description: string;
}

export const CLUB_ROLE_TEXTS: Record<ClubRole, RoleText> = {
  admin: {
    label: 'Admin',
    nounPhrase: 'an admin',
    description: 'Manages members, roles and rides',
  },
  lead: {
    label: 'Lead',
    nounPhrase: 'a lead',
    description: 'Leads club rides, posts announcements',
  },
  member: {
    label: 'Member',
    nounPhrase: 'a member',
    description: 'Joins club rides, invites riders',
  },
};
