import { randomUUID } from 'node:crypto';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { UseCase } from '../common/UseCase';
import { loadClub } from './clubQueries';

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
