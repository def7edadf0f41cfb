import { randomUUID } from 'node:crypto';
import { canDeleteAnnouncement } from '@ghatline/domain/clubs/policy';
import type { Announcement } from '@ghatline/domain/clubs/schemas';
import { truncateText } from '@ghatline/domain/common/text';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { UseCase } from '../common/UseCase';
import { authorizeClubRead, type ClubContext, recordAudit, runWithClubLock } from './clubAccess';
import { notifyAboutClubs } from './clubNotifications';

const MAX_PREVIEW_LENGTH = 160;
const permission = 'postAnnouncements';

function buildPreview(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const preview = truncateText(line, MAX_PREVIEW_LENGTH);
  return preview === line ? line : `${preview}…`;
}

async function getAnnouncement(
  { transaction, club }: ClubContext,
  id: string,
): Promise<Announcement> {
  const announcement = await transaction.announcements.findAnnouncement(club.id, id);
  if (!announcement) throw new ApiError('NOT_FOUND', `announcement ${id} does not exist`);
  return announcement;
}

async function notifyMembers(context: ClubContext, id: string, text: string): Promise<void> {
  const { transaction, club, actorId } = context;
  const memberIds = await transaction.memberships.listActiveMemberIds(club.id, {
    excludeMuted: true,
  });
  const recipientIds = memberIds.filter((userId) => userId !== actorId);
  await notifyAboutClubs(transaction, {
    clubId: club.id,
    userIds: recipientIds,
    kind: 'club_announcement',
    title: club.name,
    body: buildPreview(text),
    path: `/club/${club.id}/announcements`,
    subjectIds: [id, actorId],
  });
}

export const listAnnouncements: UseCase<'listAnnouncements'> = async (
  { database },
  { clubId, ...page },
  { userId: actorId },
) => {
  await authorizeClubRead(database, { clubId, actorId, permission: 'viewAnnouncements' });
  return database.announcements.listAnnouncements(clubId, page);
};

export const createAnnouncement: UseCase<'createAnnouncement'> = (
  { database },
  { clubId, id = randomUUID(), text, pinned },
  { userId: actorId },
) =>
  runWithClubLock(database, { clubId, actorId, permission }, async (context) => {
    const { announcements, now: createdAt } = context.transaction;
    if (
      await announcements.insertAnnouncement({ id, clubId, authorId: actorId, text, createdAt })
    ) {
      if (pinned) await announcements.setPinned(clubId, id, true);
      await recordAudit(context, { action: 'announcement_posted' });
      await notifyMembers(context, id, text);
      context.transaction.publishEvent({ type: 'club_changed', clubId });
    }
    const announcement = await announcements.findAnnouncement(clubId, id);
    if (announcement?.authorId !== actorId) {
      throw new ApiError('ID_CONFLICT', `announcement ${id} has another author or club`);
    }
    return announcement;
  });

export const updateAnnouncement: UseCase<'updateAnnouncement'> = (
  { database },
  { clubId, announcementId, pinned },
  { userId: actorId },
) =>
  runWithClubLock(database, { clubId, actorId, permission }, async (context) => {
    const announcement = await getAnnouncement(context, announcementId);
    if (announcement.pinned !== pinned) {
      await context.transaction.announcements.setPinned(clubId, announcementId, pinned);
      const action = pinned ? 'announcement_pinned' : 'announcement_unpinned';
      await recordAudit(context, { action });
      context.transaction.publishEvent({ type: 'club_changed', clubId });
    }
    return { ...announcement, pinned };
  });

export const deleteAnnouncement: UseCase<'deleteAnnouncement'> = (
  { database },
  { clubId, announcementId },
  { userId: actorId },
) =>
  runWithClubLock(database, { clubId, actorId, permission }, async (context) => {
    const { transaction, actorMembership } = context;
    const announcement = await getAnnouncement(context, announcementId);
    if (!canDeleteAnnouncement(actorMembership, actorId, announcement)) {
      throw new ApiError('FORBIDDEN', `caller is not the author of announcement ${announcementId}`);
    }
    await transaction.announcements.deleteAnnouncement(announcementId);
    await transaction.notifications.deleteBySubjects([announcementId]);
    await recordAudit(context, { action: 'announcement_deleted' });
    transaction.publishEvent({ type: 'club_changed', clubId });
    return {};
  });
