import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { Database } from '../../ports/Database';
import type { ClubChanges } from '../../ports/repositories/ClubRepository';
import type { UseCase } from '../common/UseCase';
import { notifyUsers } from '../notifications/notifyUsers';
import { AVATAR_SIDE_PIXELS } from '../profile/photos';
import { cancelClubRides } from '../rides/clubEffects';
import { authorizeClubRead, type ClubContext, recordAudit, runWithClubLock } from './clubContext';
import { loadClub, presentClub } from './clubQueries';

export const createClub: UseCase<'createClub'> = (
  { database },
  { id = randomUUID(), description = '', ...fields },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    const { clubs, memberships, achievements, auditLog, users, now } = transaction;
    await users.lockUser(userId);
    if (await clubs.insertClub({ ...fields, id, description, createdBy: userId, createdAt: now })) {
      await memberships.upsertMembership(id, userId, {
        role: 'admin',
        status: 'active',
        joinedAt: now,
      });
      await clubs.recountMemberships(id);
      await achievements.awardAchievement([userId], 'club_founder', now);
      await auditLog.insertEntries(id, userId, { action: 'club_created' }, now);
      transaction.publishEvent({ type: 'membership_changed', clubId: id, userId });
    }
    const club = await loadClub(transaction, id, userId);
    if (club.createdBy !== userId) {
      throw new ApiError('ID_CONFLICT', `club ${id} was created by another user`);
    }
    return club;
  });

async function applyClubChanges(context: ClubContext, changes: ClubChanges): Promise<Club> {
  const { transaction, club, actorMembership } = context;
  const updatedClub = await transaction.clubs.updateClub(club.id, changes);
  const changedFields = (Object.keys(changes) as (keyof ClubChanges)[]).filter(
    (field) => !isDeepStrictEqual(club[field], updatedClub[field]),
  );
  if (changedFields.length > 0) {
    await recordAudit(context, { action: 'club_edited', details: { changedFields } });
    transaction.publishEvent({ type: 'club_changed', clubId: club.id });
  }
  return presentClub(transaction, updatedClub, actorMembership);
}

export const updateClub: UseCase<'updateClub'> = (
  { database },
  { clubId, ...changes },
  { userId: actorId },
) =>
  runWithClubLock(database, { clubId, actorId, permission: 'manageClub' }, (context) =>
    applyClubChanges(context, changes),
  );

function replaceEmblem(
  database: Database,
  clubId: string,
  actorId: string,
  content: Uint8Array | null,
): Promise<Club> {
  return runWithClubLock(
    database,
    { clubId, actorId, permission: 'manageClub' },
    async (context) => {
      const emblemId = await context.transaction.photos.replacePhoto(
        context.club.emblemId,
        content,
      );
      return applyClubChanges(context, { emblemId });
    },
  );
}

export const setClubEmblem: UseCase<'setClubEmblem'> = async (
  { database, imageProcessor },
  { clubId, file },
  { userId: actorId },
) => {
  // Decoding is slow, so it runs outside the lock and only for a caller who may use the result.
  await authorizeClubRead(database, { clubId, actorId, permission: 'manageClub' });
  const content = await imageProcessor.normalizePhoto(file, AVATAR_SIDE_PIXELS);
  return replaceEmblem(database, clubId, actorId, content);
};

export const deleteClubEmblem: UseCase<'deleteClubEmblem'> = ({ database }, { clubId }, caller) =>
  replaceEmblem(database, clubId, caller.userId, null);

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
