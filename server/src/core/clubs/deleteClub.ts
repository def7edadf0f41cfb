import { randomUUID } from 'node:crypto';
import type { ClubRecord } from '../../ports/repositories/ClubRepository';
import type { UseCase } from '../common/UseCase';
import { cancelClubRides } from '../rides/releaseRides';
import { type ActorContext, runWithClubLock } from './clubAccess';
import { type ClubNotification, notifyAboutClubs } from './clubNotifications';

export async function deleteLockedClubs(
  { transaction, actorId }: ActorContext,
  clubs: ClubRecord[],
): Promise<void> {
  if (clubs.length === 0) return;
  const clubIds = clubs.map(({ id }) => id);
  const riders = await transaction.memberships.listActiveAndPending(clubIds);
  await transaction.notifications.deleteBySubjects(clubIds);
  await cancelClubRides(transaction, clubIds);
  await transaction.clubs.deleteClubs(clubIds);

  const notifications = clubs.map(
    ({ id: clubId, name }): ClubNotification & { batchId: string } => ({
      clubId,
      batchId: randomUUID(),
      userIds: riders
        .filter((rider) => rider.clubId === clubId && rider.userId !== actorId)
        .map(({ userId }) => userId),
      kind: 'club_deleted',
      title: `${name} has closed`,
      body: 'Its planned rides are cancelled. Rides that you completed stay in your history.',
      path: '/clubs',
    }),
  );
  await notifyAboutClubs(transaction, ...notifications);
  for (const { clubId, batchId } of notifications) {
    transaction.publishEvent({ type: 'club_deleted', clubId, batchId });
    transaction.publishEvent({ type: 'membership_changed', clubId, userId: actorId });
  }
}

export const deleteClub: UseCase<'deleteClub'> = async (
  { database },
  { clubId },
  { userId: actorId },
) => {
  await runWithClubLock(database, { clubId, actorId, permission: 'manageClub' }, (context) =>
    deleteLockedClubs(context, [context.club]),
  );
  return {};
};
