import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { createActiveTestRide, createTestRide, joinTestRide } from '../../support/rides';
import { createLiveTestRide, createPing } from '../../support/tracking';

const server = await setUpApiTest();
const createSharingUser = () => server.createTestUser({ locationSharing: true });

async function isSharing(rider, rideId) {
  return (await rider.api.getTrackingStatus({ rideId })).sharing;
}

async function listStoredPings(rideId) {
  await server.dependencies.pingRelay.flushRide(rideId);
  return server.db.queryValues(sql`
    SELECT user_id FROM ride_participants WHERE ride_id = ${rideId} AND last_ping IS NOT NULL`);
}

test('acceptance check 3: Start makes the ride active, and shares only the lead’s location', async () => {
  const [lead, rider] = await Promise.all([createSharingUser(), createSharingUser()]);
  const ride = await createActiveTestRide(lead, [rider]);
  assert.equal(ride.state, 'active');
  assert.deepEqual(
    ride.participants.map(({ sharing }) => sharing),
    [true, false],
  );
  await assertRefused(rider.api.sendPing(createPing(ride.id)), 'SHARING_OFF');
});

test('a rider’s own check-in begins sharing, and a check-in by the lead does not', async () => {
  const [lead, rider] = await Promise.all([createSharingUser(), createSharingUser()]);
  const { id: rideId } = await createTestRide(lead);
  await joinTestRide({ id: rideId }, [rider]);
  await lead.api.setCheckIn({ rideId, userId: rider.id });
  assert.equal(await isSharing(rider, rideId), false);
  for (const isCheckedIn of [true, false, true]) {
    await rider.api.setCheckIn({ rideId, userId: rider.id, isCheckedIn });
    assert.equal(await isSharing(rider, rideId), isCheckedIn);
  }
  await assertRefused(rider.api.sendPing(createPing(rideId)), 'INVALID_RIDE_STATE');
  await lead.api.startRide({ rideId });
  await rider.api.sendPing(createPing(rideId));
  assert.deepEqual(await listStoredPings(rideId), [rider.id]);
});

test('nothing begins sharing while the privacy setting is off', async () => {
  const lead = await server.createTestUser();
  const { id: rideId } = await createActiveTestRide(lead);
  await lead.api.setCheckIn({ rideId, userId: lead.id });
  await lead.api.beginTracking({ rideId });
  await assertRefused(lead.api.setSharing({ rideId, sharing: true }), 'LOCATION_SHARING_DISABLED');
  await lead.api.updateProfile({ locationSharing: true });
  assert.equal(await isSharing(lead, rideId), false);
});

test('sharing that was turned off stays off until the rider turns it on', async () => {
  const lead = await createSharingUser();
  const { id: rideId } = await createTestRide(lead);
  await lead.api.setSharing({ rideId, sharing: false });
  await lead.api.setCheckIn({ rideId, userId: lead.id });
  await lead.api.startRide({ rideId });
  assert.equal((await lead.api.beginTracking({ rideId })).sharing, false);
  assert.equal((await lead.api.setSharing({ rideId, sharing: true })).sharing, true);
});

const withdrawals = {
  'turning sharing off': (rideId, rider) => rider.api.setSharing({ rideId, sharing: false }),
  'the privacy setting': (_rideId, rider) => rider.api.updateProfile({ locationSharing: false }),
  finishing: (rideId, rider) => rider.api.finishTracking({ rideId }),
  leaving: (rideId, rider) => rider.api.leaveRide({ rideId }),
  removal: (rideId, rider, lead) => lead.api.removeParticipant({ rideId, userId: rider.id }),
};

for (const [name, withdrawConsent] of Object.entries(withdrawals)) {
  test(`${name} hides the rider, a waiting batch included, and erases their last ping`, async () => {
    const { rideId, riders } = await createLiveTestRide(server, 2);
    const [lead, rider] = riders;
    const socket = await server.openSocket(lead);
    await rider.api.sendPing(createPing(rideId));
    assert.deepEqual(await listStoredPings(rideId), [rider.id]);

    await rider.api.sendPing(createPing(rideId, 1));
    await withdrawConsent(rideId, rider, lead);
    await assert.rejects(rider.api.sendPing(createPing(rideId, 2)), { status: 403 });
    await lead.api.sendPing(createPing(rideId));

    const batch = await socket.waitForMessage('ping', ({ positions }) =>
      positions.some(([number]) => number === 1),
    );
    assert.equal(batch.positions.length, 1);
    const messages = socket.messages.filter(
      ({ type }) => type === 'ping' || type === 'sharing_off',
    );
    assert.deepEqual(messages.at(-1), {
      type: 'sharing_off',
      rideId,
      userId: rider.id,
      participantNumber: 2,
    });
    assert.deepEqual(await listStoredPings(rideId), [lead.id]);
    const snapshot = await (await server.openSocket(lead)).waitForMessage('ping');
    assert.deepEqual(
      snapshot.positions.map(([number]) => number),
      [1],
    );
  });
}

test('signing out hides the rider and erases their last ping', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 2);
  const socket = await server.openSocket(riders[0]);
  await riders[1].api.sendPing(createPing(rideId));
  await riders[1].api.signOut({});
  assert.equal((await socket.waitForMessage('sharing_off')).userId, riders[1].id);
  assert.deepEqual(await listStoredPings(rideId), []);
});

test('turning sharing on again does not restore the erased position', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 2);
  for (const rider of riders) await rider.api.sendPing(createPing(rideId));
  for (const sharing of [false, true]) await riders[1].api.setSharing({ rideId, sharing });
  assert.deepEqual(await listStoredPings(rideId), [riders[0].id]);
});

test('the end of the ride erases every last ping, and refuses further ones', async () => {
  const { rideId, riders } = await createLiveTestRide(server, 2);
  for (const rider of riders) await rider.api.sendPing(createPing(rideId));
  await riders[0].api.endRide({ rideId });
  await assertRefused(riders[1].api.sendPing(createPing(rideId)), 'INVALID_RIDE_STATE');
  assert.deepEqual(await listStoredPings(rideId), []);
});

test('positions reach neither an outsider, a waitlisted rider nor a removed one', async () => {
  const [lead, removed, promoted, waitlisted, outsider] = await Promise.all(
    Array.from({ length: 5 }, createSharingUser),
  );
  const { id: rideId } = await createActiveTestRide(lead, [removed, promoted, waitlisted], {
    capacity: 2,
  });
  const excludedRiders = [removed, waitlisted, outsider];
  const sockets = await Promise.all(excludedRiders.map(server.openSocket));
  const promotedSocket = await server.openSocket(promoted);
  await lead.api.removeParticipant({ rideId, userId: removed.id });

  await lead.api.sendPing(createPing(rideId));
  await promotedSocket.waitForMessage('ping');
  sockets.push(...(await Promise.all(excludedRiders.map(server.openSocket))));
  for (const socket of sockets) {
    socket.sendMessage({ type: 'ping', ...createPing(rideId) });
    assert.equal((await socket.waitForMessage('error')).code, 'NOT_FOUND');
    assert.deepEqual(
      socket.messages.filter(({ type }) => type === 'ping'),
      [],
    );
  }
});
