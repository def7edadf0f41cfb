import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { addParticipant } from '@ghatline/server/core/rides/joinRide';
import { releaseUserRides } from '@ghatline/server/core/rides/releaseRides';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { addTestMember, createTestClub } from '../../support/clubs';
import { listNotificationsOfKind } from '../../support/notifications';
import { createTestRide, createTestRiders, joinTestRide } from '../../support/rides';

const server = await setUpApiTest();
const { database } = server.dependencies;

async function createClubRide(overrides = {}) {
  const [admin, creator, member, other] = await createTestRiders(server, 4);
  const { id: clubId } = await createTestClub(admin);
  await addTestMember(admin, clubId, creator, 'lead');
  for (const rider of [member, other]) await addTestMember(admin, clubId, rider);
  const ride = await createTestRide(creator, { clubId, visibility: 'club', ...overrides });
  return { clubId, ride, rideId: ride.id, admin, creator, member, other };
}

function getLeadership({ creatorId, participants }) {
  return { creatorId, leadId: participants.find(({ role }) => role === 'lead')?.userId };
}

test('the creator leads again when the assigned lead leaves', async () => {
  const { ride, rideId, creator, member } = await createClubRide();
  await joinTestRide(ride, [member]);
  const ownRole = { rideId, userId: creator.id, role: 'sweep' };
  await assertRefused(creator.api.setParticipantRole(ownRole), 'LEAD_REQUIRED');

  await creator.api.setParticipantRole({ rideId, userId: member.id, role: 'lead' });
  const { participants } = await creator.api.setParticipantRole(ownRole);
  assert.deepEqual(
    participants.map(({ role }) => role),
    ['sweep', 'lead'],
  );
  await member.api.leaveRide({ rideId });
  assert.equal(getLeadership(await creator.api.getRide({ rideId })).leadId, creator.id);
});

test('the creator leaves after handing over, and an admin can take over', async () => {
  const { ride, rideId, admin, creator, member, other } = await createClubRide();
  await joinTestRide(ride, [member]);
  await assertRefused(creator.api.leaveRide({ rideId }), 'HANDOVER_REQUIRED');
  await assertRefused(creator.api.handOverRide({ rideId, userId: other.id }), 'NOT_A_PARTICIPANT');

  const handedOver = await creator.api.handOverRide({ rideId, userId: member.id });
  assert.deepEqual(getLeadership(handedOver), { creatorId: member.id, leadId: member.id });
  assert.deepEqual(await creator.api.leaveRide({ rideId }), { status: 'left' });
  const takenOver = await admin.api.takeOverRide({ rideId });
  assert.deepEqual(getLeadership(takenOver), { creatorId: admin.id, leadId: admin.id });
});

test('a full ride keeps its lead when an admin takes it over from the waitlist', async () => {
  const { rideId, admin, creator } = await createClubRide({ capacity: 1 });
  const ride = await admin.api.takeOverRide({ rideId });
  assert.equal(ride.viewer.status, 'waitlisted');
  assert.deepEqual(getLeadership(ride), { creatorId: admin.id, leadId: creator.id });
});

test('a ride passes to a participant, then to an admin, as its creators leave the club', async () => {
  const { clubId, ride, rideId, admin, creator, member } = await createClubRide();
  await joinTestRide(ride, [member]);
  for (const [leaver, successor] of [
    [creator, member],
    [member, admin],
  ]) {
    await leaver.api.leaveClub({ clubId });
    assert.deepEqual(getLeadership(await admin.api.getRide({ rideId })), {
      creatorId: successor.id,
      leadId: successor.id,
    });
    assert.equal((await listNotificationsOfKind(successor, 'ride_role_changed')).length, 1);
    await assertRefused(leaver.api.getRide({ rideId }), 'NOT_FOUND');
  }
});

test('a removed member loses the ride at once, and the slot goes to the waitlist', async () => {
  const { clubId, ride, rideId, admin, member, other } = await createClubRide({ capacity: 2 });
  await joinTestRide(ride, [member, other]);
  const socket = await server.openSocket(member);
  await admin.api.removeMember({ clubId, userId: member.id });

  await socket.waitForMessage('changed', ({ id }) => id === rideId);
  await assertRefused(member.api.getRide({ rideId }), 'NOT_FOUND');
  assert.deepEqual(await listNotificationsOfKind(member, 'ride_created'), []);
  assert.equal((await other.api.getRide({ rideId })).viewer.status, 'joined');
});

test('a member who joins while being removed ends up off the ride', async () => {
  const { clubId, rideId, admin, creator } = await createClubRide();
  for (const rider of await createTestRiders(server, 6)) {
    await addTestMember(admin, clubId, rider);
    await Promise.allSettled([
      admin.api.removeMember({ clubId, userId: rider.id }),
      rider.api.joinRide({ rideId }),
    ]);
  }
  const { participants } = await admin.api.getRide({ rideId });
  assert.deepEqual(listUserIds(participants, 'joined'), [creator.id]);
});

test('deleting a club cancels its planned rides and keeps its completed ones', async () => {
  const { clubId, ride, rideId, admin, creator, member } = await createClubRide();
  const plannedRide = await createTestRide(creator, { clubId, visibility: 'club' });
  for (const clubRide of [ride, plannedRide]) await joinTestRide(clubRide, [member]);
  await creator.api.startRide({ rideId });
  await creator.api.endRide({ rideId });
  await admin.api.deleteClub({ clubId });

  const { items } = await member.api.listRides({ scope: 'history' });
  assert.deepEqual(
    items.map(({ state }) => state),
    ['cancelled', 'completed'],
  );
  assert.equal((await listNotificationsOfKind(member, 'ride_cancelled')).length, 1);
});

test('after the start, only the code or an older membership admits a rider', async () => {
  const { clubId, rideId, admin, creator, member } = await createClubRide({ visibility: 'public' });
  const [newMember, outsider] = await createTestRiders(server, 2);
  await creator.api.startRide({ rideId });
  await addTestMember(admin, clubId, newMember);

  assert.deepEqual(await member.api.joinRide({ rideId }), { status: 'joined' });
  for (const { id: userId, api } of [newMember, outsider]) {
    await assertRefused(api.joinRide({ rideId }), 'RIDE_CODE_REQUIRED');
    const { status } = await database.runInTransaction((transaction) =>
      addParticipant(transaction, { rideId, userId, hasCode: true }),
    );
    assert.equal(status, 'joined');
  }
});

test('releasing a rider passes on their rides, and cancels those with nobody else', async () => {
  const [creator, rider] = await createTestRiders(server, 2);
  const [groupRide, soloRide] = [await createTestRide(creator), await createTestRide(creator)];
  await joinTestRide(groupRide, [rider]);
  await database.runInTransaction((transaction) => releaseUserRides(transaction, creator.id));

  const ride = await rider.api.getRide({ rideId: groupRide.id });
  assert.deepEqual(getLeadership(ride), { creatorId: rider.id, leadId: rider.id });
  assert.equal(ride.joinedCount, 1);
  assert.equal((await rider.api.getRide({ rideId: soloRide.id })).state, 'cancelled');
});

test('each week that nobody can take is announced alone, since other weeks go on', async () => {
  const [creator, rider] = await createTestRiders(server, 2);
  await createTestRide(creator, { repeatCount: 3, requiresApproval: true });
  const { items: rides } = await creator.api.listRides({});
  for (const ride of rides) await joinTestRide(ride, [rider]);
  await creator.api.approveParticipants({ rideId: rides[1].id, userIds: [rider.id] });
  await creator.api.requestDeletion({});

  assert.equal((await rider.api.getRide({ rideId: rides[1].id })).state, 'planned');
  const cancellations = await listNotificationsOfKind(rider, 'ride_cancelled');
  for (const { body } of cancellations) assert.doesNotMatch(body, /later weeks/);
  assert.equal(cancellations.length, 2);
});
