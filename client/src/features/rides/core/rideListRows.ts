import type { Instant } from '@ghatline/domain/common/time';
import type { RideSummary } from '@ghatline/domain/rides/schemas';
import { formatDayHeading } from './rideLabels';

interface RideListRow {
  ride: RideSummary;
  /** Set on the first ride of each group. */
  heading?: string;
}

/** Active rides come first. The others keep their order, grouped by their day in India. */
export function groupRidesByDay(rides: RideSummary[], now: Instant): RideListRow[] {
  const rows = [
    ...rides
      .filter(({ state }) => state === 'active')
      .map((ride) => ({ ride, heading: 'Riding now' })),
    ...rides
      .filter(({ state }) => state !== 'active')
      .map((ride) => ({ ride, heading: formatDayHeading(ride.startAt, now) })),
  ];
  return rows.map((row, index) =>
    row.heading === rows[index - 1]?.heading ? { ride: row.ride } : row,
  );
}
