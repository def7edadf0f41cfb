import { formatCount, formatDayAndTime, formatTime } from '../common/format';
import { truncateText } from '../common/text';
import { formatRouteDistance } from '../maps/routeFormat';
import { MAX_RIDE_CAPACITY } from './inputSchemas';
import { countFreeSlots } from './policy';
import { getMeetingTime } from './schedule';
import type { Ride, RideHeader } from './schemas';

type Meeting = Pick<RideHeader, 'startAt' | 'meetAt' | 'meetingPoint'>;

/** A ride without a capacity of its own shows its free slots only from this count down. */
const SCARCE_SLOT_COUNT = 10;

/** "Meet at 5:30 am · Cubbon Park" */
export function formatMeeting(ride: Meeting): string {
  return `Meet at ${formatTime(getMeetingTime(ride))} · ${ride.meetingPoint}`;
}

/** "Sun 10 Jan, 6:00 am from Cubbon Park. Meet at 5:30 am." */
export function formatRidePlan({ startAt, meetAt, meetingPoint }: Meeting): string {
  const meetingText = meetAt ? ` Meet at ${formatTime(meetAt)}.` : '';
  return `${formatDayAndTime(startAt)} from ${meetingPoint}.${meetingText}`;
}

/** "Cubbon Park – Kunigal – Chikmagalur (251 km)" */
export function formatRoute(ride: Pick<Ride, 'waypoints' | 'plannedKm' | 'isApproximate'>): string {
  return `${ride.waypoints.map(({ label }) => label).join(' – ')} (${formatRouteDistance(ride)})`;
}

/** Whether the number of free slots is worth showing. */
export function hasLimitedSlots(ride: Pick<RideHeader, 'capacity' | 'joinedCount'>): boolean {
  return ride.capacity < MAX_RIDE_CAPACITY || countFreeSlots(ride) <= SCARCE_SLOT_COUNT;
}

/** "4 places left", "Ride is full", or "18 going" */
export function formatAvailability(ride: Pick<RideHeader, 'capacity' | 'joinedCount'>): string {
  if (!hasLimitedSlots(ride)) return `${ride.joinedCount} going`;
  const freeSlotCount = countFreeSlots(ride);
  return freeSlotCount === 0 ? 'Ride is full' : `${formatCount(freeSlotCount, 'place')} left`;
}

/** "coffee-country-run.gpx" */
export function getRideFileName({ title }: Pick<RideHeader, 'title'>, extension: string): string {
  const words = title.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['ride'];
  // File systems allow 255 bytes, and a character takes up to 4.
  return `${truncateText(words.join('-'), 60)}.${extension}`;
}
