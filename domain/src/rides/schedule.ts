import {
  addMilliseconds,
  DAY_MS,
  fromIndiaTime,
  getElapsedMs,
  HOUR_MS,
  type Instant,
  toIndiaTime,
  WEEK_MS,
} from '../common/time';
import { isRideOpen } from './policy';
import type { RideHeader } from './schemas';

type RideTimes = Pick<RideHeader, 'startAt' | 'meetAt'>;

export type ReminderKind = 'eveningBefore' | 'hourBefore' | 'start';

/** Start and check-in open this long before `startAt`. */
const START_WINDOW_MS = 2 * HOUR_MS;
const EVENING_REMINDER_HOUR = 19;

export function getStartWindowOpening({ startAt }: Pick<RideHeader, 'startAt'>): Date {
  return addMilliseconds(startAt, -START_WINDOW_MS);
}

export function isStartWindowOpen(ride: Pick<RideHeader, 'startAt'>, now: Instant): boolean {
  return getElapsedMs(getStartWindowOpening(ride), now) >= 0;
}

export function isCheckInOpen(ride: Pick<RideHeader, 'state' | 'startAt'>, now: Instant): boolean {
  return isRideOpen(ride) && isStartWindowOpen(ride, now);
}

/** A planned ride whose `startAt` is not after this time is no longer upcoming. */
export function getExpiryCutoff(now: Instant): Date {
  return addMilliseconds(now, -DAY_MS);
}

/** Whether nobody started the ride within a day of its time. */
export function isRideExpired(ride: Pick<RideHeader, 'state' | 'startAt'>, now: Instant): boolean {
  return ride.state === 'planned' && getElapsedMs(ride.startAt, getExpiryCutoff(now)) >= 0;
}

/** Whether the start is at most a day away. */
export function isRideImminent({ startAt }: Pick<RideHeader, 'startAt'>, now: Instant): boolean {
  return Math.abs(getElapsedMs(now, startAt)) <= DAY_MS;
}

export function getMeetingTime({ startAt, meetAt }: RideTimes): string {
  return meetAt ?? startAt;
}

export function shiftRideTimes({ startAt, meetAt }: RideTimes, offsetMs: number): RideTimes {
  return {
    startAt: addMilliseconds(startAt, offsetMs).toISOString(),
    meetAt: meetAt && addMilliseconds(meetAt, offsetMs).toISOString(),
  };
}

/** India has no daylight saving time, so every repeat keeps its weekday and its hour. */
export function listWeeklyTimes(firstTimes: RideTimes, repeatCount: number): RideTimes[] {
  return Array.from({ length: repeatCount }, (_, index) =>
    shiftRideTimes(firstTimes, index * WEEK_MS),
  );
}

export function listReminders(ride: RideTimes): { kind: ReminderKind; dueAt: Date }[] {
  const meetingTime = getMeetingTime(ride);
  const previousDay = toIndiaTime(meetingTime).subtract(1, 'day').startOf('day');
  return [
    { kind: 'eveningBefore', dueAt: fromIndiaTime(previousDay.hour(EVENING_REMINDER_HOUR)) },
    { kind: 'hourBefore', dueAt: addMilliseconds(meetingTime, -HOUR_MS) },
    { kind: 'start', dueAt: new Date(ride.startAt) },
  ];
}
