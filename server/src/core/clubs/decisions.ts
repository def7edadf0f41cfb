import type { DecisionResult } from '@ghatline/domain/clubs/membership';
import { getFirstName } from '@ghatline/domain/common/format';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { DecisionRecord } from '../../ports/repositories/MembershipRepository';
import type { UseCase } from '../common/UseCase';
import { type ClubContext, recordAudit, runWithClubLock } from './clubAccess';
import { markRequestEntriesRead, notifyAboutClubs } from './clubNotifications';
import { NON_MEMBER_VALUES, propagateStatusChanges } from './membershipChanges';

type DecisionHandler = (context: ClubContext, userIds: string[], reason?: string) => Promise<void>;

const approveRequests: DecisionHandler = async (context, userIds) => {
  const { transaction, club, actorId } = context;
  const keys = userIds.map((userId) => ({ clubId: club.id, userId }));
  await transaction.memberships.updateMemberships(keys, {
    status: 'active',
    joinedAt: transaction.now,
    wasRemoved: false,
    decidedBy: actorId,
  });
  await recordAudit(
    context,
    ...userIds.map((targetId) => ({ action: 'request_approved' as const, targetId })),
  );
  await notifyAboutClubs(transaction, {
    clubId: club.id,
    userIds,
    kind: 'club_join_approved',
    title: `Welcome to ${club.name}`,
    body: 'Your request to join was approved.',
  });
};

const declineRequests: DecisionHandler = async (context, userIds, reason) => {
  const { transaction, club, actorId } = context;
  const keys = userIds.map((userId) => ({ clubId: club.id, userId }));
  await transaction.memberships.updateMemberships(keys, {
    ...NON_MEMBER_VALUES,
    status: 'declined',
    declineReason: reason || null,
    decidedBy: actorId,
  });
  await recordAudit(
    context,
    ...userIds.map((targetId) => ({ action: 'request_declined' as const, targetId })),
  );
  await notifyAboutClubs(transaction, {
    clubId: club.id,
    userIds,
    kind: 'club_join_declined',
    title: `${club.name} declined your request`,
    body: reason || 'You can ask again later.',
  });
};

function explainSkippedRequest(record: DecisionRecord | undefined): string {
  if (!record) return 'That rider has not asked to join.';
  const riderName = getFirstName(record.name);
  const adminName = record.decidedByName && getFirstName(record.decidedByName);
  if (record.status === 'left') return `${riderName} withdrew the request.`;
  if (adminName && record.status === 'active') return `${adminName} already approved ${riderName}.`;
  if (adminName && record.status === 'declined') {
    return `${adminName} already declined ${riderName}.`;
  }
  return `${riderName} is no longer waiting.`;
}

function createDecisionUseCase(
  resultingStatus: 'active' | 'declined',
  applyDecision: DecisionHandler,
): UseCase<'approveMembers' | 'declineMembers'> {
  return ({ database }, { clubId, userIds, reason }, { userId: actorId }) =>
    runWithClubLock(database, { clubId, actorId, permission: 'manageMembers' }, async (context) => {
      const records = await context.transaction.memberships.listDecisions(clubId, userIds);
      const result: DecisionResult = { decidedUserIds: [], skipped: [] };
      for (const userId of new Set(userIds)) {
        const record = records.find((candidate) => candidate.userId === userId);
        // An admin's retry of their own decision succeeds again, without a second effect.
        const isRetry = record?.status === resultingStatus && record.decidedBy === actorId;
        if (isRetry || record?.status === 'pending') result.decidedUserIds.push(userId);
        else result.skipped.push({ userId, explanation: explainSkippedRequest(record) });
      }

      const [firstSkipped] = result.skipped;
      if (firstSkipped && result.decidedUserIds.length === 0) {
        throw new ApiError('REQUEST_ALREADY_DECIDED', 'no user in userIds has a pending request', {
          fields: { userIds: firstSkipped.explanation },
        });
      }

      const pendingIds = records
        .filter(({ status }) => status === 'pending')
        .map(({ userId }) => userId);
      if (pendingIds.length > 0) {
        await applyDecision(context, pendingIds, reason);
        const [club] = await propagateStatusChanges(
          context.transaction,
          [context.club],
          pendingIds,
        );
        if (club?.pendingCount === 0) await markRequestEntriesRead(context);
      }
      return result;
    });
}

export const approveMembers = createDecisionUseCase('active', approveRequests);
export const declineMembers = createDecisionUseCase('declined', declineRequests);
