import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@ghatline/domain/common/time';
import { completeIdleRidesJob } from '@ghatline/server/core/tracking/autoCompletion';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { createTestClub } from '../../support/clubs';
import { listNotificationsOfKind } from '../../support/notifications';
import { createActiveTestRide, createTestRide, joinTestRide } from '../../support/rides';
import { createLiveTestRide, createPing, sendTestPings } from '../../support/tracking';

const server = await setUpApiTest();
const listCodes = ({ achievements }) => achievements.map(({ code }) => code);

test('acceptance check 12: a completed first ride earns first_ride and counts in the stats', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 1);
  const [{ api }] = riders;
  await sendTestPings(riders[0], rideId, 42);
  assert.equal((await api.getStats({})).completedRideCount, 0);
  await api.endRide({ rideId });

  const stats = await api.getStats({});
  assert.deepEqual(listCodes(stats), ['first_ride']);
  assert.deepEqual(
    [stats.completedRideCount, stats.totalKm, stats.longestRideKm].map(Math.round),
    [1, 42, 42],
  );
  assert.equal((await listNotificationsOfKind(riders[0], 'achievement_earned')).length, 1);
});

test('the server’s sum ignores a jump and an inaccurate ping', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 1);
  const [{ api }] = riders;
  await api.sendPing(createPing(rideId, 0));
  await api.sendPing(createPing(rideId, 1, { lng: 79 }));
  await api.sendPing(createPing(rideId, 2, { lng: 77.6, accuracyM: 51 }));
  await api.sendPing(createPing(rideId, 3));
  assert.equal((await api.endRide({ rideId })).actualKm.toFixed(2), '3.00');
});

test('actualKm is the median of the non-zero distances, and an absent rider gets no credit', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 6);
  const [lead, finisher, , silentRider, absentRider, leaver] = riders;
  for (const [index, distanceKm] of [120, 30, 110, 0, 5, 2].entries()) {
    if (distanceKm > 0) await sendTestPings(riders[index], rideId, distanceKm);
  }
  await finisher.api.finishTracking({ rideId });
  await leaver.api.leaveRide({ rideId });
  const ride = await lead.api.endRide({ rideId, absentUserIds: [absentRider.id] });

  assert.equal(Math.round(ride.actualKm), 110);
  const silentIds = ride.participants
    .filter(({ hasPinged }) => !hasPinged)
    .map(({ userId }) => userId);
  assert.deepEqual(silentIds, [silentRider.id]);
  const stats = await Promise.all(riders.map(({ api }) => api.getStats({})));
  assert.deepEqual(
    stats.map(({ completedRideCount }) => completedRideCount),
    [1, 1, 1, 1, 0, 0],
  );
  assert.deepEqual(
    stats.map(({ totalKm }) => Math.round(totalKm)),
    [120, 30, 110, 0, 0, 0],
  );

  const completion = await lead.api.getRideCompletion({ rideId });
  assert.deepEqual([completion.riderCount, listCodes(completion)], [4, ['first_ride', 'km_100']]);
  assert.equal((await absentRider.api.getRideCompletion({ rideId })).ownDistanceKm, null);
});

test('the larger of the two totals stands, unless it exceeds 200 km/h over the ride', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 1);
  const [{ api }] = riders;
  await sendTestPings(riders[0], rideId, 50);
  server.timeSource.advanceTime(HOUR_MS);
  await api.reportDistance({ rideId, distanceKm: 20 });
  assert.equal(Math.round((await api.endRide({ rideId })).actualKm), 50);

  server.timeSource.advanceTime(10 * HOUR_MS);
  await assertRefused(api.reportDistance({ rideId, distanceKm: 210 }), 'IMPLAUSIBLE_DISTANCE');
  assert.equal((await api.reportDistance({ rideId, distanceKm: 199 })).distanceKm, 199);
});

test('a Start that waited hours for a signal keeps its time, and notifies nobody', async () => {
  const [lead, rider] = await Promise.all([server.createTestUser(), server.createTestUser()]);
  const { id: rideId } = await createTestRide(lead);
  await joinTestRide({ id: rideId }, [rider]);
  const startedAt = server.timeSource.getCurrentTime().toISOString();
  server.timeSource.advanceTime(3 * HOUR_MS);
  assert.equal((await lead.api.startRide({ rideId, startedAt })).startedAt, startedAt);
  assert.equal((await lead.api.reportDistance({ rideId, distanceKm: 120 })).distanceKm, 120);
  assert.deepEqual(await listNotificationsOfKind(rider, 'ride_started'), []);
});

test('a startedAt before the start window is refused, and one in the future is ignored', async () => {
  const { api } = await server.createTestUser();
  const { id: rideId, startAt } = await createTestRide({ api });
  await assertRefused(
    api.startRide({ rideId, startedAt: '2020-01-01T00:00:00Z' }),
    'START_WINDOW_NOT_OPEN',
  );
  assert.ok(
    (await api.startRide({ rideId, startedAt: '2099-01-01T00:00:00Z' })).startedAt < startAt,
  );
});

test('ownTotalKm sums the rides up to the summarised one', async () => {
  const lead = await server.createTestUser({ locationSharing: true });
  const rideIds = [];
  for (const distanceKm of [70, 50]) {
    const { id: rideId } = await createActiveTestRide(lead);
    await sendTestPings(lead, rideId, distanceKm);
    rideIds.push((await lead.api.endRide({ rideId })).id);
  }
  const completions = await Promise.all(
    rideIds.map((rideId) => lead.api.getRideCompletion({ rideId })),
  );
  assert.deepEqual(
    completions.map(({ ownTotalKm }) => Math.round(ownTotalKm)),
    [70, 120],
  );
});

test('stats, achievements and the club follow a total that arrives after the end', async () => {
  const lead = await server.createTestUser();
  const { id: clubId } = await createTestClub(lead);
  const { id: rideId } = await createActiveTestRide(lead, [], { clubId });
  server.timeSource.advanceTime(11 * HOUR_MS);
  await lead.api.reportDistance({ rideId, distanceKm: 60 });
  await lead.api.endRide({ rideId });
  for (const distanceKm of [1000, 1000, 70]) await lead.api.reportDistance({ rideId, distanceKm });

  const club = await lead.api.getClub({ clubId });
  assert.deepEqual([club.completedRideCount, club.totalKm], [1, 1000]);
  assert.equal((await lead.api.getStats({})).totalKm, 1000);
  const completion = await lead.api.getRideCompletion({ rideId });
  assert.deepEqual(
    [completion.actualKm, listCodes(completion)],
    [1000, ['first_ride', 'km_100', 'km_1000']],
  );
  assert.deepEqual(completion.clubMilestones, [{ kind: 'rides', threshold: 1 }]);
});

test('the tenth completed ride earns rides_10, and nothing that was earned before', async () => {
  const lead = await server.createTestUser();
  const codesByRide = [];
  for (let index = 0; index < 10; index++) {
    const { id: rideId } = await createActiveTestRide(lead);
    await lead.api.endRide({ rideId });
    codesByRide.push(listCodes(await lead.api.getRideCompletion({ rideId })));
  }
  assert.deepEqual(codesByRide, [['first_ride'], ...Array(8).fill([]), ['rides_10']]);
});

test('a ride completes 12 hours after its last ping, and that wait is not riding time', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 1);
  const [{ api }] = riders;
  server.timeSource.advanceTime(2 * HOUR_MS);
  await sendTestPings(riders[0], rideId, 80);
  await server.dependencies.pingRelay.flushRide(rideId);

  for (const [hourCount, expectedState] of [
    [11.9, 'active'],
    [0.2, 'completed'],
  ]) {
    server.timeSource.advanceTime(hourCount * HOUR_MS);
    await completeIdleRidesJob.run(server.dependencies);
    assert.equal((await api.getRide({ rideId })).state, expectedState);
  }
  const { actualKm, durationMinutes } = await api.getRideCompletion({ rideId });
  assert.deepEqual([actualKm, durationMinutes].map(Math.round), [80, 120]);
  assert.equal((await listNotificationsOfKind(riders[0], 'ride_completed')).length, 1);
});
