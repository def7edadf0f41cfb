import { formatCount, formatKilometres } from '@ghatline/domain/common/format';
import { achievementCodeSchema } from '@ghatline/domain/profile/schemas';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import { ACHIEVEMENTS, isAchievementSatisfied } from '@ghatline/domain/tracking/achievements';
import { calculateActualKm } from '@ghatline/domain/tracking/distance';
import type { Transaction } from '../../ports/Database';
import { recordCompletedClubRide, recordMilestones } from '../clubs/milestones';
import { notifyUsers } from '../notifications/notifyUsers';

async function awardAchievements(
  transaction: Transaction,
  rideId: string,
  userIds: string[],
): Promise<void> {
  const { achievements, tracking, now } = transaction;
  const riders = await tracking.listRideTotals(userIds);
  for (const code of achievementCodeSchema.options) {
    const eligibleIds = riders
      .filter((rider) => !rider.earnedCodes.includes(code) && isAchievementSatisfied(code, rider))
      .map(({ userId }) => userId);
    if (eligibleIds.length === 0) continue;
    const awardedIds = await achievements.awardAchievement(eligibleIds, code, now, rideId);
    await notifyUsers(transaction, awardedIds, {
      kind: 'achievement_earned',
      title: `New achievement: ${ACHIEVEMENTS[code].title}`,
      body: 'Well ridden. It’s on your profile now.',
      path: '/profile',
      subjectIds: [],
    });
  }
}

async function updateActualKm(
  { rides, tracking }: Transaction,
  ride: RideHeader,
): Promise<{ actualKm: number; userIds: string[] }> {
  const riders = await tracking.listCreditedRiders(ride.id);
  const actualKm = calculateActualKm(riders.map(({ distanceKm }) => distanceKm));
  if (actualKm !== ride.actualKm) await rides.updateRide(ride.id, { actualKm });
  return { actualKm, userIds: riders.map(({ userId }) => userId) };
}

/** Credits a ride that this transaction has completed to its riders and to its club. */
export async function creditRide(transaction: Transaction, ride: RideHeader): Promise<void> {
  const { id: rideId, clubId } = ride;
  const { actualKm, userIds } = await updateActualKm(transaction, ride);
  const summaryParts = [formatCount(userIds.length, 'rider')];
  if (actualKm > 0) summaryParts.unshift(formatKilometres(actualKm));
  const recipientIds = userIds.filter((userId) => userId !== ride.viewer.userId);
  await notifyUsers(transaction, recipientIds, {
    kind: 'ride_completed',
    title: `${ride.title} is complete`,
    body: `${summaryParts.join(', ')}. See the summary and settle up.`,
    path: `/ride/${rideId}`,
    subjectIds: clubId ? [rideId, clubId] : [rideId],
  });
  await awardAchievements(transaction, rideId, userIds);
  if (clubId) {
    const endedAt = transaction.now;
    await recordCompletedClubRide(transaction, { clubId, distanceKm: actualKm, userIds, endedAt });
  }
}

/** Follows a rider's distance that grew after the end. `ride` was read before that change. */
export async function reviseRideCredit(
  transaction: Transaction,
  ride: RideHeader,
  userId: string,
): Promise<void> {
  const { actualKm } = await updateActualKm(transaction, ride);
  await awardAchievements(transaction, ride.id, [userId]);
  transaction.publishEvent({ type: 'participant_changed', rideId: ride.id, userId });
  const addedKm = actualKm - (ride.actualKm ?? 0);
  if (!ride.clubId || addedKm === 0) return;
  const club = await transaction.clubs.addRideTotals(ride.clubId, 0, addedKm);
  if (club) await recordMilestones(transaction, club);
}
