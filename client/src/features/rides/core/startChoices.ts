import {
  addMilliseconds,
  DAY_MS,
  fromIndiaTime,
  getElapsedMs,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toIndiaTime,
  WEEK_MS,
} from '@ghatline/domain/common/time';

const SUNDAY = 0;
const SATURDAY = 6;
const DEFAULT_TIME_OF_DAY_MS = 6 * HOUR_MS;
const EARLY_TIMES_OF_DAY_MS = [-30, 0, 30].map(
  (minutes) => DEFAULT_TIME_OF_DAY_MS + minutes * MINUTE_MS,
);
const MAX_OVERNIGHT_MEETING_LEAD_MS = 6 * HOUR_MS;

function getStartOfDay(instant: Instant): Date {
  return fromIndiaTime(toIndiaTime(instant).startOf('day'));
}

function getTimeOfDayMs(instant: Instant): number {
  return getElapsedMs(getStartOfDay(instant), instant);
}

function setTimeOfDay(day: Instant, timeOfDayMs: number): string {
  return addMilliseconds(getStartOfDay(day), timeOfDayMs).toISOString();
}

/** The first repeat of `startAt`, at intervals of `periodMs`, that is not before `now`. */
function findNextOccurrence(startAt: Instant, periodMs: number, now: Instant): string {
  const periodCount = Math.max(0, Math.ceil(getElapsedMs(startAt, now) / periodMs));
  return addMilliseconds(startAt, periodCount * periodMs).toISOString();
}

function findNextWeekday(weekday: number, timeOfDayMs: number, now: Instant): string {
  const dayOfThisWeek = fromIndiaTime(toIndiaTime(now).day(weekday));
  return findNextOccurrence(setTimeOfDay(dayOfThisWeek, timeOfDayMs), WEEK_MS, now);
}

/** The coming Sunday at 6:00 am. */
export function getDefaultStart(now: Instant): string {
  return findNextWeekday(SUNDAY, DEFAULT_TIME_OF_DAY_MS, now);
}

/** The same weekday and time as `startAt`, in the first later week that is not past. */
export function getRideAgainStart(startAt: Instant, now: Instant): string {
  return findNextOccurrence(addMilliseconds(startAt, WEEK_MS), WEEK_MS, now);
}

/** `startAt` if it is still ahead, otherwise the same time on the next day. */
export function rollToNextDay(startAt: Instant, now: Instant): string {
  return findNextOccurrence(startAt, DAY_MS, now);
}

/** The next three Saturdays and Sundays, at the time of day of `startAt`. */
export function listWeekendStarts(startAt: Instant | null, now: Instant): string[] {
  const timeOfDayMs = startAt === null ? DEFAULT_TIME_OF_DAY_MS : getTimeOfDayMs(startAt);
  return [SATURDAY, SUNDAY]
    .map((weekday) => findNextWeekday(weekday, timeOfDayMs, now))
    .flatMap((start) => [start, addMilliseconds(start, WEEK_MS).toISOString()])
    .sort()
    .slice(0, 3);
}

export function listEarlyStarts(day: Instant): string[] {
  return EARLY_TIMES_OF_DAY_MS.map((timeOfDayMs) => setTimeOfDay(day, timeOfDayMs));
}

/**
 * How long before `startAt` the riders meet, given a picked time of day. 11:30 pm for a
 * start at midnight means the evening before. The result is negative for a time after the start.
 */
export function getMeetingLeadMs(pickedTime: Instant, startAt: Instant): number {
  const leadMs = getTimeOfDayMs(startAt) - getTimeOfDayMs(pickedTime);
  return leadMs + DAY_MS <= MAX_OVERNIGHT_MEETING_LEAD_MS ? leadMs + DAY_MS : leadMs;
}
