import type { AchievementCode } from '@ghatline/domain/profile/schemas';
import type { RideState } from '@ghatline/domain/rides/schemas';
import type { RideTotals } from '@ghatline/domain/tracking/achievements';
import type { RideTimeline } from '@ghatline/domain/tracking/completion';
import type { Fix } from '@ghatline/domain/tracking/pings';
import type { CreditedRide } from '@ghatline/domain/tracking/stats';
import type { TrackingStatus } from '@ghatline/domain/tracking/status';
import type { ParticipantKey } from './ParticipantRepository';

export interface ReceivedPing extends Fix {
  /** By the server's clock. */
  receivedAtMs: number;
}

export interface LiveRosterEntry {
  userId: string;
  participantNumber: number;
  rideState: RideState;
  sharing: boolean;
  lastPing: ReceivedPing | null;
  pingDistanceKm: number;
}

export interface PingRecord extends Pick<
  LiveRosterEntry,
  'userId' | 'lastPing' | 'pingDistanceKm'
> {
  rideId: string;
}

/** A ride is credited to its joined riders who were not marked absent. */
export interface TrackingRepository {
  /** The joined riders. */
  listRoster(rideId: string): Promise<LiveRosterEntry[]>;
  listActiveRideIds(userId: string): Promise<string[]>;
  getStatus(rideId: string, userId: string): Promise<TrackingStatus>;
  /** Turns sharing on, unless the rider's privacy setting or their choice in this ride forbids it. */
  beginSharing(rideId: string, userId: string): Promise<void>;
  /** Turns sharing off and erases the last ping. Returns those who were sharing. */
  clearSharing(keys: ParticipantKey[]): Promise<(ParticipantKey & { participantNumber: number })[]>;
  /** Like `clearSharing`, for everyone on the rides. */
  clearAllSharing(rideIds: string[]): Promise<void>;
  /** Skips those of `userIds` who have not joined the ride. */
  markAbsent(rideId: string, userIds: string[]): Promise<void>;
  /**
   * Saves the records and their rides' `lastPingAt` in one statement. It skips locked rows, so it
   * can neither wait nor deadlock, and returns the number of records that it saved.
   */
  savePings(records: PingRecord[]): Promise<number>;
  /** Returns false if the stored distance was already at least `distanceKm`. */
  raiseDistance(rideId: string, userId: string, distanceKm: number): Promise<boolean>;
  /** The active rides whose last ping, or else whose start, is not after `cutoff`. */
  listIdleRideIds(cutoff: Date): Promise<string[]>;
  /** For a ride that has started. `endedAt` is `now` while it is active. */
  getTimeline(rideId: string, now: Date): Promise<RideTimeline>;
  listCreditedRiders(rideIds: string[]): Promise<(ParticipantKey & { distanceKm: number })[]>;
  listCreditedRides(userId: string): Promise<CreditedRide[]>;
  listRideTotals(
    userIds: string[],
  ): Promise<(RideTotals & { userId: string; earnedCodes: AchievementCode[] })[]>;
}
