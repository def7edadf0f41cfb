import { randomInt } from 'node:crypto';
import { generateInviteCode } from '@ghatline/domain/invites/inviteCode';
import type { Invite, InviteTarget } from '@ghatline/domain/invites/schemas';
import { canManageRide, canShareRideInvite } from '@ghatline/domain/rides/policy';
import type { Transaction } from '../../ports/Database';
import { recordAudit, runWithClubLock } from '../clubs/clubAccess';
import type { UseCase } from '../common/UseCase';
import { assertRidePermission, lockVisibleRide } from '../rides/rideAccess';

export function buildInvite(publicUrl: string, code: string): Invite {
  return { code, url: `${publicUrl}/i/${code}` };
}

async function getOrCreateCode(
  { invites }: Transaction,
  target: InviteTarget,
  rotate: boolean,
): Promise<string> {
  if (rotate) await invites.deleteCode(target);
  // Repeats only when a generated code belongs to another invitation.
  for (;;) {
    const code = await invites.findCode(target);
    if (code) return code;
    await invites.insertCode(target, generateInviteCode(randomInt));
  }
}

export const getClubInvite: UseCase<'getClubInvite'> = async (
  { database, settings },
  { clubId, rotate },
  { userId: actorId },
) => {
  const permission = rotate ? 'manageClub' : 'shareInvite';
  const code = await runWithClubLock(database, { clubId, actorId, permission }, async (context) => {
    if (rotate) {
      await recordAudit(context, { action: 'invite_rotated' });
      context.transaction.publishEvent({ type: 'club_changed', clubId });
    }
    return getOrCreateCode(context.transaction, { kind: 'club', id: clubId }, rotate);
  });
  return buildInvite(settings.publicUrl, code);
};

export const getRideInvite: UseCase<'getRideInvite'> = async (
  { database, settings },
  { rideId, rotate },
  { userId },
) => {
  const code = await database.runInTransaction(async (transaction) => {
    const ride = await lockVisibleRide(transaction, rideId, userId);
    assertRidePermission(ride, rotate ? canManageRide : canShareRideInvite);
    if (rotate) transaction.publishEvent({ type: 'ride_changed', rideId });
    return getOrCreateCode(transaction, { kind: 'ride', id: rideId }, rotate);
  });
  return buildInvite(settings.publicUrl, code);
};
