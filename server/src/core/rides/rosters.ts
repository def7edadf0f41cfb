import { ApiError } from '@ghatline/domain/contract/errors';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { findRosterEntry, type Roster, type RosterEntry } from '@ghatline/domain/rides/roster';
import type { ParticipantStatus, RideHeader } from '@ghatline/domain/rides/schemas';
import type { Repositories, Transaction } from '../../ports/Database';
import type { ParticipantRecord } from '../../ports/repositories/ParticipantRepository';
import { stopSharing } from '../tracking/consent';
import { notifyAboutRides } from './notifyAboutRides';
import { buildPromotionNotification } from './participantNotifications';
import { publishParticipantChange } from './rideEvents';

export interface RosterEdit {
  before: Roster;
  after: Roster;
}

interface EntryChange {
  previous: RosterEntry | undefined;
  record: ParticipantRecord;
}

export async function loadRoster(
  { participants }: Repositories,
  ride: RideHeader,
): Promise<Roster> {
  return { ride, entries: await participants.listParticipants(ride.id) };
}

export async function loadRosters(
  { participants }: Repositories,
  rides: RideHeader[],
): Promise<Roster[]> {
  if (rides.length === 0) return [];
  const records = await participants.listParticipants(...rides.map(({ id }) => id));
  return rides.map((ride) => ({
    ride,
    entries: records.filter(({ rideId }) => rideId === ride.id),
  }));
}

export function getJoinedEntry(roster: Roster, userId: string): RosterEntry {
  const entry = findRosterEntry(roster, userId);
  if (entry?.status === 'joined') return entry;
  throw new ApiError('NOT_A_PARTICIPANT', `user ${userId} has not joined ride ${roster.ride.id}`);
}

function listEntryChanges({ before, after }: RosterEdit): EntryChange[] {
  return after.entries
    .filter((entry) => !before.entries.includes(entry))
    .map((entry) => ({
      previous: findRosterEntry(before, entry.userId),
      record: { ...entry, rideId: after.ride.id },
    }));
}

/** The riders whose status went from `previousStatus` to `status`. */
export function listMovedUserIds(
  edit: RosterEdit,
  previousStatus: ParticipantStatus,
  status: ParticipantStatus,
): string[] {
  const previousIds = listUserIds(edit.before.entries, previousStatus);
  return listUserIds(edit.after.entries, status).filter((userId) => previousIds.includes(userId));
}

function isReleasing({ previous, record }: EntryChange): boolean {
  const previousRole = previous?.role ?? 'rider';
  return record.status === 'left' || (previousRole !== 'rider' && previousRole !== record.role);
}

async function saveEntries(transaction: Transaction, changes: EntryChange[]): Promise<void> {
  const { participants, now } = transaction;
  const departures = changes.filter(
    ({ previous, record }) => previous?.status === 'joined' && record.status === 'left',
  );
  await stopSharing(transaction, ...departures.map(({ record }) => record));
  // Slots and roles are released first, because their constraints are checked after each row.
  await participants.upsertParticipants(
    changes.filter(isReleasing).map(({ record }) => ({ ...record, role: 'rider' })),
    now,
  );
  await participants.upsertParticipants(
    changes
      .filter((change) => !isReleasing(change) || change.record.role !== 'rider')
      .map(({ record }) => record),
    now,
  );
  for (const { record } of changes) publishParticipantChange(transaction, record);
}

/** Stores what changed in the rosters of locked rides, and tells the riders who were promoted. */
export async function saveRosters(transaction: Transaction, ...edits: RosterEdit[]): Promise<void> {
  await saveEntries(transaction, edits.flatMap(listEntryChanges));

  const transferredRides = listTransferredRides(edits);
  await transaction.rides.updateRides(
    ...transferredRides.map(({ id, creatorId }) => ({ id, creatorId })),
  );
  for (const { id: rideId } of transferredRides)
    transaction.publishEvent({ type: 'ride_changed', rideId });

  const notifications = edits.flatMap((edit) => {
    const userIds = listMovedUserIds(edit, 'waitlisted', 'joined');
    return userIds.length > 0
      ? buildPromotionNotification(edit.after.ride, userIds, transaction.now)
      : [];
  });
  await notifyAboutRides(transaction, ...notifications);
}

/** The rides that have a new creator. */
export function listTransferredRides(edits: RosterEdit[]): RideHeader[] {
  return edits
    .filter(({ before, after }) => before.ride.creatorId !== after.ride.creatorId)
    .map(({ after }) => after.ride);
}
