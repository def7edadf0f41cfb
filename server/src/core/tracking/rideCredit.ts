import { formatCount, formatKilometres } from '@ghatline/domain/common/format';
import { achievementCodeSchema } from '@ghatline/domain/profile/schemas';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import { ACHIEVEMENTS, isAchievementSatisfied } from '@ghatline/domain/tracking/achievements';
import { calculateActualKm } from '@ghatline/domain/tracking/distance';
import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import type { ParticipantKey } from '../../ports/repositories/ParticipantRepository';
import { creditClubs } from '../clubs/milestones';
import { awaitInOrder } from '../common/awaitInOrder';
import { notifyUsers } from '../notifications/notifyUsers';
import { publishParticipantChange } from '../rides/rideEvents';

export interface RideCredit {
  ride: RideHeader;
  /** The ride's own distance, not the sum over its riders. */
  actualKm: number;
  /** The joined riders who were not marked absent. */
  userIds: string[];
}

export async function loadRideCredits(
  { tracking }: Transaction,
  rides: RideHeader[],
): Promise<RideCredit[]> {
  const allRiders = await tracking.listCreditedRiders(rides.map(({ id }) => id));
  return rides.map((ride) => {
    const riders = allRiders.filter(({ rideId }) => rideId === ride.id);
    const actualKm = calculateActualKm(riders.map(({ distanceKm }) => distanceKm));
    return { ride, actualKm, userIds: riders.map(({ userId }) => userId) };
  });
}

async function awardAchievements(
  transaction: Transaction,
  participants: ParticipantKey[],
): Promise<void> {
  const { achievements, tracking, now } = transaction;
  const rideIdsByUserId = new Map(participants.map(({ userId, rideId }) => [userId, rideId]));
  const riders = await tracking.listRideTotals([...rideIdsByUserId.keys()]);
  const codes = achievementCodeSchema.options;
  const drafts = riders.flatMap(({ userId, earnedCodes, ...totals }) =>
    codes
      .filter((code) => !earnedCodes.includes(code) && isAchievementSatisfied(code, totals))
      .map((code) => ({ userId, code, rideId: rideIdsByUserId.get(userId) })),
  );
  if (drafts.length === 0) return;

  const awards = await achievements.insertAchievements(drafts, now);
  await notifyUsers(
    transaction,
    ...codes.map((code): NotificationDraft => ({
      userIds: awards.filter((award) => award.code === code).map(({ userId }) => userId),
      kind: 'achievement_earned',
      title: `New achievement: ${ACHIEVEMENTS[code].title}`,
      body: 'Well ridden. It’s on your profile now.',
      path: '/profile',
      subjectIds: [],
    })),
  );
}

function buildCompletionNotification({ ride, actualKm, userIds }: RideCredit): NotificationDraft {
  const summaryParts = [formatCount(userIds.length, 'rider')];
  if (actualKm > 0) summaryParts.unshift(formatKilometres(actualKm));
  return {
    userIds: userIds.filter((userId) => userId !== ride.viewer.userId),
    kind: 'ride_completed',
    title: `${ride.title} is complete`,
    body: `${summaryParts.join(', ')}. See the summary and settle up.`,
    path: `/ride/${ride.id}`,
    subjectIds: ride.clubId ? [ride.id, ride.clubId] : [ride.id],
  };
}

/** Credits rides that this transaction has completed to their riders and to their clubs. */
export async function creditRides(transaction: Transaction, credits: RideCredit[]): Promise<void> {
  const participants = credits.flatMap(({ ride, userIds }) =>
    userIds.map((userId) => ({ rideId: ride.id, userId })),
  );
  const clubCredits = credits.flatMap(({ ride: { clubId }, actualKm, userIds }) =>
    clubId ? [{ clubId, rideCount: 1, distanceKm: actualKm, userIds }] : [],
  );
  await notifyUsers(transaction, ...credits.map(buildCompletionNotification));
  await awaitInOrder(
    awardAchievements(transaction, participants),
    creditClubs(transaction, clubCredits),
  );
}

/** Follows a rider's distance that grew after the end. `ride` was read before that change. */
export async function reviseRideCredit(
  transaction: Transaction,
  ride: RideHeader,
  userId: string,
): Promise<void> {
  const { id: rideId, clubId } = ride;
  const [riders] = await awaitInOrder(
    transaction.tracking.listCreditedRiders([rideId]),
    awardAchievements(transaction, [{ rideId, userId }]),
  );
  publishParticipantChange(transaction, { rideId, userId });

  const actualKm = calculateActualKm(riders.map(({ distanceKm }) => distanceKm));
  const distanceKm = actualKm - (ride.actualKm ?? 0);
  if (distanceKm === 0) return;
  await transaction.rides.updateRides({ id: rideId, actualKm });
  if (clubId) await creditClubs(transaction, [{ clubId, rideCount: 0, distanceKm, userIds: [] }]);
}
