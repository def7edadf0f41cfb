import { randomUUID } from 'node:crypto';
import { ApiError } from '@ghatline/domain/contract/errors';
import { awaitInOrder } from '../common/awaitInOrder';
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
      await auditLog.insertEntries(userId, [{ clubId: id, action: 'club_created' }], now);
      await awaitInOrder(
        clubs.recountMemberships([id]),
        achievements.insertAchievements([{ userId, code: 'club_founder' }], now),
      );
      transaction.publishEvent({ type: 'membership_changed', clubId: id, userId });
    }
    const club = await loadClub(transaction, id, userId);
    if (club.createdBy !== userId) {
      throw new ApiError('ID_CONFLICT', `club ${id} was created by another user`);
    }
    return club;
  });
