import type { ClubMember, Membership } from '@ghatline/domain/clubs/membership';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatCount, formatMonth } from '@ghatline/domain/common/format';
import { toIndiaTime } from '@ghatline/domain/common/time';
import { formatInviteCode } from '@ghatline/domain/invites/inviteCode';
import type { Invite } from '@ghatline/domain/invites/schemas';

export function describeJoinResult(club: Club, { status }: Membership): string {
  return status === 'active' ? `Welcome to ${club.name}` : 'Request sent to the admins';
}

export function buildClubInviteMessage(club: Club, { code, url }: Invite): string {
  return `Ride with ${club.name}, ${club.city}. Join us on Ghatline:\n${url}\nOr enter the code ${formatInviteCode(code)} in the app.`;
}

/** "Joined Apr 2025 · 31 club rides" */
export function describeMemberHistory({ joinedAt, completedRideCount }: ClubMember): string {
  const rideCountText = formatCount(completedRideCount, 'club ride');
  return joinedAt ? `Joined ${formatMonth(joinedAt)} · ${rideCountText}` : rideCountText;
}

/** "Last ride 2 Jan 2027" */
export function describeLastRide(lastRideAt: string): string {
  return `Last ride ${toIndiaTime(lastRideAt).format('D MMM YYYY')}`;
}
