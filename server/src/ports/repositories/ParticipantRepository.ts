import type { ClubRole, Membership } from '@ghatline/domain/clubs/membership';
import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type { RosterEntry } from '@ghatline/domain/rides/roster';
import type { Participant, Ride, RideRequest } from '@ghatline/domain/rides/schemas';

export interface ParticipantKey {
  rideId: string;
  userId: string;
}

export type ParticipantRecord = RosterEntry & ParticipantKey;

type ParticipantChanges = Partial<
  Pick<Participant, 'hasPillion' | 'isCheckedIn' | 'sharing' | 'hasFinished'> &
    Pick<Ride['viewer'], 'bikeId' | 'phoneVisibility'> & { hasDeclinedSharing: boolean }
>;

/** Every change needs the ride's lock. */
export interface ParticipantRepository {
  /**
   * A rider whose status changes goes to the end of the order, in the sequence of `records`. One who
   * returns keeps their participant number. Only one of each ride's records may be new.
   */
  upsertParticipants(records: ParticipantRecord[], now: Date): Promise<void>;
  updateParticipants(rideId: string, userIds: string[], changes: ParticipantChanges): Promise<void>;
  /** The joined, waitlisted and pending riders, in order of arrival. */
  listParticipants(...rideIds: string[]): Promise<ParticipantRecord[]>;
  /** The memberships that those riders have in their ride's club. */
  listMemberships(rideIds: string[]): Promise<(ParticipantKey & Membership)[]>;
  listRequests(rideId: string, page: PageInput): Promise<Page<RideRequest>>;
  /** The participants, and the club's members with one of `clubRoles` unless the ride is private. */
  listAudienceIds(rideId: string, clubRoles: ClubRole[]): Promise<string[]>;
  /** The club's upcoming and active rides on which the rider holds a slot. */
  countUpcomingClubRides(clubId: string, userId: string, now: Date): Promise<number>;
  /** Counts one SMS for each of `userIds` who is below `maxCount`, and returns those riders. */
  reserveSms(rideId: string, userIds: string[], maxCount: number): Promise<string[]>;
}
