import type { ClubMember } from '@ghatline/domain/clubs/membership';
import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { MemberRecord } from '../../ports/repositories/MembershipRepository';
import type { UseCase } from '../common/UseCase';
import { authorizeClubRead } from './clubAccess';
import { formatRosterCsv } from './rosterCsv';

function redactMember(record: MemberRecord, isAdminViewer: boolean): ClubMember {
  // The join form tells a rider that the admins see their city and bikes with the request.
  const isProfileVisible =
    record.status === 'pending' ||
    record.visibility === 'public' ||
    (record.visibility === 'clubs' && record.status === 'active');
  return {
    ...record,
    city: isProfileVisible ? record.city : '',
    bikes: isProfileVisible ? record.bikes : [],
    answers: isAdminViewer ? record.answers : undefined,
    phone: isAdminViewer && record.sharePhone && record.phone ? record.phone : undefined,
  };
}

export const listClubMembers: UseCase<'listClubMembers'> = async (
  { database },
  { clubId, cursor, limit, ...filter },
  { userId: actorId },
) => {
  const permission = filter.status === 'active' ? 'viewRoster' : 'manageMembers';
  const membership = await authorizeClubRead(database, { clubId, actorId, permission });
  const isAdminViewer = hasClubPermission(membership, 'manageMembers');
  const page = await database.memberships.listMembers(clubId, filter, { cursor, limit });
  return { ...page, items: page.items.map((record) => redactMember(record, isAdminViewer)) };
};

export const getClubMember: UseCase<'getClubMember'> = async (
  { database, timeSource },
  { clubId, userId },
  { userId: actorId },
) => {
  await authorizeClubRead(database, { clubId, actorId, permission: 'manageMembers' });
  const [record] = await database.memberships.listAllMembers(clubId, { userId });
  if (!record)
    throw new ApiError('NOT_FOUND', `user ${userId} has no membership in club ${clubId}`);
  const now = timeSource.getCurrentTime();
  const upcomingRideCount = await database.participants.countUpcomingClubRides(clubId, userId, now);
  return { ...redactMember(record, true), upcomingRideCount };
};

export const exportClubMembers: UseCase<'exportClubMembers'> = async (
  { database, timeSource },
  { clubId },
  { userId: actorId },
) => {
  await authorizeClubRead(database, { clubId, actorId, permission: 'manageClub' });
  const records = await database.memberships.listAllMembers(clubId, { status: 'active' });
  const now = timeSource.getCurrentTime();
  await database.auditLog.insertEntries(actorId, [{ clubId, action: 'roster_exported' }], now);
  return {
    contentType: 'text/csv; charset=utf-8',
    fileName: 'members.csv',
    content: formatRosterCsv(records.map((record) => redactMember(record, true))),
  };
};
