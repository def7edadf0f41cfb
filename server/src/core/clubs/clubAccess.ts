import type { OwnMembership } from '@ghatline/domain/clubs/membership';
import { type ClubPermission, hasClubPermission } from '@ghatline/domain/clubs/policy';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { Database, Repositories, Transaction } from '../../ports/Database';
import type { AuditDraft } from '../../ports/repositories/AuditLogRepository';
import type { ClubRecord } from '../../ports/repositories/ClubRepository';
import { awaitInOrder } from '../common/awaitInOrder';

interface ClubRequest {
  clubId: string;
  actorId: string;
  /** Without it, any signed-in rider is allowed. */
  permission?: ClubPermission;
}

/** A transaction, and the rider on whose behalf it runs. */
export interface ActorContext {
  transaction: Transaction;
  actorId: string;
}

/** Its transaction holds the lock of `club`. */
export interface ClubContext extends ActorContext {
  club: ClubRecord;
  actorMembership: OwnMembership | null;
}

export function requireClub(club: ClubRecord | null, clubId: string): ClubRecord {
  if (!club) throw new ApiError('NOT_FOUND', `club ${clubId} does not exist`);
  return club;
}

export function assertClubPermission(
  membership: OwnMembership | null,
  permission: ClubPermission,
): asserts membership is OwnMembership {
  if (hasClubPermission(membership, permission)) return;
  throw new ApiError('FORBIDDEN', `caller lacks club permission ${permission}`);
}

/** Authorises a read, which needs no lock. Returns the actor's membership. */
export async function authorizeClubRead(
  { clubs, memberships }: Repositories,
  { clubId, actorId, permission }: Required<ClubRequest>,
): Promise<OwnMembership> {
  const membership = await memberships.findMembership(clubId, actorId);
  if (!membership) requireClub(await clubs.findClub(clubId), clubId);
  assertClubPermission(membership, permission);
  return membership;
}

export async function lockClubContext(
  transaction: Transaction,
  { clubId, actorId, permission }: ClubRequest,
): Promise<ClubContext> {
  const [lockedClub, actorMembership] = await awaitInOrder(
    transaction.clubs.lockClub(clubId),
    // Read after the lock is granted, so that a demotion that committed meanwhile is seen.
    transaction.memberships.findMembership(clubId, actorId),
  );
  const club = requireClub(lockedClub, clubId);
  if (permission) assertClubPermission(actorMembership, permission);
  return { transaction, club, actorId, actorMembership };
}

export function runWithClubLock<Result>(
  database: Database,
  request: ClubRequest,
  work: (context: ClubContext) => Promise<Result>,
): Promise<Result> {
  return database.runInTransaction(async (transaction) =>
    work(await lockClubContext(transaction, request)),
  );
}

export function recordAudit(
  { transaction, club, actorId }: ClubContext,
  ...drafts: Omit<AuditDraft, 'clubId'>[]
): Promise<void> {
  const entries = drafts.map((draft) => ({ ...draft, clubId: club.id }));
  return transaction.auditLog.insertEntries(actorId, entries, transaction.now);
}
