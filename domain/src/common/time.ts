import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

/** Asia/Kolkata has no daylight saving time, so a fixed offset is exact. */
const INDIA_UTC_OFFSET_MINUTES = 330;

/** A `Date`, an ISO 8601 string, or milliseconds since the epoch. */
export type Instant = Date | string | number;

/** Returns a value whose fields (hour, weekday, ...) are those of `instant` in Asia/Kolkata. */
export function toIndiaTime(instant: Instant): Dayjs {
  return dayjs.utc(new Date(instant)).add(INDIA_UTC_OFFSET_MINUTES, 'minute');
}

/** The inverse of `toIndiaTime`. A string has the form `YYYY-MM-DDTHH:mm`. */
export function fromIndiaTime(localTime: Dayjs | string): Date {
  return dayjs.utc(localTime).subtract(INDIA_UTC_OFFSET_MINUTES, 'minute').toDate();
}

export function addMilliseconds(instant: Instant, durationMs: number): Date {
  return new Date(new Date(instant).getTime() + durationMs);
}

/** Negative when `to` is before `from`. */
export function getElapsedMs(from: Instant, to: Instant): number {
  return new Date(to).getTime() - new Date(from).getTime();
}

/** The number of midnights in Asia/Kolkata between `from` and `to`. */
export function countCalendarDays(from: Instant, to: Instant): number {
  return toIndiaTime(to).startOf('day').diff(toIndiaTime(from).startOf('day'), 'day');
}
