import {
  addMilliseconds,
  DAY_MS,
  fromIndiaTime,
  MINUTE_MS,
  toIndiaTime,
} from '@ghatline/domain/common/time';
import { getDemoClub } from './clubCatalog';
import { type DemoContext, type DemoRider, getDemoRider } from './demoContext';
import { createDemoWaypoints } from './places';
import { PAST_DEMO_RIDES, type PastDemoRide } from './rideHistoryCatalog';

const START_HOUR = 6;
const BREAK_MINUTES = 55;
/** Each rider's own distance, as a multiple of the planned one. */
const DETOUR_FACTORS = [1.012, 1.004, 1.021, 0.998];
const HISTORY_KIND_PATTERN = /^(ride_|achievement_earned|club_milestone)/;

function getStartTime({ weeksAgo }: PastDemoRide, now: Date): Date {
  const today = toIndiaTime(now).startOf('day');
  const day =
    weeksAgo === undefined
      ? today.subtract(2, 'day').startOf('year').date(2)
      : today.day(0).subtract(weeksAgo, 'week');
  return fromIndiaTime(day.hour(START_HOUR));
}

async function createPastRide(
  context: DemoContext,
  ride: PastDemoRide,
  startAt: Date,
): Promise<void> {
  const { timeSource } = context;
  const club = getDemoClub(ride.club);
  const { api: leadApi } = getDemoRider(context, ride.riders[0]);
  const riders = [...new Set([...ride.riders, ...club.members])]
    .slice(0, ride.riderCount)
    .map((name) => getDemoRider(context, name));

  timeSource.setTime(addMilliseconds(startAt, -5 * DAY_MS));
  const {
    id: rideId,
    plannedKm,
    durationMinutes,
  } = await leadApi.createRide({
    title: ride.title,
    clubId: club.id,
    visibility: 'club',
    startAt: startAt.toISOString(),
    waypoints: createDemoWaypoints(ride.places),
  });
  for (const { api } of riders.slice(1)) await api.joinRide({ rideId });

  timeSource.setTime(startAt);
  await leadApi.startRide({ rideId });
  timeSource.advanceTime((durationMinutes + BREAK_MINUTES) * MINUTE_MS);
  await Promise.all(
    riders.map(({ api }, index) => {
      const detourFactor = DETOUR_FACTORS[index % DETOUR_FACTORS.length] ?? 1;
      return api.reportDistance({ rideId, distanceKm: plannedKm * detourFactor });
    }),
  );
  await leadApi.endRide({ rideId });
}

async function markHistoryRead({ api }: DemoRider): Promise<void> {
  const { items } = await api.listNotifications({ limit: 100 });
  const notificationIds = items
    .filter(({ kind }) => HISTORY_KIND_PATTERN.test(kind))
    .map(({ id }) => id);
  await api.markNotificationsRead({ notificationIds });
}

/** Completes the rides oldest first, so that achievements and milestones get believable dates. */
export async function createDemoRideHistory(context: DemoContext): Promise<void> {
  const now = context.timeSource.getCurrentTime();
  const schedule = PAST_DEMO_RIDES.map((ride) => ({ ride, startAt: getStartTime(ride, now) })).sort(
    (first, second) => first.startAt.getTime() - second.startAt.getTime(),
  );
  for (const { ride, startAt } of schedule) await createPastRide(context, ride, startAt);
  await Promise.all(context.riders.map(markHistoryRead));
}
