import { isActiveOrPending } from '@ghatline/domain/clubs/policy';
import type { ClubSummary } from '@ghatline/domain/clubs/schemas';

const NEARBY_RADIUS_KM = 150;

export interface DirectoryRow {
  club: ClubSummary;
  /** The heading of the section that this row starts. */
  sectionTitle?: string;
  isFirst: boolean;
  isLast: boolean;
}

export function excludeOwnClubs(clubs: ClubSummary[]): ClubSummary[] {
  return clubs.filter(({ membership }) => !isActiveOrPending(membership));
}

export function isNearbyClub({ distanceKm }: ClubSummary): boolean {
  return distanceKm !== null && distanceKm <= NEARBY_RADIUS_KM;
}

export function buildSectionRows(clubs: ClubSummary[], title?: string): DirectoryRow[] {
  return clubs.map((club, index) => ({
    club,
    sectionTitle: index === 0 ? title : undefined,
    isFirst: index === 0,
    isLast: index === clubs.length - 1,
  }));
}

/** The clubs that the rider can join, in sections by distance. */
export function buildDiscoveryRows(clubs: ClubSummary[]): DirectoryRow[] {
  const joinableClubs = excludeOwnClubs(clubs);
  const otherClubs = joinableClubs.filter((club) => !isNearbyClub(club));
  const isOriginKnown = otherClubs[0]?.distanceKm !== null;
  return [
    ...buildSectionRows(joinableClubs.filter(isNearbyClub), 'Nearby'),
    ...buildSectionRows(
      otherClubs,
      isOriginKnown ? `Over ${NEARBY_RADIUS_KM} km away` : 'All clubs',
    ),
  ];
}
