import type { Membership, OwnMembership } from '@ghatline/domain/clubs/membership';
import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import type { Page } from '@ghatline/domain/common/paging';
import type { Repositories } from '../../ports/Database';
import type {
  ClubListItem,
  ClubListQuery,
  ClubRecord,
} from '../../ports/repositories/ClubRepository';
import type { UseCase } from '../common/UseCase';
import { resolveCity } from '../maps/places/resolveCity';
import { DEFAULT_SEARCH_ORIGIN, findSearchOrigin } from '../profile/searchOrigin';
import { authorizeClubRead, requireClub } from './clubAccess';

function getVisiblePendingCount(pendingCount: number, membership: Membership | null): number {
  return hasClubPermission(membership, 'manageMembers') ? pendingCount : 0;
}

/** The club as the holder of `membership` may see it. */
export async function buildClubView(
  { announcements }: Repositories,
  club: ClubRecord,
  membership: OwnMembership | null,
): Promise<Club> {
  return {
    ...club,
    membership: membership?.status === 'left' ? null : membership,
    pendingCount: getVisiblePendingCount(club.pendingCount, membership),
    pinnedAnnouncement: hasClubPermission(membership, 'viewAnnouncements')
      ? await announcements.findPinnedAnnouncement(club.id)
      : null,
  };
}

export async function loadClub(
  repositories: Repositories,
  clubId: string,
  viewerId: string | null,
): Promise<Club> {
  const club = requireClub(await repositories.clubs.findClub(clubId), clubId);
  const membership = viewerId
    ? await repositories.memberships.findMembership(clubId, viewerId)
    : null;
  return buildClubView(repositories, club, membership);
}

export const getClub: UseCase<'getClub'> = ({ database }, { clubId }, { userId }) =>
  loadClub(database, clubId, userId);

/** Reads `text` as typed, else as another name of a city ("Bangalore"), else as misspelt. */
async function searchClubs(
  { clubs, places }: Repositories,
  query: ClubListQuery,
  text: string,
): Promise<Page<ClubListItem>> {
  if (await clubs.hasMatchingClub(text)) return clubs.listNearestClubs(query, text);
  const city = await resolveCity(places, text);
  if (city && (await clubs.hasMatchingClub(city.label))) {
    return clubs.listNearestClubs(query, city.label);
  }
  return clubs.listSimilarClubs(query, text);
}

export const listClubs: UseCase<'listClubs'> = async (
  { database },
  { scope, q, lat, lng, ...page },
  { userId },
) => {
  const { clubs } = database;
  const origin = scope === 'mine' ? null : await findSearchOrigin(database, userId, { lat, lng });
  const query = { ...page, userId, origin: origin ?? DEFAULT_SEARCH_ORIGIN };
  const { items, nextCursor } =
    scope === 'mine'
      ? await clubs.listOwnClubs(query, q)
      : await (q ? searchClubs(database, query, q) : clubs.listNearestClubs(query));
  return {
    nextCursor,
    items: items.map((club) => ({
      ...club,
      pendingCount: getVisiblePendingCount(club.pendingCount, club.membership),
      distanceKm: origin && Math.round(calculateDistanceKm(origin, club) * 10) / 10,
    })),
  };
};

export const listAuditEntries: UseCase<'listAuditEntries'> = async (
  { database },
  { clubId, ...page },
  { userId: actorId },
) => {
  await authorizeClubRead(database, { clubId, actorId, permission: 'manageClub' });
  return database.auditLog.listEntries(clubId, page);
};
