import { isDeepStrictEqual } from 'node:util';
import type { Club } from '@ghatline/domain/clubs/schemas';
import type { Database } from '../../ports/Database';
import type { ClubChanges } from '../../ports/repositories/ClubRepository';
import type { UseCase } from '../common/UseCase';
import { AVATAR_SIDE_PIXELS } from '../profile/photos';
import { authorizeClubRead, type ClubContext, recordAudit, runWithClubLock } from './clubAccess';
import { buildClubView } from './clubQueries';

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
  return buildClubView(transaction, updatedClub, actorMembership);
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
