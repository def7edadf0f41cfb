import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Repositories } from '../../ports/Database';

/** Orders a list for a rider whose position and city are both unknown. */
export const DEFAULT_SEARCH_ORIGIN: Coordinate = { lat: 21.15, lng: 79.09 };

/** Where "nearby" is measured from: the given position, else the centre of the rider's city. */
export async function findSearchOrigin(
  { users }: Repositories,
  userId: string,
  { lat, lng }: Partial<Coordinate>,
): Promise<Coordinate | null> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  const { cityLat, cityLng } = await users.getUser(userId);
  return cityLat === null || cityLng === null ? null : { lat: cityLat, lng: cityLng };
}
