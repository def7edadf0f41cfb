import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@ghatline/domain/common/time';
import { PUSH_RETENTION_MS } from '@ghatline/domain/notifications/pushes';
import { createSocketPushSender } from '@ghatline/server/adapters/websocket/pushSender';
import { deleteExpiredPushesJob } from '@ghatline/server/core/notifications/pushRelay';
import { sendRideReminderJob } from '@ghatline/server/core/rides/reminders';
import { completeIdleRidesJob } from '@ghatline/server/core/tracking/autoCompletion';
import sql from 'sql-template-tag';
import { createAdjustableTimeSource } from '../../../dev/fakes/timeSource';
import { assertRefused } from '../../support/assertions';
import { createTestClub } from '../../support/clubs';
import { listNotificationsOfKind } from '../../support/notifications';
import { createActiveTestRide, createTestRide } from '../../support/rides';
import { createTestDatabase } from '../../support/testDatabase';
import { createTestApiClient, startTestInstance } from '../../support/testInstance';
import { createLiveTestRide, createPing } from '../../support/tracking';
import { waitUntil } from '../../support/waitUntil';

const database = await createTestDatabase();
const timeSource = createAdjustableTimeSource();
const startInstance = () =>
  startTestInstance(database.url, { timeSource, createPushSender: createSocketPushSender });
const first = await startInstance();
let second = await startInstance();
const connectToSecond = (rider) => createTestApiClient(second.url, rider.token);

after(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await database.drop();
});

test('riders on different instances see each other, and see sharing go off', async () => {
  const { rideId, riders } = await createLiveTestRide(first, 2);
  const sockets = [await first.openSocket(riders[0]), await second.openSocket(riders[1])];
  for (const socket of sockets) socket.sendMessage({ type: 'ping', ...createPing(rideId) });
  await sockets[0].waitForMessage('ping', ({ positions }) =>
    positions.some(([number]) => number === 2),
  );
  await sockets[1].waitForMessage('ping', ({ positions }) =>
    positions.some(([number]) => number === 1),
  );

  await riders[1].api.setSharing({ rideId, sharing: false });
  await sockets[1].waitForMessage('sharing_off');
  sockets[1].sendMessage({ type: 'ping', ...createPing(rideId, 1) });
  assert.equal((await sockets[1].waitForMessage('error')).code, 'SHARING_OFF');
});

test('a burst of the longest possible pings crosses instances', async () => {
  const { rideId, riders } = await createLiveTestRide(first, 1);
  const [sender, receiver] = [
    await first.openSocket(riders[0]),
    await second.openSocket(riders[0]),
  ];
  const longNumber = 0.0000012345678901234567;
  const readings = {
    lat: -longNumber,
    lng: -longNumber,
    speedKmh: longNumber,
    heading: longNumber,
    accuracyM: longNumber,
  };
  for (let index = 0; index < 99; index++)
    sender.sendMessage({ type: 'ping', ...createPing(rideId, 0, readings) });
  sender.sendMessage({ type: 'ping', ...createPing(rideId) });
  await receiver.waitForMessage('ping', ({ positions }) => positions[0][1] === 12.9716);
  assert.deepEqual(
    first.logLines.filter((line) => line.includes('event bus')),
    [],
  );
});

test('distance counts once when pings alternate between instances, and survives a restart', async () => {
  const { rideId, riders } = await createLiveTestRide(first, 1);
  const [rider] = riders;
  const routes = [
    { api: rider.api, otherSocket: await second.openSocket(rider) },
    { api: connectToSecond(rider), otherSocket: await first.openSocket(rider) },
  ];
  for (const [northKm, { api, otherSocket }] of [...routes, ...routes].entries()) {
    await api.sendPing(createPing(rideId, northKm, { heading: northKm }));
    // A phone's pings are seconds apart, so each has crossed before the next is sent.
    await otherSocket.waitForMessage('ping', ({ positions }) => positions[0][4] === northKm);
  }
  await second.stop();
  second = await startInstance();
  await (await second.openSocket(rider)).waitForMessage('ping');
  await connectToSecond(rider).sendPing(createPing(rideId, 8));
  assert.equal((await connectToSecond(rider).endRide({ rideId })).actualKm.toFixed(1), '8.0');
});

test('a ride completes exactly once when both instances and the lead end it together', async (context) => {
  context.after(() => timeSource.resetTime());
  const [lead, rider] = await Promise.all([first.createTestUser(), first.createTestUser()]);
  const { id: clubId } = await createTestClub(lead);
  const { id: rideId } = await createActiveTestRide(lead, [rider], { clubId });
  timeSource.advanceTime(13 * HOUR_MS);
  await Promise.all([
    completeIdleRidesJob.run(first.dependencies),
    completeIdleRidesJob.run(second.dependencies),
    lead.api.endRide({ rideId }),
  ]);
  assert.equal((await lead.api.getClub({ clubId })).completedRideCount, 1);
  assert.equal((await listNotificationsOfKind(rider, 'ride_completed')).length, 1);
});

test('a reminder whose job runs twice is pushed and listed once, even after it is read', async () => {
  const lead = await first.createTestUser();
  const ride = await createTestRide(lead);
  for (const { dependencies } of [first, second]) {
    await sendRideReminderJob.run(dependencies, {
      rideId: ride.id,
      kind: 'start',
      dueAt: ride.startAt,
    });
    await first.runDueJobs();
    await lead.api.markNotificationsRead({});
  }
  assert.equal((await first.dependencies.database.pushes.listRecentPushes(lead.id)).length, 1);
  assert.equal((await listNotificationsOfKind(lead, 'ride_reminder')).length, 1);
});

test('a push reaches its rider on another instance, by socket and in the reply to a ping', async (context) => {
  context.after(() => timeSource.resetTime());
  const { rideId, riders } = await createLiveTestRide(first, 1);
  const [rider] = riders;
  const listPushes = async (filter) =>
    (await connectToSecond(rider).sendPing(createPing(rideId, 0, filter))).pushes;
  const socket = await second.openSocket(rider);
  assert.deepEqual(await listPushes(), []);

  const message = { title: 'SOS', body: 'Farhan needs help', priority: 'high', path: '/sos' };
  await first.dependencies.pushSender.send([(await first.createTestUser()).id], message);
  await first.dependencies.pushSender.send([rider.id], message);
  const { type, ...push } = await socket.waitForMessage('push');
  assert.deepEqual(push, { ...message, id: push.id, sentAt: push.sentAt });
  assert.deepEqual(await listPushes(), [push]);
  assert.deepEqual(await listPushes({ knownPushIds: [push.id] }), []);
  assert.deepEqual(await listPushes({ pushesSince: '2099-01-01T00:00:00Z' }), []);

  timeSource.advanceTime(PUSH_RETENTION_MS + 1);
  assert.deepEqual(await listPushes(), []);
  await deleteExpiredPushesJob.run(first.dependencies);
  assert.equal(await first.dependencies.database.pushes.findPush(push.id), null);
});

test('consent does not rest on an event that was missed while the bus was down', async () => {
  const { rideId, riders } = await createLiveTestRide(first, 1);
  await riders[0].api.sendPing(createPing(rideId));
  await first.dependencies.database.tracking.clearAllSharing([rideId]);
  await first.db.executeStatement(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'ghatline_events'`);
  await waitUntil(() =>
    first.logLines.some((line) => line.includes('event bus connection failed')),
  );
  await assertRefused(riders[0].api.sendPing(createPing(rideId, 1)), 'SHARING_OFF');
});
