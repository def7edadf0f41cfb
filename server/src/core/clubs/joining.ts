import { type JoinInput, type Membership, pairAnswers } from '@ghatline/domain/clubs/membership';
import { getStatusAfterJoin, isActiveOrPending } from '@ghatline/domain/clubs/policy';
import { ApiError } from '@ghatline/domain/contract/errors';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { type ClubContext, lockClubContext, recordAudit, runWithClubLock } from './clubAccess';
import { notifyAdminsOfRequest } from './clubNotifications';
import { propagateStatusChanges } from './membershipChanges';

async function requestMembership(context: ClubContext, input: JoinInput): Promise<Membership> {
  const { transaction, club, actorId, actorMembership } = context;
  const { memberships, now } = transaction;
  const status = getStatusAfterJoin(club.privacy, actorMembership);
  if (status === 'banned') {
    throw new ApiError('BANNED', `user ${actorId} is banned from club ${club.id}`);
  }

  const submittedValues = {
    answers: input.answers && pairAnswers(club.joinQuestions, input.answers),
    sharePhone: input.sharePhone,
  };
  if (actorMembership?.status === status) {
    await memberships.updateMemberships([{ clubId: club.id, userId: actorId }], submittedValues);
    return actorMembership;
  }

  await memberships.upsertMembership(club.id, actorId, {
    ...submittedValues,
    status,
    requestedAt: now,
    joinedAt: status === 'active' ? now : null,
    decidedBy: null,
    declineReason: null,
  });
  const [updatedClub = club] = await propagateStatusChanges(transaction, [club], [actorId]);
  if (status === 'active') await recordAudit(context, { action: 'member_joined' });
  else await notifyAdminsOfRequest({ ...context, club: updatedClub });
  return { role: 'member', status };
}

export const joinClub: UseCase<'joinClub'> = ({ database }, { clubId, ...input }, { userId }) =>
  database.runInTransaction(async (transaction) => {
    const [, context] = await awaitInOrder(
      transaction.users.lockUser(userId),
      lockClubContext(transaction, { clubId, actorId: userId }),
    );
    return requestMembership(context, input);
  });

export const updateOwnMembership: UseCase<'updateOwnMembership'> = (
  { database },
  { clubId, ...changes },
  { userId },
) =>
  runWithClubLock(
    database,
    { clubId, actorId: userId },
    async ({ transaction, actorMembership }) => {
      if (!actorMembership || !isActiveOrPending(actorMembership)) {
        throw new ApiError('FORBIDDEN', `caller is neither active nor pending in club ${clubId}`);
      }
      await transaction.memberships.updateMemberships([{ clubId, userId }], changes);
      transaction.publishEvent({ type: 'membership_changed', clubId, userId });
      // A number that is no longer shown must also leave the admins' open screens.
      transaction.publishEvent({ type: 'club_requests_changed', clubId });
      return { ...actorMembership, ...changes };
    },
  );
