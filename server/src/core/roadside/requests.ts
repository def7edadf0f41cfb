import { randomUUID } from 'node:crypto';
import { ApiError } from '@ghatline/domain/contract/errors';
import { canUseRoadside } from '@ghatline/domain/roadside/policy';
import { NATIONAL_HIGHWAY_HELPLINE } from '@ghatline/domain/roadside/schemas';
import type { Repositories } from '../../ports/Database';
import type { RateLimit } from '../../ports/RateLimiter';
import type { ClubRecord } from '../../ports/repositories/ClubRepository';
import { requireClub } from '../clubs/clubAccess';
import type { UseCase } from '../common/UseCase';
import { labelCoordinate } from '../maps/places/labels';

const REQUEST_LIMIT: RateLimit = {
  name: 'roadside_requests_per_user',
  maxCount: 20,
  windowSeconds: 3600,
};

async function assertEligible(
  { memberships }: Repositories,
  club: ClubRecord,
  userId: string,
): Promise<void> {
  const membership = await memberships.findMembership(club.id, userId);
  if (canUseRoadside({ ...club, membership })) return;
  throw new ApiError(
    'ROADSIDE_NOT_ELIGIBLE',
    `club ${club.id} is not eligible, or caller is not an active member`,
  );
}

export const listRoadsideRequests: UseCase<'listRoadsideRequests'> = async (
  { database },
  { clubId, ...page },
  { userId },
) => {
  await assertEligible(
    database,
    requireClub(await database.clubs.findClub(clubId), clubId),
    userId,
  );
  return {
    ...(await database.roadside.listRequests(clubId, userId, page)),
    helpline: (await database.roadside.findHelpline(clubId)) ?? NATIONAL_HIGHWAY_HELPLINE,
  };
};

export const createRoadsideRequest: UseCase<'createRoadsideRequest'> = async (
  { database, rateLimiter },
  { id = randomUUID(), clubId, issue, ...coordinate },
  { userId },
) => {
  await rateLimiter.consumeAttempt(REQUEST_LIMIT, userId);
  return database.runInTransaction(async (transaction) => {
    const { clubs, roadside, places, now } = transaction;
    await assertEligible(
      transaction,
      requireClub(await clubs.lockClubShared(clubId), clubId),
      userId,
    );
    const request = await roadside.insertRequest({
      ...coordinate,
      id,
      userId,
      clubId,
      issue,
      placeLabel: await labelCoordinate(places, coordinate),
      createdAt: now.toISOString(),
    });
    if (request.userId === userId) return request;
    throw new ApiError('ID_CONFLICT', `request id ${id} belongs to another user`);
  });
};
