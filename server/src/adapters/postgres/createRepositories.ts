import type { Repositories } from '../../ports/Database';
import type { QueryRunner } from './queryRunner';
import { createAchievementRepository } from './repositories/achievementRepository';
import { createAnnouncementRepository } from './repositories/announcementRepository';
import { createAuditLogRepository } from './repositories/auditLogRepository';
import { createBikeRepository } from './repositories/bikeRepository';
import { createClubRepository } from './repositories/clubRepository';
import { createDealRepository } from './repositories/dealRepository';
import { createDocumentRepository } from './repositories/documentRepository';
import { createEmergencyContactRepository } from './repositories/emergencyContactRepository';
import { createExpenseRepository } from './repositories/expenseRepository';
import { createInviteRepository } from './repositories/inviteRepository';
import { createMembershipRepository } from './repositories/membershipRepository';
import { createNotificationRepository } from './repositories/notificationRepository';
import { createParticipantRepository } from './repositories/participantRepository';
import { createPhotoRepository } from './repositories/photoRepository';
import { createPlaceRepository } from './repositories/placeRepository';
import { createPrivacyRepository } from './repositories/privacyRepository';
import { createPushRepository } from './repositories/pushRepository';
import { createRideRepository } from './repositories/rideRepository';
import { createRiderProfileRepository } from './repositories/riderProfileRepository';
import { createRoadsideRepository } from './repositories/roadsideRepository';
import { createSessionRepository } from './repositories/sessionRepository';
import { createSettlementRepository } from './repositories/settlementRepository';
import { createSignInCodeRepository } from './repositories/signInCodeRepository';
import { createSosRepository } from './repositories/sosRepository';
import { createTrackingRepository } from './repositories/trackingRepository';
import { createUserRepository } from './repositories/userRepository';

export function createRepositories(db: QueryRunner): Repositories {
  return {
    achievements: createAchievementRepository(db),
    announcements: createAnnouncementRepository(db),
    auditLog: createAuditLogRepository(db),
    bikes: createBikeRepository(db),
    clubs: createClubRepository(db),
    deals: createDealRepository(db),
    documents: createDocumentRepository(db),
    emergencyContacts: createEmergencyContactRepository(db),
    expenses: createExpenseRepository(db),
    invites: createInviteRepository(db),
    memberships: createMembershipRepository(db),
    notifications: createNotificationRepository(db),
    participants: createParticipantRepository(db),
    photos: createPhotoRepository(db),
    places: createPlaceRepository(db),
    privacy: createPrivacyRepository(db),
    pushes: createPushRepository(db),
    riderProfiles: createRiderProfileRepository(db),
    rides: createRideRepository(db),
    roadside: createRoadsideRepository(db),
    sessions: createSessionRepository(db),
    settlements: createSettlementRepository(db),
    signInCodes: createSignInCodeRepository(db),
    sos: createSosRepository(db),
    tracking: createTrackingRepository(db),
    users: createUserRepository(db),
  };
}
