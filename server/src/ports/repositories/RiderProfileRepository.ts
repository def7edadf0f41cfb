import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type { NearbyRider, RiderProfile } from '@ghatline/domain/profile/riders';
import type { User } from '@ghatline/domain/profile/schemas';

export type RiderProfileRecord = Omit<RiderProfile, 'bikes' | 'stats' | 'achievementCodes'> &
  Pick<User, 'visibility'>;

/** The coordinate is the centre of the rider's city, or null if that is not in the place index. */
export type NearbyRiderRecord = Omit<NearbyRider, 'distanceKm'> &
  (Coordinate | { lat: null; lng: null });

interface NearbyRiderFilter {
  viewerId: string;
  origin: Coordinate;
  /** Alternatives, if any: the name and city must contain every word of one of them. */
  searchTexts: string[];
}

/** Other riders as a viewer finds them. No method returns a deleted rider. */
export interface RiderProfileRepository {
  /** Checks no access. */
  findProfile(userId: string, viewerId: string): Promise<RiderProfileRecord | null>;
  /** The other riders for whom `canViewProfile` holds, by distance and then by name. */
  listNearbyRiders(filter: NearbyRiderFilter, page: PageInput): Promise<Page<NearbyRiderRecord>>;
}
