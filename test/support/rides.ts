import { addMilliseconds, HOUR_MS } from '@ghatline/domain/common/time';
import type { RequestInput } from '@ghatline/domain/contract/endpoints';
import type { TestInstance, TestUser } from './testInstance';

type RideOverrides = Partial<RequestInput<'createRide'>>;

export const BENGALURU = { label: 'Bengaluru', lat: 12.9716, lng: 77.5946 };
export const MANDYA = { label: 'Mandya', lat: 12.5223, lng: 76.897 };
export const MYSURU = { label: 'Mysuru', lat: 12.2958, lng: 76.6394 };

/** The time that is `offsetMs` from the system time, in ISO 8601. */
export function getTimeFromNow(offsetMs: number) {
  return addMilliseconds(Date.now(), offsetMs).toISOString();
}

/** A public ride from Bengaluru to Mysuru whose start window is open. */
export function createRideInput(overrides: RideOverrides = {}): RequestInput<'createRide'> {
  return {
    title: 'Mysuru breakfast run',
    startAt: getTimeFromNow(HOUR_MS),
    waypoints: [BENGALURU, MYSURU],
    visibility: 'public',
    ...overrides,
  };
}

export function createTestRide(creator: TestUser, overrides?: RideOverrides) {
  return creator.api.createRide(createRideInput(overrides));
}

/** Joins in sequence, so that the order of `riders` is the order of the waitlist. */
export async function joinTestRide(ride: { id: string }, riders: TestUser[]) {
  for (const rider of riders) await rider.api.joinRide({ rideId: ride.id });
}

export async function createActiveTestRide(
  creator: TestUser,
  riders: TestUser[] = [],
  overrides?: RideOverrides,
) {
  const ride = await createTestRide(creator, overrides);
  await joinTestRide(ride, riders);
  return creator.api.startRide({ rideId: ride.id });
}

export function createTestRiders(server: Pick<TestInstance, 'createTestUser'>, count: number) {
  return Promise.all(Array.from({ length: count }, () => server.createTestUser()));
}
