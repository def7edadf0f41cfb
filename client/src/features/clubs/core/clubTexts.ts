import type { ClubMember, Membership } from '@ghatline/domain/clubs/membership';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatCount, formatMonth } from '@ghatline/domain/common/format';
import { countCalendarDays, type Instant, toIndiaTime } from '@ghatline/domain/common/time';
import { formatInviteCode } from '@ghatline/domain/invites/inviteCode';
import type { Invite } from '@ghatline/domain/invites/schemas';

/** A day and month further back than this could be mistaken for this year's. */
const MAX_RECENT_DAY_COUNT = 300;

export function describeJoinResult(club: Club, { status }: Membership): string {
  return status === 'active' ? `Welcome to ${club.name}` : 'Request sent to the admins';
}

export function buildClubInviteMessage(club: Club, { code, url }: Invite): string {
  return `Ride with ${club.name}, ${club.city}. Join us on Ghatline:\n${url}\nOr enter the code ${formatInviteCode(code)} in the app.`;
}

/** "31 club rides" */
export function describeRideCount({ completedRideCount }: ClubMember): string {
  return completedRideCount > 0
    ? formatCount(completedRideCount, 'club ride')
    : 'No club rides yet';
}

/** "2 Jan", or "Apr 2025" */
export function formatLastRide(lastRideAt: string, now: Instant): string {
  return countCalendarDays(lastRideAt, now) < MAX_RECENT_DAY_COUNT
    ? toIndiaTime(lastRideAt).format('D MMM')
    : formatMonth(lastRideAt);
}
