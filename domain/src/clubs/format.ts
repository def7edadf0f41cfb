import { formatCount } from '../common/format';
import type { Club, ClubPrivacy } from './schemas';

export const CLUB_PRIVACY_LABELS: Record<ClubPrivacy, string> = {
  open: 'Open to all',
  approval: 'Ask to join',
};

/** "58 members · Open to all" */
export function formatClubFacts(club: Pick<Club, 'memberCount' | 'privacy'>): string {
  return `${formatCount(club.memberCount, 'member')} · ${CLUB_PRIVACY_LABELS[club.privacy]}`;
}
