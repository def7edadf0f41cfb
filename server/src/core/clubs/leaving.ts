import {
  clubRoleSchema,
  type Membership,
  type MembershipStatus,
} from '@ghatline/domain/clubs/membership';
import type { ClubRecord } from '../../ports/repositories/ClubRepository';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { type ActorContext, assertClubPermission, runWithClubLock } from './clubAccess';
import { deleteLockedClubs } from './deleteClub';
import {
  assertNotLastAdmin,
  assignClubRole,
  changeRoles,
  endMemberships,
  NON_MEMBER_VALUES,
  propagateStatusChanges,
} from './membershipChanges';

async function withdrawRequests(
  { transaction, actorId }: ActorContext,
  clubs: ClubRecord[],
  status: 'left' | 'removed',
): Promise<Membership> {
  const keys = clubs.map(({ id }) => ({ clubId: id, userId: actorId }));
  await transaction.memberships.updateMemberships(keys, { ...NON_MEMBER_VALUES, status });
  await propagateStatusChanges(transaction, clubs, [actorId]);
  return { role: 'member', status };
}

export const leaveClub: UseCase<'leaveClub'> = (
  { database },
  { clubId, successorId },
  { userId },
) =>
  runWithClubLock(database, { clubId, actorId: userId }, async (context) => {
    const { club, actorMembership } = context;
    if (actorMembership?.status === 'pending') {
      return withdrawRequests(context, [club], actorMembership.wasRemoved ? 'removed' : 'left');
    }
    if (actorMembership?.status !== 'active') {
      return actorMembership ?? { role: 'member', status: 'left' };
    }
    if (successorId) {
      assertClubPermission(actorMembership, 'manageMembers');
      await assignClubRole(context, successorId, 'admin');
    }
    await assertNotLastAdmin(context, { ...actorMembership, userId });
    return endMemberships(context, [club], userId, 'left');
  });

/**
 * Ends every membership and request of the actor. Where they are the only admin, the longest-serving
 * lead, else member, succeeds them. A club without another member is deleted.
 */
export async function leaveAllClubs(context: ActorContext): Promise<void> {
  const { transaction, actorId } = context;
  const [clubs, memberships] = await awaitInOrder(
    transaction.clubs.lockOwnClubs(actorId),
    transaction.memberships.listOwnMemberships(actorId),
  );
  const listClubsWithStatus = (status: MembershipStatus): ClubRecord[] =>
    clubs.filter(({ id }) => memberships.some((own) => own.clubId === id && own.status === status));
  const requestedClubs = listClubsWithStatus('pending');
  if (requestedClubs.length > 0) await withdrawRequests(context, requestedClubs, 'left');

  const joinedClubs = listClubsWithStatus('active');
  if (joinedClubs.length === 0) return;
  const seniorMembers = await transaction.memberships.listLongestServing(
    joinedClubs.map(({ id }) => id),
    clubRoleSchema.options,
    actorId,
  );
  const successors = joinedClubs.flatMap((club) =>
    seniorMembers.filter(({ clubId }) => clubId === club.id).map((member) => ({ ...member, club })),
  );
  const remainingClubs = successors.map(({ club }) => club);
  await deleteLockedClubs(
    context,
    joinedClubs.filter((club) => !remainingClubs.includes(club)),
  );
  // Another admin ranks first, so any other successor is in a club that would have none.
  await changeRoles(
    context,
    successors.filter(({ role }) => role !== 'admin'),
    'admin',
  );
  if (remainingClubs.length > 0) await endMemberships(context, remainingClubs, actorId, 'left');
}
