import { addMilliseconds, MINUTE_MS } from '@ghatline/domain/common/time';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { Dependencies } from '@ghatline/server/core/common/Dependencies';
import { getDemoClub } from './clubCatalog';
import { type DemoRider, getDemoRider } from './demoContext';
import { createDemoWaypoints } from './places';

const TITLE = 'Sakleshpur estate ride';
const LEAD = 'Meera Hegde';
const SWEEP = 'Kiran Shetty';
const MEMBER_COUNT = 16;
const PLACES = ['Cubbon Park', 'Kunigal', 'Sakleshpur'] as const;
const INITIAL_RIDE_AGE_MS = 10 * MINUTE_MS;

/** It names no club, so that nothing a developer does to the clubs can prevent it. */
async function startDemoRide(
  { database, timeSource }: Dependencies,
  riders: DemoRider[],
): Promise<string> {
  const { api: leadApi } = getDemoRider({ riders }, LEAD);
  const now = timeSource.getCurrentTime();
  const { id: rideId } = await leadApi.createRide({
    title: TITLE,
    visibility: 'public',
    startAt: addMilliseconds(now, MINUTE_MS).toISOString(),
    waypoints: createDemoWaypoints(PLACES),
  });
  for (const name of [...getDemoClub('Kaapi & Corners').members.slice(0, MEMBER_COUNT), SWEEP]) {
    const { id: userId, api } = getDemoRider({ riders }, name);
    await api.joinRide({ rideId });
    if (name === SWEEP) await leadApi.setParticipantRole({ rideId, userId, role: 'sweep' });
  }
  await leadApi.startRide({ rideId });
  // The time source cannot be set back here, because requests are being served.
  const startedAt = addMilliseconds(now, -INITIAL_RIDE_AGE_MS);
  await database.rides.updateRides({ id: rideId, startAt: startedAt.toISOString(), startedAt });
  return rideId;
}

/** Returns the demo ride that is under way, and starts one if none is. */
export async function ensureActiveRide(
  dependencies: Dependencies,
  riders: DemoRider[],
): Promise<Ride> {
  const { api } = getDemoRider({ riders }, SWEEP);
  const { items } = await api.listRides({ scope: 'mine', limit: 100 });
  const activeRide = items.find(({ title, state }) => title === TITLE && state === 'active');
  return api.getRide({ rideId: activeRide?.id ?? (await startDemoRide(dependencies, riders)) });
}
