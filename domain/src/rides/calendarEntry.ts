import { formatTime } from '../common/format';
import { addMilliseconds, MINUTE_MS } from '../common/time';
import { formatRoute } from './format';
import { getMeetingTime } from './schedule';
import type { Ride, RideHeader } from './schemas';

interface CalendarEntry {
  start: Date;
  end: Date;
  description: string;
}

/** A rider must be there at the meeting time, so the entry begins then. */
export function buildCalendarEntry(
  ride: RideHeader & Pick<Ride, 'waypoints' | 'notes' | 'durationMinutes'>,
): CalendarEntry {
  return {
    start: new Date(getMeetingTime(ride)),
    end: addMilliseconds(ride.startAt, Math.max(ride.durationMinutes, 1) * MINUTE_MS),
    description: [`Starts at ${formatTime(ride.startAt)}.`, formatRoute(ride), ride.notes]
      .join('\n')
      .trim(),
  };
}
