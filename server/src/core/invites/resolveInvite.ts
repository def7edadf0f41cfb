import { ApiError } from '@ghatline/domain/contract/errors';
import { parseInviteCode } from '@ghatline/domain/invites/inviteCode';
import type { InvitePreview } from '@ghatline/domain/invites/schemas';
import { canViewRide } from '@ghatline/domain/rides/policy';
import type { Repositories } from '../../ports/Database';
import type { RateLimit } from '../../ports/RateLimiter';
import { loadClub } from '../clubs/clubQueries';
import { joinClub } from '../clubs/joining';
import type { Dependencies } from '../common/Dependencies';
import { getIpRateLimit } from '../common/ipRateLimit';
import type { AnonymousCaller, UseCase } from '../common/UseCase';
import { addParticipant } from '../rides/joinRide';

const USER_ATTEMPT_LIMIT: RateLimit = {
  name: 'wrong_invite_codes_per_user',
  maxCount: 15,
  windowSeconds: 900,
};

async function findPreview(
  repositories: Repositories,
  code: string,
  viewerId: string | null,
): Promise<InvitePreview | null> {
  const target = await repositories.invites.findTarget(code);
  if (!target) return null;

  const isForRide = target.kind === 'ride';
  const ride = isForRide ? await repositories.rides.findRide(target.id, viewerId) : null;
  if (ride && canViewRide(ride, true)) return { kind: 'ride', code, ride };

  const clubId = isForRide ? ride?.clubId : target.id;
  if (!clubId) return null;
  return { kind: 'club', code, club: await loadClub(repositories, clubId, viewerId), isForRide };
}

/**
 * Returns what the code in `text` leads to. The attempt is counted first and refunded on success,
 * so that concurrent guesses cannot exceed a limit and correct codes never use it up.
 */
export async function resolveInvite(
  dependencies: Dependencies,
  text: string,
  { ipAddress, userId }: AnonymousCaller & { userId?: string },
): Promise<InvitePreview> {
  const { database, rateLimiter } = dependencies;
  const limits: [RateLimit, string][] = [
    [getIpRateLimit(dependencies, 'wrong_invite_codes'), ipAddress],
  ];
  // The user's limit comes first, so that one rider cannot exhaust a carrier's shared address.
  if (userId) limits.unshift([USER_ATTEMPT_LIMIT, userId]);

  for (const [limit, subject] of limits) await rateLimiter.consumeAttempt(limit, subject);
  const code = parseInviteCode(text);
  const preview = code && (await findPreview(database, code, userId ?? null));
  if (!preview) throw new ApiError('INVITE_NOT_FOUND', 'code matches no invitation');
  for (const [limit, subject] of limits) await rateLimiter.refundAttempt(limit, subject);
  return preview;
}

export const previewInvite: UseCase<'previewInvite'> = (dependencies, { code }, caller) =>
  resolveInvite(dependencies, code, caller);

export const acceptInvite: UseCase<'acceptInvite'> = async (
  dependencies,
  { code, ...joinInput },
  caller,
) => {
  const preview = await resolveInvite(dependencies, code, caller);
  if (preview.kind === 'ride') {
    const rideId = preview.ride.id;
    const { status } = await dependencies.database.runInTransaction((transaction) =>
      addParticipant(transaction, { rideId, userId: caller.userId, hasCode: true }),
    );
    return { kind: 'ride', id: rideId, status };
  }

  const clubId = preview.club.id;
  if (preview.isForRide) {
    throw new ApiError('CLUB_RIDE_INVITE', `caller is not an active member of club ${clubId}`);
  }
  const { status } = await joinClub(dependencies, { ...joinInput, clubId }, caller);
  return { kind: 'club', id: clubId, status };
};
