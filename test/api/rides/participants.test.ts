import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ghatline/domain/common/time';
import { listUserIds } from '@ghatline/domain/rides/participants';
import fc from 'fast-check';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { listNotificationsOfKind } from '../../support/notifications';
import {
  createTestRide,
  createTestRiders,
  getTimeFromNow,
  joinTestRide,
} from '../../support/rides';

const server = await setUpApiTest();

test('30 riders ask twice for the last slot at once: one joins and 29 wait in order', async () => {
  const [creator, ...riders] = await createTestRiders(server, 31);
  const { id: rideId } = await createTestRide(creator, { capacity: 2 });
  const results = await Promise.all(
    [...riders, ...riders].map(({ api }) => api.joinRide({ rideId })),
  );
  assert.deepEqual(results.slice(0, 30), results.slice(30));

  const views = await Promise.all(riders.map(({ api }) => api.getRide({ rideId })));
  assert.deepEqual(
    views.map(({ viewer }) => viewer.waitlistPosition ?? 0).sort((a, b) => a - b),
    Array.from({ length: 30 }, (_, index) => index),
  );
  assert.deepEqual([views[0].joinedCount, views[0].waitlistCount], [2, 29]);
});

/** The expected queues of a ride without approval. Its creator is not in `joined`. */
function applyToModel(model, { action, userId, capacity }) {
  const queueName = ['joined', 'waitlisted', 'pending'].find((name) =>
    model[name].includes(userId),
  );
  if (action === 'join' && !queueName) {
    model[model.removedIds.has(userId) ? 'pending' : 'waitlisted'].push(userId);
  } else if ((action === 'leave' || action === 'remove') && queueName) {
    model[queueName] = model[queueName].filter((id) => id !== userId);
    if (action === 'remove') model.removedIds.add(userId);
  } else if (action === 'approve' && queueName === 'pending') {
    model.pending = model.pending.filter((id) => id !== userId);
    model.removedIds.delete(userId);
    model.waitlisted.push(userId);
  } else if (action === 'resize' && capacity > model.joined.length) {
    model.capacity = capacity;
  }
  model.joined.push(...model.waitlisted.splice(0, model.capacity - 1 - model.joined.length));
}

test('random joins, leaves, removals and edits keep the capacity and the waitlist order', async () => {
  const [creator, ...riders] = await createTestRiders(server, 7);
  const stepArbitrary = fc.record({
    action: fc.constantFrom('join', 'join', 'join', 'leave', 'remove', 'approve', 'resize'),
    riderIndex: fc.nat(riders.length - 1),
    capacity: fc.integer({ min: 1, max: 5 }),
  });
  const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }));

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const model = { capacity: 3, joined: [], waitlisted: [], pending: [], removedIds: new Set() };
    const { id: rideId } = await createTestRide(creator, { capacity: model.capacity });
    const numbersByUserId = new Map();

    for (const { action, riderIndex, capacity } of steps) {
      const { id: userId, api } = riders[riderIndex];
      const request = {
        join: () => api.joinRide({ rideId }),
        leave: () => api.leaveRide({ rideId }),
        remove: () => creator.api.removeParticipant({ rideId, userId }),
        approve: () => creator.api.approveParticipants({ rideId, userIds: [userId] }),
        resize: () => creator.api.updateRide({ rideId, capacity }),
      }[action]();
      const isTooSmall = action === 'resize' && capacity <= model.joined.length;
      await (isTooSmall ? assertRefused(request, 'CAPACITY_BELOW_JOINED', 'capacity') : request);
      applyToModel(model, { action, userId, capacity });

      const { participants, joinedCount } = await creator.api.getRide({ rideId });
      assert.deepEqual(listUserIds(participants, 'joined'), [creator.id, ...model.joined]);
      assert.deepEqual(listUserIds(participants, 'waitlisted'), model.waitlisted);
      assert.deepEqual(listUserIds(participants, 'pending'), model.pending);
      assert.equal(joinedCount, model.joined.length + 1);
      for (const { userId: id, participantNumber } of participants) {
        assert.equal(numbersByUserId.get(id) ?? participantNumber, participantNumber);
        numbersByUserId.set(id, participantNumber);
      }
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 6 });
});

test('approval fills the slots in request order, and a decline gives its reason', async () => {
  const [creator, first, second, third] = await createTestRiders(server, 4);
  const ride = await createTestRide(creator, { capacity: 2, requiresApproval: true });
  const rideId = ride.id;
  await joinTestRide(ride, [first, second, third]);
  const { items } = await creator.api.listRideRequests({ rideId });
  assert.deepEqual(
    items.map(({ userId }) => userId),
    [first.id, second.id, third.id],
  );
  assert.deepEqual(
    (await listNotificationsOfKind(creator, 'ride_join_requested')).map(({ title, body }) => [
      title,
      body,
    ]),
    [[`${third.name} and 2 others want to join`, ride.title]],
  );

  await creator.api.declineParticipants({ rideId, userIds: [third.id], reason: 'Needs 350 cc' });
  const userIds = [third.id, second.id, first.id];
  const { skipped } = await creator.api.approveParticipants({ rideId, userIds });
  assert.deepEqual(
    skipped.map(({ userId }) => userId),
    [third.id],
  );
  const { participants } = await creator.api.getRide({ rideId });
  assert.deepEqual(listUserIds(participants, 'joined'), [creator.id, first.id]);
  assert.deepEqual(listUserIds(participants, 'waitlisted'), [second.id]);
  assert.equal(
    (await listNotificationsOfKind(third, 'ride_join_declined'))[0].body,
    'Needs 350 cc',
  );
});

test('turning approval off admits those who asked, except a removed rider', async () => {
  const [creator, removed, rider] = await createTestRiders(server, 3);
  const ride = await createTestRide(creator, { requiresApproval: true });
  await joinTestRide(ride, [removed]);
  await creator.api.removeParticipant({ rideId: ride.id, userId: removed.id });
  await joinTestRide(ride, [removed, rider]);
  const { participants } = await creator.api.updateRide({
    rideId: ride.id,
    requiresApproval: false,
  });
  assert.deepEqual(listUserIds(participants, 'joined'), [creator.id, rider.id]);
  assert.deepEqual(listUserIds(participants, 'pending'), [removed.id]);
});

test('an outsider sees how many are going to a public ride, but not who', async () => {
  const [creator, outsider] = await createTestRiders(server, 2);
  const { id: rideId } = await createTestRide(creator);
  const { joinedCount, participants, expenseTotalMinor } = await outsider.api.getRide({ rideId });
  assert.deepEqual([joinedCount, participants, expenseTotalMinor], [1, [], null]);
});

test('a rider picks only their own bike', async () => {
  const [creator, other] = await createTestRiders(server, 2);
  const { id: rideId } = await createTestRide(creator);
  const [ownBike, otherBike] = await Promise.all(
    [creator, other].map(({ api }) => api.addBike({ make: 'TVS', model: 'Ronin', year: 2023 })),
  );
  const request = creator.api.updateParticipation({ rideId, bikeId: otherBike.id });
  await assertRefused(request, 'INVALID_INPUT', 'bikeId');
  const ride = await creator.api.updateParticipation({
    rideId,
    bikeId: ownBike.id,
    hasPillion: true,
  });
  const [{ bikeName, hasPillion }] = ride.participants;
  assert.deepEqual([bikeName, hasPillion], ['TVS Ronin', true]);
});

test('a phone number reaches only those whom its owner chose, until the ride is over', async () => {
  const riders = await createTestRiders(server, 4);
  const [lead, sweep, rider, other] = riders;
  const ride = await createTestRide(lead);
  const rideId = ride.id;
  const listPhones = async ({ api }) =>
    (await api.getRide({ rideId })).participants.flatMap(({ phone }) => phone ?? []);
  await joinTestRide(ride, riders);
  await lead.api.setParticipantRole({ rideId, userId: sweep.id, role: 'sweep' });
  assert.deepEqual(await listPhones(lead), []);

  await lead.api.updateParticipation({ rideId, phoneVisibility: 'all' });
  await sweep.api.updateParticipation({ rideId, phoneVisibility: 'leads' });
  await rider.api.updateParticipation({ rideId, phoneVisibility: 'all' });
  assert.deepEqual(await listPhones(sweep), [lead.phone, sweep.phone, rider.phone]);
  assert.deepEqual(await listPhones(other), [lead.phone]);

  await lead.api.cancelRide({ rideId });
  assert.deepEqual(await listPhones(sweep), []);
});

test('check-in opens 2 hours before the start, and sockets follow it and the start', async () => {
  const [lead, rider] = await createTestRiders(server, 2);
  const ride = await createTestRide(lead, { startAt: getTimeFromNow(2 * HOUR_MS + MINUTE_MS) });
  const checkIn = { rideId: ride.id, userId: rider.id };
  await joinTestRide(ride, [rider]);
  await assertRefused(rider.api.setCheckIn(checkIn), 'CHECK_IN_NOT_OPEN');

  server.timeSource.advanceTime(MINUTE_MS);
  const socket = await server.openSocket(lead);
  assert.equal((await rider.api.setCheckIn(checkIn)).participants[1].isCheckedIn, true);
  await socket.waitForMessage('changed', ({ id }) => id === ride.id);
  const undone = await lead.api.setCheckIn({ ...checkIn, isCheckedIn: false });
  assert.equal(undone.participants[1].isCheckedIn, false);

  await lead.api.startRide({ rideId: ride.id });
  assert.equal((await socket.waitForMessage('ride_state')).state, 'active');
});

test('the inbox entry of join requests stays unread until the last one is decided', async () => {
  const [creator, first, second] = await createTestRiders(server, 3);
  const ride = await createTestRide(creator, { requiresApproval: true });
  await joinTestRide(ride, [first, second]);
  const getReadTime = async () =>
    (await listNotificationsOfKind(creator, 'ride_join_requested'))[0].readAt;

  await creator.api.approveParticipants({ rideId: ride.id, userIds: [first.id] });
  assert.equal(await getReadTime(), null);
  await creator.api.declineParticipants({ rideId: ride.id, userIds: [second.id] });
  assert.ok(await getReadTime());
});
