import type { Club } from '../clubs/schemas';

export function canUseRoadside(club: Pick<Club, 'roadsideEligible' | 'membership'>): boolean {
  return club.roadsideEligible && club.membership?.status === 'active';
}
