import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type { Route, Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { RideFields } from '@ghatline/domain/rides/inputSchemas';
import type { RideAdmission } from '@ghatline/domain/rides/policy';
import type {
  Participant,
  PhoneVisibility,
  Ride,
  RideHeader,
  RideSummary,
} from '@ghatline/domain/rides/schemas';

/** A ride without its line and its participants. */
export type RideRecord = RideHeader &
  Pick<Ride, 'notes' | 'waypoints' | 'routeSource' | 'durationMinutes'>;

/** A ride's detail before the policy has removed what its viewer may not see. */
export interface RideDetailRecord extends Omit<Ride, 'participants' | 'viewer' | 'waitlistCount'> {
  viewer: RideHeader['viewer'];
  viewerBalanceMinor: number | null;
  participants: (Participant & { bikeId: string | null; phoneVisibility: PhoneVisibility })[];
}

/** Each field except `route` is stored in the column of the same name. */
export interface RideDraft extends Omit<RideFields, 'routePolyline'> {
  creatorId: string;
  seriesId: string | null;
  capacity: number;
  route: Route;
}

export type RideChanges = Partial<
  RideDraft & Pick<Ride, 'state' | 'cancelReason' | 'actualKm'> & { startedAt: Date; endedAt: Date }
>;

export interface RideFilter {
  scope: 'mine' | 'discover' | 'clubs' | 'history';
  viewerId: string;
  /** Planned rides that start after this time are upcoming, and the others are history. */
  expiryCutoff: Date;
  clubId?: string;
  /** Limits `discover` to the upcoming public rides that this rider has joined. */
  participantId?: string;
  /** Limits the public rides of `discover` to those that start in this area. */
  area?: { center: Coordinate; radiusKm: number };
}

/** No method checks access. `viewerId` only selects the ride's `viewer`. */
export interface RideRepository {
  /** Skips a ride whose id exists, and returns the number of inserted rides. */
  insertRides(drafts: (RideDraft & { id: string })[], now: Date): Promise<number>;
  /** Every update must have the same fields. */
  updateRides(...updates: (RideChanges & { id: string })[]): Promise<void>;
  /**
   * Serialises every change to a ride and its participants. Read the ride afterwards: a statement
   * that waited for a lock still sees the joined tables as they were before it waited.
   */
  lockRide(rideId: string): Promise<void>;
  /** Locks the user and then the ride. Returns false if the user is deleted or the ride is missing. */
  lockUserAndRide(userId: string, rideId: string): Promise<boolean>;
  /** Locks the open rides of clubs, of a ride's series or of a rider, and returns their ids. */
  lockOpenRides(
    owner: { clubIds: string[] } | { seriesRideId: string } | { userId: string },
  ): Promise<string[]>;
  findRide(rideId: string, viewerId: string | null): Promise<RideRecord | null>;
  findRideAdmission(rideId: string, viewerId: string): Promise<RideAdmission | null>;
  /** Ordered by start time. `isSignedUp` omits the rides that the viewer is not signed up for. */
  findRides(
    rideIds: string[],
    viewerId: string | null,
    filter?: { isSignedUp: true },
  ): Promise<RideRecord[]>;
  findRideDetail(rideId: string, viewerId: string): Promise<RideDetailRecord | null>;
  getRoute(rideId: string): Promise<Route>;
  findRouteByThumbnailId(id: string): Promise<{ waypoints: Waypoint[]; route: Route } | null>;
  listRides(filter: RideFilter, page: PageInput): Promise<Page<RideSummary>>;
}
