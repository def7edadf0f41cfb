import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { MAX_SOCKET_MESSAGE_BYTES } from '@ghatline/domain/contract/socketMessages';
import { getFreshness } from '@ghatline/domain/tracking/freshness';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { createLiveTestRide, createPing } from '../../support/tracking';

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = await setUpApiTest();
/** Opened first, so that its timeout runs during the other tests. */
const silentSocket = await server.openSocket();

async function connectRide(riderCount) {
  const ride = await createLiveTestRide(server, riderCount);
  return { ...ride, sockets: await Promise.all(ride.riders.map(server.openSocket)) };
}

function waitForPosition(socket, isMatch) {
  return socket
    .waitForMessage('ping', ({ positions }) => positions.some(isMatch))
    .then(({ positions }) => positions.find(isMatch));
}

async function assertStillRelaying({ rideId, sockets }) {
  sockets[0].sendMessage({ type: 'ping', ...createPing(rideId) });
  await waitForPosition(sockets[0], ([number]) => number === 1);
}

test('a ping reaches the group as a compact position', async () => {
  const { rideId, sockets } = await connectRide(2);
  const readings = { lat: 12.971604321, lng: 77.594596789, speedKmh: 61.7, heading: 359.8 };
  sockets[1].sendMessage({ type: 'ping', ...createPing(rideId, 0, readings) });
  const message = await sockets[0].waitForMessage('ping');
  assert.equal(message.rideId, rideId);
  assert.deepEqual(message.positions[0].slice(0, 5), [2, 12.9716, 77.5946, 62, 0]);
});

test('a burst of pings is sent as a few batches that end with the latest position', async () => {
  const { rideId, sockets } = await connectRide(2);
  for (let speedKmh = 1; speedKmh <= 50; speedKmh++) {
    sockets[1].sendMessage({ type: 'ping', ...createPing(rideId, 0, { speedKmh }) });
  }
  await waitForPosition(sockets[0], (position) => position[3] === 50);
  assert.ok(sockets[0].messages.filter(({ type }) => type === 'ping').length <= 3);
});

test('acceptance check 4: a silent rider is stale after 60 s and offline after 5 min, whatever their clock says', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 2);
  await riders[1].api.sendPing(createPing(rideId, 0, { ts: '2031-01-01T00:00:00+05:30' }));

  for (const [elapsedMs, expectedFreshness] of [
    [0, 'live'],
    [MINUTE_MS, 'stale'],
    [4 * MINUTE_MS, 'offline'],
  ]) {
    server.timeSource.advanceTime(elapsedMs);
    await riders[0].api.sendPing(createPing(rideId));
    const socket = await server.openSocket(riders[0]);
    const { positions } = await socket.waitForMessage(
      'ping',
      (message) => message.positions.length === 2,
    );
    assert.deepEqual(
      positions.map((position) => getFreshness(position[5] * SECOND_MS)),
      ['live', expectedFreshness],
    );
  }
});

test('a rider who joins while connected gets the positions of silent riders', async () => {
  const { rideId, riders, sockets } = await connectRide(2);
  const newRider = await server.createTestUser();
  const socket = await server.openSocket(newRider);
  await riders[1].api.sendPing(createPing(rideId));
  await sockets[0].waitForMessage('ping');
  await newRider.api.acceptInvite(await riders[0].api.getRideInvite({ rideId }));
  await riders[0].api.sendPing(createPing(rideId));
  assert.equal((await socket.waitForMessage('ping')).positions.length, 2);
});

test('a speed or heading of -1 is unknown, and a fix at 0, 0 is ignored', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 1);
  await riders[0].api.sendPing(createPing(rideId, 0, { speedKmh: -1, heading: -1 }));
  await riders[0].api.sendPing(createPing(rideId, 1, { lat: 0, lng: 0 }));
  const { positions } = await (await server.openSocket(riders[0])).waitForMessage('ping');
  assert.deepEqual(positions[0].slice(0, 5), [1, 12.9716, 77.5946, null, null]);
});

test('a ping that directly follows the token is accepted', async () => {
  const { rideId, riders, sockets } = await connectRide(2);
  const socket = await server.openSocket();
  socket.sendMessage({ type: 'auth', token: riders[1].token });
  socket.sendMessage({ type: 'ping', ...createPing(rideId) });
  assert.equal((await sockets[0].waitForMessage('ping')).positions[0][0], 2);
});

test('a malformed message is refused, and its socket stays usable', async () => {
  const ride = await connectRide(1);
  const [socket] = ride.sockets;
  const ping = { type: 'ping', ...createPing(ride.rideId) };
  const invalidValues = [
    null,
    [],
    { type: 'other' },
    { ...ping, lat: 91 },
    { ...ping, lng: '77' },
    { ...ping, ts: 'now' },
    { ...ping, rideId: 7 },
  ];
  for (const data of [
    '{',
    Buffer.from([0xff, 0]),
    ...invalidValues.map((value) => JSON.stringify(value)),
  ]) {
    socket.webSocket.send(data);
    assert.equal((await socket.waitForMessage('error')).code, 'INVALID_INPUT');
  }
  socket.sendMessage({ type: 'heartbeat' });
  await socket.waitForMessage('heartbeat');
  await assertStillRelaying(ride);
});

test('an oversized message closes only its own socket', async () => {
  const ride = await connectRide(2);
  ride.sockets[1].webSocket.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1));
  assert.equal(await ride.sockets[1].waitForClose(), MESSAGE_TOO_BIG_CLOSE_CODE);
  await assertStillRelaying(ride);
});

test('too frequent pings are refused, and then close only their own socket', async () => {
  const ride = await connectRide(2);
  const ping = createPing(ride.rideId);
  for (let index = 0; index < 400; index++) ride.sockets[1].sendMessage({ type: 'ping', ...ping });
  assert.equal(await ride.sockets[1].waitForClose(), POLICY_VIOLATION_CLOSE_CODE);
  const error = await assertRefused(ride.riders[1].api.sendPing(ping), 'RATE_LIMITED');
  assert.ok(error.retryAfterSeconds > 0);
  await assertStillRelaying(ride);
});

test('a socket whose first message is a ping is closed', async () => {
  const { rideId } = await createLiveTestRide(server, 1);
  const socket = await server.openSocket();
  socket.sendMessage({ type: 'ping', ...createPing(rideId) });
  assert.equal(await socket.waitForClose(), POLICY_VIOLATION_CLOSE_CODE);
  assert.deepEqual(socket.messages, []);
});

test('a socket that never authenticates is closed', async () => {
  assert.equal(await silentSocket.waitForClose(), POLICY_VIOLATION_CLOSE_CODE);
  assert.deepEqual(silentSocket.messages, []);
});
