import { beforeEach, expect, jest, test } from '@jest/globals';
import { createFakePhone } from '../../../test/fakePhone';
import { createFakeTrackingServer } from '../../../test/fakeTrackingServer';

const RIDE = { id: 'ride', state: 'active', participants: [], viewer: { userId: 'rider' } };
const HOUR_SECONDS = 3600;

let phone;
let server;
let app;

const loadControls = () => jest.requireActual('./tracker/trackerControls');
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const getTimestamp = () => new Date().toISOString();
const endRide = () => Object.assign(server.status, { state: 'completed', endedAt: getTimestamp() });

async function startRide(ride = RIDE) {
  loadControls().startTracking(app.ports, ride);
  await flushPromises();
}

function planRide() {
  Object.assign(server.status, { state: 'planned', startedAt: null });
  return { ...RIDE, state: 'planned' };
}

function listIntervalSeconds(pings) {
  return pings
    .slice(1)
    .map(({ ts }, index) => (Date.parse(ts) - Date.parse(pings[index].ts)) / 1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createFakePhone();
  server = createFakeTrackingServer();
  app = phone.launchApp(server.apiClient, 'active');
  await flushPromises();
});

test('with the screen locked, pings go over HTTP every 5 s moving and every 30 s stopped', async () => {
  await startRide();
  expect(phone.updates.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: expect.any(Object),
  });
  app.lockScreen();
  await phone.deliverFixes({ seconds: 11 });
  await phone.deliverFixes({ seconds: 70, metresPerSecond: 0 });

  expect(listIntervalSeconds(server.pings)).toEqual([5, 5, 5, 30, 30]);
  expect(server.pings[0]).toMatchObject({ rideId: 'ride', speedKmh: 72, heading: null });
  expect(new Set(server.pings.slice(2).map(({ lat }) => lat)).size).toBe(1);
  expect(app.ports.realtimeChannel.sentMessages).toEqual([]);
});

test('in the foreground, pings use the socket and are dropped while it is down', async () => {
  const { realtimeChannel } = app.ports;
  await startRide();
  await phone.deliverFixes({ seconds: 6 });
  realtimeChannel.setStatus('reconnecting');
  await phone.deliverFixes({ seconds: 20 });
  realtimeChannel.setStatus('connected');
  await phone.deliverFixes({ seconds: 1 });
  expect(listIntervalSeconds(realtimeChannel.sentMessages)).toEqual([5, 21]);
  expect(server.pings).toEqual([]);
});

test('a launch by the system resumes the ride, and its end stops the task', async () => {
  await startRide();
  await phone.deliverFixes({ seconds: 50 });
  phone.launchApp(server.apiClient, 'background');
  await phone.deliverFixes({ seconds: 50 });
  expect(server.pings).toHaveLength(10);

  endRide();
  await phone.deliverFixes({ seconds: 20 });
  expect(phone.updates).toBeNull();
  expect(server.status.distanceKm).toBeCloseTo(2);
});

test('without a signal, sharing goes off at once, and the distance is reported after the end', async () => {
  await startRide();
  app.lockScreen();
  server.isReachable = false;
  loadControls().setSharing(app.ports, RIDE.id, false);
  await phone.deliverFixes({ seconds: HOUR_SECONDS, intervalSeconds: 10 });
  await jest.advanceTimersByTimeAsync(1);
  endRide();
  server.isReachable = true;
  app.ports.realtimeChannel.setStatus('connected');
  await flushPromises();

  expect(server.apiClient.sendPing).not.toHaveBeenCalled();
  expect(server.status.sharing).toBe(false);
  expect(server.status.distanceKm).toBeCloseTo(71.8);
  expect(phone.updates).toBeNull();
});

test.each([false, true])(
  'distance after an end that the phone missed does not count (finished: %s)',
  async (hasFinished) => {
    await startRide();
    server.isReachable = false;
    await phone.deliverFixes({ seconds: 590, intervalSeconds: 10 });
    endRide();
    await phone.deliverFixes({ seconds: 1200, intervalSeconds: 10 });
    if (hasFinished) loadControls().finishTracking(app.ports, RIDE.id);
    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(15_000);
    expect(server.status.distanceKm).toBeCloseTo(11.6);
    expect(phone.updates).toBeNull();
  },
);

test('a Start without a signal shows that sharing will begin, and is sent with its own time', async () => {
  const startedAt = getTimestamp();
  server.isReachable = false;
  loadControls().startRideOffline(app.ports, planRide());
  await phone.deliverFixes({ seconds: 510, intervalSeconds: 10 });
  const { useTrackerStore } = jest.requireActual('./tracker/trackerStore');
  expect(useTrackerStore.getState().trackedRide.isSharing).toBe(true);
  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(15_000);
  expect(server.status).toMatchObject({ startedAt, distanceKm: expect.closeTo(10) });
});

test.each([false, true])(
  'a rider keeps their distance while the lead’s Start waits for a signal (finished: %s)',
  async (hasFinished) => {
    const startedAt = getTimestamp();
    await startRide(planRide());
    await phone.deliverFixes({ seconds: 510, intervalSeconds: 10 });
    if (hasFinished) loadControls().finishTracking(app.ports, RIDE.id);
    await flushPromises();
    Object.assign(server.status, { state: 'active', startedAt });
    app.ports.realtimeChannel.setStatus('connected');
    await flushPromises();
    expect(server.status.distanceKm).toBeCloseTo(10);
  },
);

test('after a check-in, nothing is sent or counted until the ride starts', async () => {
  await startRide(planRide());
  app.lockScreen();
  await phone.deliverFixes({ seconds: 120 });
  expect(server.pings).toEqual([]);

  Object.assign(server.status, { state: 'active', startedAt: getTimestamp() });
  await phone.deliverFixes({ seconds: 100 });
  loadControls().finishTracking(app.ports, RIDE.id);
  await flushPromises();
  expect(server.pings).toHaveLength(20);
  expect(server.status.distanceKm).toBeCloseTo(2, 1);
  expect([server.status.hasFinished, phone.updates]).toEqual([true, null]);
});

test('tracking stops after 3 hours parked, and resuming continues the distance', async () => {
  await startRide();
  app.lockScreen();
  await phone.deliverFixes({ seconds: 51 });
  const parked = { metresPerSecond: 0, intervalSeconds: 60 };
  await phone.deliverFixes({ ...parked, seconds: 3 * HOUR_SECONDS - 60 });
  expect(phone.updates).not.toBeNull();
  await phone.deliverFixes({ ...parked, seconds: 60 });
  expect([phone.updates, server.status.sharing]).toEqual([null, false]);
  expect(phone.notifications[0].content.title).toBe('Tracking has stopped');

  await startRide();
  await phone.deliverFixes({ seconds: 51 });
  await startRide({ ...RIDE, id: 'other' });
  expect(server.apiClient.finishTracking.mock.calls).toEqual([
    [{ rideId: 'ride' }],
    [{ rideId: 'ride' }],
  ]);
  expect(server.status.distanceKm).toBeCloseTo(2);
});

test('without a signal, the privacy setting stops pings at once, and is sent after a restart', async () => {
  await startRide();
  app.lockScreen();
  server.isReachable = false;
  loadControls().setLocationSharing(app.ports, false);
  await phone.deliverFixes({ seconds: 10 });
  phone.launchApp(server.apiClient, 'background');
  server.isReachable = true;
  await phone.deliverFixes({ seconds: 70 });

  expect(server.apiClient.sendPing).not.toHaveBeenCalled();
  expect(server.status.sharing).toBe(false);
});

test('the privacy setting stops and resumes pings, and signing out stops the task', async () => {
  await startRide();
  app.lockScreen();
  server.status.sharing = false;
  for (const [locationSharing, expectedPingCount] of [
    [false, 0],
    [true, 1],
  ]) {
    app.session.setCurrentUser({ id: 'rider', locationSharing });
    await phone.deliverFixes({ seconds: 3 });
    expect(server.pings).toHaveLength(expectedPingCount);
  }
  app.session.endSession();
  await flushPromises();
  expect(phone.updates).toBeNull();
});

test.each(['hasPermission', 'isLocationEnabled'])(
  'updates are blocked until %s is true',
  async (condition) => {
    const { useLocationStore } = jest.requireActual('./location/locationService');
    phone[condition] = false;
    await startRide();
    expect(useLocationStore.getState()).toEqual({ isBlocked: true, position: null });
    phone[condition] = true;
    await phone.deliverFixes({ seconds: 3 });
    expect(useLocationStore.getState()).toMatchObject({ isBlocked: false, position: { lng: 77 } });
  },
);

test('a fix without a speed has no heading, although Android reports north', () => {
  const { toLocationFix } = jest.requireActual('../../adapters/locationFix');
  const headings = [0, 10].map((speed) => toLocationFix({ coords: { speed, heading: 0 } }).heading);
  expect(headings).toEqual([null, 0]);
});

test('a push in the reply to a ping is raised once, urgently, and a tap opens its path', async () => {
  const sentAt = new Date().toISOString();
  server.pushes = [
    {
      id: 'push',
      sentAt,
      title: 'SOS',
      body: 'Farhan needs help',
      priority: 'high',
      path: '/alert',
    },
  ];
  await startRide();
  app.lockScreen();
  await phone.deliverFixes({ seconds: 6 });
  const { ports } = phone.launchApp(server.apiClient, 'background');
  await phone.deliverFixes({ seconds: 1 });

  expect(server.pings.at(-1).knownPushIds).toEqual(['push']);
  expect(phone.notifications).toHaveLength(1);
  const [request] = phone.notifications;
  if (jest.requireActual('react-native').Platform.OS === 'android') {
    expect(phone.channels.get(request.trigger.channelId).importance).toBe('high');
  } else {
    expect(request).toMatchObject({
      trigger: null,
      content: { interruptionLevel: 'timeSensitive' },
    });
  }
  const openPath = jest.fn();
  phone.lastResponse = { notification: { request } };
  for (let index = 0; index < 2; index++) ports.notifier.subscribeToTaps(openPath);
  expect(openPath.mock.calls).toEqual([['/alert']]);
});
