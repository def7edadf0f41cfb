import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type {
  Participant,
  ParticipantStatus,
  Ride,
  RideRequest,
  RideViewer,
} from '@ghatline/domain/rides/schemas';

/** It has the fields of a viewer, so the policy can be asked about any participant. */
export interface ParticipantRecord extends RideViewer {
  name: string;
  status: ParticipantStatus;
}

export type ParticipantChanges = Partial<
  Pick<
    Participant,
    'role' | 'hasPillion' | 'isCheckedIn' | 'isAbsent' | 'sharing' | 'hasFinished'
  > &
    Pick<Ride['viewer'], 'bikeId' | 'phoneVisibility' | 'needsApproval'> & {
      status: 'left';
      hasDeclinedSharing: boolean;
    }
>;

/** Every change needs the ride's lock. */
export interface ParticipantRepository {
  /** A rider who returns keeps their participant number and goes to the end of the order. */
  upsertParticipant(
    rideId: string,
    participant: Pick<Participant, 'userId' | 'status' | 'role'>,
    now: Date,
  ): Promise<void>;
  /** Moves the riders to the end of the order, in the sequence of `userIds`. */
  moveParticipants(
    rideId: string,
    userIds: string[],
    status: 'joined' | 'waitlisted',
  ): Promise<void>;
  updateParticipants(rideId: string, userIds: string[], changes: ParticipantChanges): Promise<void>;
  /** The joined, waitlisted and pending riders, in order of arrival. */
  listParticipants(rideId: string): Promise<ParticipantRecord[]>;
  listRequests(rideId: string, page: PageInput): Promise<Page<RideRequest>>;
  /** The participants, and the club's members with one of `clubRoles` unless the ride is private. */
  listAudienceIds(rideId: string, clubRoles: RideViewer['clubRole'][]): Promise<string[]>;
  /** The club's upcoming and active rides on which the rider holds a slot. */
  countUpcomingClubRides(clubId: string, userId: string, now: Date): Promise<number>;
  /** Counts one SMS for each of `userIds` who is below `maxCount`, and returns those riders. */
  reserveSms(rideId: string, userIds: string[], maxCount: number): Promise<string[]>;
}
