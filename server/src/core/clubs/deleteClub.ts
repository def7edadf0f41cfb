import type { UseCase } from '../common/UseCase';
import { notifyUsers } from '../notifications/notifyUsers';
import { cancelClubRides } from '../rides/releaseRides';
import { type ClubContext, runWithClubLock } from './clubAccess';

export async function deleteLockedClub({ transaction, club, actorId }: ClubContext): Promise<void> {
  const clubId = club.id;
  const riderIds = await transaction.memberships.listActiveAndPendingIds(clubId);
  await transaction.notifications.deleteBySubject(clubId);
  await cancelClubRides(transaction, clubId);
  await transaction.clubs.deleteClub(clubId);
  await transaction.photos.replacePhoto(club.emblemId, null);

  const recipientIds = riderIds.filter((userId) => userId !== actorId);
  const batchId = await notifyUsers(transaction, recipientIds, {
    kind: 'club_deleted',
    title: `${club.name} has closed`,
    body: 'Its planned rides are cancelled. Rides that you completed stay in your history.',
    path: '/clubs',
    subjectIds: [clubId],
  });
  if (batchId) transaction.publishEvent({ type: 'club_deleted', clubId, batchId });
  transaction.publishEvent({ type: 'membership_changed', clubId, userId: actorId });
}

export const deleteClub: UseCase<'deleteClub'> = async (
  { database },
  { clubId },
  { userId: actorId },
) => {
  await runWithClubLock(database, { clubId, actorId, permission: 'manageClub' }, deleteLockedClub);
  return {};
};
