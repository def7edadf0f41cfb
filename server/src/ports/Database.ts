import type { ServerEvent } from './EventBus';
import type { AchievementRepository } from './repositories/AchievementRepository';
import type { AnnouncementRepository } from './repositories/AnnouncementRepository';
import type { AuditLogRepository } from './repositories/AuditLogRepository';
import type { BikeRepository } from './repositories/BikeRepository';
import type { ClubRepository } from './repositories/ClubRepository';
import type { DealRepository } from './repositories/DealRepository';
import type { DocumentRepository } from './repositories/DocumentRepository';
import type { EmergencyContactRepository } from './repositories/EmergencyContactRepository';
import type { ExpenseRepository } from './repositories/ExpenseRepository';
import type { InviteRepository } from './repositories/InviteRepository';
import type { MembershipRepository } from './repositories/MembershipRepository';
import type { NotificationRepository } from './repositories/NotificationRepository';
import type { ParticipantRepository } from './repositories/ParticipantRepository';
import type { PhotoRepository } from './repositories/PhotoRepository';
import type { PlaceRepository } from './repositories/PlaceRepository';
import type { PrivacyRepository } from './repositories/PrivacyRepository';
import type { PushRepository } from './repositories/PushRepository';
import type { RideRepository } from './repositories/RideRepository';
import type { RiderProfileRepository } from './repositories/RiderProfileRepository';
import type { RoadsideRepository } from './repositories/RoadsideRepository';
import type { SessionRepository } from './repositories/SessionRepository';
import type { SettlementRepository } from './repositories/SettlementRepository';
import type { SignInCodeRepository } from './repositories/SignInCodeRepository';
import type { SosRepository } from './repositories/SosRepository';
import type { TrackingRepository } from './repositories/TrackingRepository';
import type { UserRepository } from './repositories/UserRepository';

export interface Repositories {
  achievements: AchievementRepository;
  announcements: AnnouncementRepository;
  auditLog: AuditLogRepository;
  bikes: BikeRepository;
  clubs: ClubRepository;
  deals: DealRepository;
  documents: DocumentRepository;
  emergencyContacts: EmergencyContactRepository;
  expenses: ExpenseRepository;
  invites: InviteRepository;
  memberships: MembershipRepository;
  notifications: NotificationRepository;
  participants: ParticipantRepository;
  photos: PhotoRepository;
  places: PlaceRepository;
  privacy: PrivacyRepository;
  pushes: PushRepository;
  riderProfiles: RiderProfileRepository;
  rides: RideRepository;
  roadside: RoadsideRepository;
  sessions: SessionRepository;
  settlements: SettlementRepository;
  signInCodes: SignInCodeRepository;
  sos: SosRepository;
  tracking: TrackingRepository;
  users: UserRepository;
}

export interface JobOptions {
  /** The earliest time at which the job runs. The default is at once. */
  runAt?: Date;
  /** Replaces the waiting job that has the same key. */
  key?: string;
}

export interface JobReference<Payload> {
  name: string;
  maxAttempts?: number;
  run(dependencies: never, payload: Payload, attempt: never): Promise<void>;
}

/**
 * Statements that are started together share one round trip. A method without a result resolves
 * before its statement has run: later reads see its effect, and its failure fails the transaction.
 */
export interface Transaction extends Repositories {
  /** The `TimeSource` reading at the start of the transaction. */
  now: Date;
  /** Enqueues the job if, and only if, the transaction commits. */
  enqueueJob<Payload>(job: JobReference<Payload>, payload: Payload, options?: JobOptions): void;
  /** Publishes the event if, and only if, the transaction commits. Duplicates are merged. */
  publishEvent(event: ServerEvent): void;
}

/** Its own repositories run each statement outside a transaction, which suits reads. */
export interface Database extends Repositories {
  /** `work` runs again after a deadlock, so it must have no effect outside the transaction. */
  runInTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  checkConnection(): Promise<void>;
}
