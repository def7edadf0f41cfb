import { keepPreviousData } from '@tanstack/react-query';
import { type ApiInfiniteQuery, useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { useNearbyCoordinate } from '../../location/hooks/useNearbyCoordinate';

/** Clubs that match `searchText`, or all clubs from the nearest when it is empty. */
export function useClubDiscovery(searchText = ''): ApiInfiniteQuery<'listClubs'> {
  return useApiInfiniteQuery(
    'listClubs',
    { scope: 'discover', q: searchText || undefined, ...useNearbyCoordinate() },
    { placeholderData: keepPreviousData },
  );
}
