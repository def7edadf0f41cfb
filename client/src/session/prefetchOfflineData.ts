import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import type { ClubSummary } from '@ghatline/domain/clubs/schemas';
import { MAX_PAGE_SIZE, type Page } from '@ghatline/domain/common/paging';
import { DAY_MS, getElapsedMs, WEEK_MS } from '@ghatline/domain/common/time';
import type { Route } from '@ghatline/domain/maps/routeSchemas';
import { hasJoinedRide, isRideOpen } from '@ghatline/domain/rides/policy';
import type { RideSummary } from '@ghatline/domain/rides/schemas';
import type { QueryKey } from '@tanstack/react-query';
import { isAccessError } from '../api/errorPredicates';
import { queryClient } from '../api/queryClient';
import { createInfiniteQueryOptions, createQueryOptions } from '../api/queryOptions';
import { getServerTimeMs } from '../api/serverClock';
import { prefetchThumbnails } from '../features/maps/thumbnailVariants';
import type { Ports } from '../ports/Ports';

/** Expenses are still added on the way home from a long tour. */
const PAST_RIDE_WINDOW_MS = 4 * WEEK_MS;
/** A large club changes often, and its roster is rarely needed without a signal. */
const MAX_ROSTER_AGE_MS = DAY_MS;
/** As many as Home shows. */
const THUMBNAIL_RIDE_COUNT = 3;

export type Resource = 'club' | 'ride' | 'expenses';

interface PrefetchContext extends Pick<Ports, 'apiClient' | 'serverUrl'> {
  /** A copy from before this time is fetched again. Without `id`, it is the time for a list. */
  getChangeTimeMs: (resource: Resource, id?: string) => number;
}

/** Any change invalidates the whole cache, so only a `static` copy is spared another download. */
function withFreshness<Options extends { queryKey: QueryKey }>(
  options: Options,
  changeTimeMs: number,
): Options & { staleTime: 0 | 'static' } {
  const fetchTimeMs = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
  return { ...options, staleTime: fetchTimeMs > changeTimeMs ? 'static' : 0 };
}

function prefetchLedger(
  { apiClient, getChangeTimeMs }: PrefetchContext,
  rideId: string,
): Promise<unknown> {
  const options = createQueryOptions(apiClient, 'getLedger', { rideId });
  const changeTimeMs = Math.max(
    getChangeTimeMs('ride', rideId),
    getChangeTimeMs('expenses', rideId),
  );
  return queryClient.query(withFreshness(options, changeTimeMs));
}

async function prefetchRide(context: PrefetchContext, rideId: string): Promise<void> {
  const { apiClient, getChangeTimeMs } = context;
  const rideOptions = createQueryOptions(apiClient, 'getRide', { rideId });
  const ride = await queryClient.query(withFreshness(rideOptions, getChangeTimeMs('ride', rideId)));
  await prefetchLedger(context, rideId);
  if (ride.state === 'completed') {
    const options = createQueryOptions(apiClient, 'getRideCompletion', { rideId });
    await queryClient.query(withFreshness(options, 0));
  } else if (isRideOpen(ride)) {
    const options = createQueryOptions(apiClient, 'getRideRoute', { rideId });
    const cachedRoute = queryClient.getQueryData<Route>(options.queryKey);
    if (cachedRoute?.routePolyline !== ride.routePolyline)
      await queryClient.query({ ...options, staleTime: 0 });
  }
}

async function prefetchClub(
  { apiClient, getChangeTimeMs }: PrefetchContext,
  clubId: string,
): Promise<void> {
  const changeTimeMs = getChangeTimeMs('club', clubId);
  const club = createQueryOptions(apiClient, 'getClub', { clubId });
  const milestones = createQueryOptions(apiClient, 'listClubMilestones', { clubId });
  const rides = createInfiniteQueryOptions(apiClient, 'listRides', { clubId });
  const members = createInfiniteQueryOptions(apiClient, 'listClubMembers', {
    clubId,
    limit: MAX_PAGE_SIZE,
  });
  await queryClient.query(withFreshness(club, changeTimeMs));
  await queryClient.infiniteQuery(withFreshness(rides, changeTimeMs));
  await queryClient.infiniteQuery(withFreshness(members, changeTimeMs - MAX_ROSTER_AGE_MS));
  await queryClient.query(withFreshness(milestones, changeTimeMs - MAX_ROSTER_AGE_MS));
}

async function listJoinedRides(
  { apiClient, getChangeTimeMs }: PrefetchContext,
  scope: 'mine' | 'history',
): Promise<RideSummary[]> {
  const options = createInfiniteQueryOptions(apiClient, 'listRides', { scope });
  const { pages } = await queryClient.infiniteQuery(
    withFreshness(options, getChangeTimeMs('ride')),
  );
  return (pages[0] as Page<RideSummary>).items.filter(hasJoinedRide);
}

/** A cached list can name a ride or club that the rider has since lost access to. */
function ignoreAccessError(error: unknown): void {
  if (!isAccessError(error)) throw error;
}

/**
 * Downloads the rider's rides, expenses and clubs, the most urgent first. It sends one request at
 * a time, which leaves a weak connection to the open screen, and rejects at the first failure.
 */
export async function prefetchOfflineData(context: PrefetchContext): Promise<void> {
  const { apiClient, serverUrl, getChangeTimeMs } = context;
  const limit = MAX_PAGE_SIZE;

  const upcomingRides = await listJoinedRides(context, 'mine');
  for (const { id } of upcomingRides) await prefetchRide(context, id).catch(ignoreAccessError);

  const clubOptions = createInfiniteQueryOptions(apiClient, 'listClubs', { scope: 'mine', limit });
  const clubs = await queryClient.infiniteQuery(
    withFreshness(clubOptions, getChangeTimeMs('club')),
  );
  for (const { id, membership } of (clubs.pages[0] as Page<ClubSummary>).items) {
    if (hasClubPermission(membership, 'viewRides'))
      await prefetchClub(context, id).catch(ignoreAccessError);
  }

  for (const { id, startAt } of await listJoinedRides(context, 'history')) {
    if (getElapsedMs(startAt, getServerTimeMs()) < PAST_RIDE_WINDOW_MS)
      await prefetchRide(context, id).catch(ignoreAccessError);
  }
  const balanceOptions = createQueryOptions(apiClient, 'listOwnBalances', { limit });
  const balances = await queryClient.query(
    withFreshness(balanceOptions, getChangeTimeMs('expenses')),
  );
  for (const { rideId, balanceMinor } of balances.items) {
    if (balanceMinor !== 0) await prefetchLedger(context, rideId).catch(ignoreAccessError);
  }

  const nextRides = upcomingRides.slice(0, THUMBNAIL_RIDE_COUNT);
  void prefetchThumbnails(nextRides.map(({ thumbnailUrl }) => serverUrl + thumbnailUrl));
}
