import {
  countCalendarDays,
  getElapsedMs,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toIndiaTime,
} from './time';

const indianNumberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 1 });

/** "1,00,000" */
export function formatNumber(value: number): string {
  return indianNumberFormat.format(value);
}

/** "1 rider", "2,000 riders" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "2.4 km", "1,185 km" */
export function formatKilometres(distanceKm: number): string {
  return `${formatNumber(distanceKm < 10 ? distanceKm : Math.round(distanceKm))} km`;
}

/** "45 min", "7 h 40 min" */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(Math.round(durationMinutes) / 60);
  const minutes = Math.round(durationMinutes) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "Sun 10 Jan" */
export function formatDay(instant: Instant): string {
  return toIndiaTime(instant).format('ddd D MMM');
}

/** "6:00 am" */
export function formatTime(instant: Instant): string {
  return toIndiaTime(instant).format('h:mm a');
}

/** "Sun 10 Jan, 6:00 am" */
export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** "Apr 2025" */
export function formatMonth(instant: Instant): string {
  return toIndiaTime(instant).format('MMM YYYY');
}

/** "Just now", "5 min ago", "2 h ago", "Yesterday", "Mon 4 Jan", "4 Jan 2025" */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = getElapsedMs(instant, now);
  const dayCount = countCalendarDays(instant, now);
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (dayCount === 0 || ageMs < 12 * HOUR_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  return dayCount < 300 ? formatDay(instant) : toIndiaTime(instant).format('D MMM YYYY');
}

/** Every list joins `users` for names, so this is what other riders see of a deleted account. */
export const TOMBSTONE_NAME = 'Deleted rider';

/** The name that a rider is called by. Leading initials, as in "K. S. Ravi", are skipped. */
export function getFirstName(fullName: string): string {
  if (fullName === TOMBSTONE_NAME) return fullName;
  const words = fullName.trim().split(/\s+/);
  return words.find((word) => !/^(?:[A-Z]|(?:[A-Za-z]\.)+[A-Z]?)$/.test(word)) ?? fullName;
}
