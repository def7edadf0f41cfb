import type { User } from './schemas';

interface ProfileAccess extends Pick<User, 'id' | 'visibility'> {
  /** The clubs in which both the owner and the viewer are active members. */
  sharedClubNames: string[];
}

export function canViewProfile(owner: ProfileAccess, viewerId: string): boolean {
  if (owner.id === viewerId || owner.visibility === 'public') return true;
  return owner.visibility === 'clubs' && owner.sharedClubNames.length > 0;
}
