import type { RequestInput } from '@ghatline/domain/contract/endpoints';
import { BENGALURU, createActiveTestRide } from './rides';
import type { TestInstance, TestUser } from './testInstance';

const KM_PER_DEGREE = 111.19508;

/** A ping that is `northKm` north of Bengaluru, taken after riding there at 60 km/h. */
export function createPing(
  rideId: string,
  northKm = 0,
  overrides: Partial<RequestInput<'sendPing'>> = {},
) {
  return {
    rideId,
    lat: BENGALURU.lat + northKm / KM_PER_DEGREE,
    lng: BENGALURU.lng,
    speedKmh: 60,
    heading: 0,
    ts: new Date(Date.UTC(2026, 0, 1) + northKm * 60_000).toISOString(),
    ...overrides,
  };
}

/** Sends the pings of `distanceKm` of riding. */
export async function sendTestPings(rider: TestUser, rideId: string, distanceKm: number) {
  for (const northKm of [0, distanceKm]) await rider.api.sendPing(createPing(rideId, northKm));
}

/** An active ride whose riders all share their location. `riders[0]` is the lead, with number 1. */
export async function createLiveTestRide(
  server: Pick<TestInstance, 'createTestUser'>,
  riderCount: number,
  overrides?: Partial<RequestInput<'createRide'>>,
) {
  const riders = await Promise.all(
    Array.from({ length: riderCount }, () => server.createTestUser({ locationSharing: true })),
  );
  const { id: rideId } = await createActiveTestRide(riders[0], riders.slice(1), overrides);
  for (const rider of riders.slice(1)) await rider.api.beginTracking({ rideId });
  return { rideId, riders };
}
