import {
  formatDay,
  formatDayAndTime,
  formatDuration,
  formatKilometres,
} from '@ghatline/domain/common/format';
import {
  countCalendarDays,
  getElapsedMs,
  type Instant,
  MINUTE_MS,
  toIndiaTime,
} from '@ghatline/domain/common/time';
import { formatRouteDistance } from '@ghatline/domain/maps/routeFormat';
import type { WaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import { formatMeeting, formatRoute } from '@ghatline/domain/rides/format';
import { isRideExpired } from '@ghatline/domain/rides/schedule';
import type {
  Participant,
  Ride,
  RideHeader,
  RideRole,
  RideState,
} from '@ghatline/domain/rides/schemas';
import type { Tone } from '../../../theme/colors';

interface StatusLabel {
  label: string;
  tone: Tone;
}

export const ROLE_NAMES: Record<RideRole, string> = {
  lead: 'Lead',
  sweep: 'Sweep',
  rider: 'Rider',
};

const STATE_LABELS: Record<RideState, StatusLabel> = {
  planned: { label: 'Planned', tone: 'blue' },
  active: { label: 'Active', tone: 'green' },
  completed: { label: 'Completed', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const JOINED_LABELS: Record<RideRole, string> = {
  lead: 'You’re leading',
  sweep: 'You’re the sweep',
  rider: 'You’re going',
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function getStateLabel(ride: RideHeader, now: Instant): StatusLabel {
  return isRideExpired(ride, now)
    ? { label: 'Not started', tone: 'neutral' }
    : STATE_LABELS[ride.state];
}

export function getViewerLabel({ viewer }: RideHeader): StatusLabel | null {
  if (viewer.status === 'joined') return { label: JOINED_LABELS[viewer.role], tone: 'green' };
  if (viewer.status === 'waitlisted') return { label: 'On the waitlist', tone: 'amber' };
  return viewer.status === 'pending' ? { label: 'Waiting for approval', tone: 'amber' } : null;
}

/** The distance ridden once it is known, and the planned distance until then. */
export function formatRideDistance(ride: RideHeader): string {
  return ride.actualKm ? formatKilometres(ride.actualKm) : formatRouteDistance(ride);
}

/** "in 3 days", "tomorrow", "in 1 h 20 min", "now" */
export function formatCountdown(startAt: Instant, now: Instant): string {
  const dayCount = countCalendarDays(now, startAt);
  const remainingMinutes = getElapsedMs(now, startAt) / MINUTE_MS;
  if (dayCount > 0) return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
  return remainingMinutes < 1 ? 'now' : `in ${formatDuration(remainingMinutes)}`;
}

/** "Tomorrow · Fri 8 Jan", "Sun 10 Jan", "Sat 26 Dec 2026" */
export function formatDayHeading(day: Instant, now: Instant): string {
  const relativeName = RELATIVE_DAY_NAMES[countCalendarDays(now, day)];
  if (relativeName) return `${relativeName} · ${formatDay(day)}`;
  const year = toIndiaTime(day).year();
  return year === toIndiaTime(now).year() ? formatDay(day) : `${formatDay(day)} ${year}`;
}

export function formatWaypointKind(kind: WaypointKind, index: number): string {
  return { start: 'Start', stop: `Stop ${index}`, end: 'End' }[kind];
}

export function describeAudience({ visibility, clubName, requiresApproval }: RideHeader): string {
  const audience = {
    private: 'Only riders with the code',
    club: `Only ${clubName ?? 'club'} members`,
    public: 'Any rider',
  }[visibility];
  return `${audience} can ${requiresApproval ? 'ask to join' : 'join'}`;
}

export function buildRideInviteMessage(
  ride: Ride,
  { code, url }: { code: string; url: string },
): string {
  return [
    ride.title,
    formatDayAndTime(ride.startAt),
    formatMeeting(ride),
    formatRoute(ride),
    `Join on Ghatline with code ${code}: ${url}`,
  ].join('\n');
}

/** "TVS Ronin · With pillion", or an empty string. */
export function describeBike({ bikeName, hasPillion }: Participant): string {
  return [bikeName, hasPillion && 'With pillion'].filter(Boolean).join(' · ');
}
