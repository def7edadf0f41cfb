import type { ClubRole } from '../clubs/membership';
import { listUserIds } from './participants';
import type { Participant, ParticipantStatus, Ride, RideHeader, RideRole } from './schemas';

export type RosterEntry = Pick<Participant, 'userId' | 'status' | 'role' | 'isCheckedIn'> &
  Pick<Ride['viewer'], 'needsApproval' | 'phoneVisibility'>;

/** Who is signed up for a ride. Each function here returns a new roster, and reuses unchanged entries. */
export interface Roster {
  ride: RideHeader;
  /** In order of arrival at their status, which is the waitlist's order. */
  entries: RosterEntry[];
}

export function createRosterEntry(userId: string, status: ParticipantStatus): RosterEntry {
  return {
    userId,
    status,
    role: 'rider',
    isCheckedIn: false,
    needsApproval: false,
    phoneVisibility: 'none',
  };
}

export function findRosterEntry({ entries }: Roster, userId: string): RosterEntry | undefined {
  return entries.find((entry) => entry.userId === userId);
}

export function findLeadId({ entries }: Roster): string | undefined {
  return entries.find(({ role }) => role === 'lead')?.userId;
}

function updateEntry(roster: Roster, userId: string, changes: Partial<RosterEntry>): Roster {
  const entries = roster.entries.map((entry) =>
    entry.userId === userId ? { ...entry, ...changes } : entry,
  );
  return { ...roster, entries };
}

function countRosterFreeSlots({ ride, entries }: Roster): number {
  return ride.capacity - listUserIds(entries, 'joined').length;
}

/** The creator leads whenever nobody else does. */
function ensureLead(roster: Roster): Roster {
  const { creatorId } = roster.ride;
  const isNeeded = !findLeadId(roster) && findRosterEntry(roster, creatorId)?.status === 'joined';
  return isNeeded ? updateEntry(roster, creatorId, { role: 'lead' }) : roster;
}

/** A ride has one lead and one sweep, so the role's holder becomes a rider. */
export function assignRideRole(roster: Roster, userId: string, role: RideRole): Roster {
  const holder = role !== 'rider' && roster.entries.find((entry) => entry.role === role);
  const vacatedRoster = holder ? updateEntry(roster, holder.userId, { role: 'rider' }) : roster;
  return ensureLead(updateEntry(vacatedRoster, userId, { role }));
}

/** The first of `userIds` get the free slots, and the rest go to the end of the waitlist. */
export function admitRiders(roster: Roster, userIds: string[]): Roster {
  const freeSlotCount = countRosterFreeSlots(roster);
  const admittedEntries = userIds.map((userId, index): RosterEntry => {
    const status = index < freeSlotCount ? 'joined' : 'waitlisted';
    const entry = findRosterEntry(roster, userId) ?? createRosterEntry(userId, status);
    return { ...entry, status, needsApproval: false };
  });
  const otherEntries = roster.entries.filter(({ userId }) => !userIds.includes(userId));
  return ensureLead({ ...roster, entries: [...otherEntries, ...admittedEntries] });
}

/** Gives each free slot to the rider who has waited longest. */
export function promoteFromWaitlist(roster: Roster): Roster {
  const waitlistedIds = listUserIds(roster.entries, 'waitlisted');
  return admitRiders(roster, waitlistedIds.slice(0, countRosterFreeSlots(roster)));
}

/** Takes a rider who is not the creator off the ride, and passes on their slot and role. */
export function releaseRider(
  roster: Roster,
  userId: string,
  { isRemoval }: { isRemoval: boolean },
): Roster {
  const needsApproval = isRemoval || findRosterEntry(roster, userId)?.needsApproval;
  return promoteFromWaitlist(
    updateEntry(roster, userId, { ...createRosterEntry(userId, 'left'), needsApproval }),
  );
}

/** A declined rider needs approval again, even if the ride stops asking for it. */
export function declineRiders(roster: Roster, userIds: string[]): Roster {
  return userIds.reduce(
    (current, userId) => releaseRider(current, userId, { isRemoval: true }),
    roster,
  );
}

/**
 * Makes `creatorId` the creator, and the lead unless another rider was assigned. A new creator who
 * holds no slot is signed up like anyone else, so nobody loses their turn.
 */
export function transferRide(roster: Roster, creatorId: string): Roster {
  const previousCreatorId = roster.ride.creatorId;
  const status = findRosterEntry(roster, creatorId)?.status;
  const transferredRoster = admitRiders(
    { ...roster, ride: { ...roster.ride, creatorId } },
    !status || status === 'pending' ? [creatorId] : [],
  );
  // A waitlisted creator cannot lead, and the ride must not be left without a lead.
  const canLead = findRosterEntry(transferredRoster, creatorId)?.status === 'joined';
  return canLead && findLeadId(roster) === previousCreatorId
    ? assignRideRole(transferredRoster, creatorId, 'lead')
    : transferredRoster;
}

/**
 * Chooses who takes charge when the creator goes. Club members come before outsiders; then the
 * lead, the club's admins and leads, the sweep, and whoever joined first.
 */
export function findSuccessor(
  { ride, entries }: Roster,
  findClubRole: (userId: string) => ClubRole | undefined,
): RosterEntry | undefined {
  const others = entries.filter(
    ({ userId, status }) => status === 'joined' && userId !== ride.creatorId,
  );
  const members = others.filter(({ userId }) => findClubRole(userId));
  const candidates = members.length > 0 ? members : others;
  return (
    candidates.find(({ role }) => role === 'lead') ??
    members.find(({ userId }) => findClubRole(userId) !== 'member') ??
    candidates.find(({ role }) => role === 'sweep') ??
    candidates[0]
  );
}
