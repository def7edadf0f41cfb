import { formatDayAndTime, formatTime } from '@ghatline/domain/common/format';
import { countCalendarDays } from '@ghatline/domain/common/time';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { formatRideDistance } from './rideLabels';

/** "Sat 2 Jan, 6:30 am to 2:10 pm" */
export function formatRiddenPeriod({ startAt, startedAt, endedAt }: Ride): string {
  const from = startedAt ?? startAt;
  const to = endedAt ?? from;
  const formatEnd = countCalendarDays(from, to) === 0 ? formatTime : formatDayAndTime;
  return `${formatDayAndTime(from)} to ${formatEnd(to)}`;
}

export function buildSummaryMessage(ride: Ride): string {
  return [
    ride.title,
    formatRiddenPeriod(ride),
    ride.waypoints.map(({ label }) => label).join(' – '),
    `${formatRideDistance(ride)}, ridden with Ghatline`,
  ].join('\n');
}
