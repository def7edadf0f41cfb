import {
  addMilliseconds,
  DAY_MS,
  fromIndiaTime,
  MINUTE_MS,
  toIndiaTime,
} from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { getExpiryCutoff } from '@ghatline/domain/rides/schedule';
import sql from 'sql-template-tag';
import { getDemoClub } from './clubCatalog';
import { type DemoContext, getDemoRider } from './demoContext';
import { createDemoWaypoints } from './places';
import { DEMO_RIDES, type DemoRide } from './rideCatalog';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

function getStartTime({ schedule }: DemoRide, now: Date): Date {
  if (!schedule)
    return new Date((Math.floor(now.getTime() / QUARTER_HOUR_MS) + 4) * QUARTER_HOUR_MS);
  const comingSunday = toIndiaTime(now).startOf('day').day(7);
  return fromIndiaTime(comingSunday.add(schedule.dayOffset, 'day').hour(schedule.hour));
}

async function addDemoParticipants(
  context: DemoContext,
  ride: DemoRide,
  rideId: string,
): Promise<void> {
  const { api: creatorApi } = getDemoRider(context, ride.creator);
  const members = getDemoClub(ride.club).members.slice(0, ride.memberCount);
  for (const name of [ride.creator, ride.sweep ?? [], members].flat()) {
    const { id: userId, api } = getDemoRider(context, name);
    await api.joinRide({ rideId });
    await api.updateParticipation({
      rideId,
      bikeId: (await api.listBikes({})).items[0]?.id,
      hasPillion: name === members[2],
      phoneVisibility: members.includes(name) ? 'none' : 'all',
    });
    if (name !== ride.sweep) continue;
    await creatorApi.approveParticipants({ rideId, userIds: [userId] });
    await creatorApi.setParticipantRole({ rideId, userId, role: 'sweep' });
  }
}

/** The first members stay unchecked, so that the member login can tap "I'm here". */
async function checkInDemoParticipants(
  context: DemoContext,
  ride: DemoRide,
  rideId: string,
): Promise<void> {
  const { api } = getDemoRider(context, ride.creator);
  const joined = (await api.getRide({ rideId })).participants.filter(
    ({ status }) => status === 'joined',
  );
  const arrivals = new Set([...joined.filter(({ role }) => role !== 'rider'), ...joined.reverse()]);
  for (const { userId } of [...arrivals].slice(0, ride.checkedInCount)) {
    await api.setCheckIn({ rideId, userId });
  }
}

async function createDemoRide(context: DemoContext, ride: DemoRide): Promise<void> {
  const { timeSource } = context;
  const now = timeSource.getCurrentTime();
  const { api } = getDemoRider(context, ride.creator);
  const startAt = getStartTime(ride, now);
  const announcementAgeMs = (4 * DAY_MS) / (DEMO_RIDES.indexOf(ride) + 1);
  timeSource.setTime(addMilliseconds(startAt < now ? startAt : now, -announcementAgeMs));

  const { id: rideId } = await api.createRide({
    ...ride,
    clubId: getDemoClub(ride.club).id,
    startAt: startAt.toISOString(),
    meetAt: addMilliseconds(startAt, -30 * MINUTE_MS).toISOString(),
    waypoints: createDemoWaypoints(ride.places),
  });
  await addDemoParticipants(context, ride, rideId);
  if (ride.cancelReason) await api.cancelRide({ rideId, reason: ride.cancelReason });
  timeSource.resetTime();
  if (ride.checkedInCount) await checkInDemoParticipants(context, ride, rideId);
}

export async function createDemoRides(context: DemoContext): Promise<void> {
  for (const ride of DEMO_RIDES) await createDemoRide(context, ride);
}

/** Schedules again each ride whose day has passed, so that an old database has upcoming rides. */
export async function renewDemoRides(context: DemoContext): Promise<void> {
  const { db, dependencies, timeSource } = context;
  const currentTitles = await db.queryValues<string>(sql`
    SELECT title FROM rides WHERE start_at > ${getExpiryCutoff(timeSource.getCurrentTime())}`);
  for (const ride of DEMO_RIDES) {
    if (ride.cancelReason || currentTitles.includes(ride.title)) continue;
    try {
      await createDemoRide(context, ride);
    } catch (error) {
      // The developer may have deleted the club, or removed one of its riders.
      if (!(error instanceof ApiError)) throw error;
      timeSource.resetTime();
      dependencies.logger.warn(
        { title: ride.title, code: error.code },
        'demo ride renewal was refused',
      );
    }
  }
}
