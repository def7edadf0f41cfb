import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '@ghatline/domain/auth/phone';
import { createUseCaseClient } from '../../../dev/demo/demoContext';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { addTestMember, createTestClub } from '../../support/clubs';
import { createTestPhoto } from '../../support/images';
import { listNotificationsOfKind } from '../../support/notifications';
import { createTestRide, createTestRiders, joinTestRide } from '../../support/rides';
import { createSosScenario, listSmsTexts, SOS_POSITION } from '../../support/sos';
import { createLiveTestRide, sendTestPings } from '../../support/tracking';

const server = await setUpApiTest();

async function listAdminIds(viewer, clubId) {
  const { items } = await viewer.api.listClubMembers({ clubId, role: 'admin' });
  return items.map(({ userId }) => userId);
}

test('deletion hides the profile, name and photo at once', async () => {
  const {
    rideId,
    riders: [viewer, rider],
  } = await createLiveTestRide(server, 2);
  await rider.api.updateProfile({ visibility: 'public' });
  const { photoUrl } = await rider.api.setProfilePhoto({ file: await createTestPhoto() });
  await viewer.api.endRide({ rideId });
  const { id: clubId } = await createTestClub(viewer, { privacy: 'approval' });
  await addTestMember(viewer, clubId, rider, 'lead');
  await rider.api.createAnnouncement({ clubId, text: 'Tank up tonight' });

  async function listNamePresence() {
    const responses = await Promise.all([
      viewer.api.listNearbyRiders({}),
      viewer.api.listNotifications({}),
      viewer.api.getRide({ rideId }),
      viewer.api.listRides({ scope: 'history' }),
      viewer.api.listClubMembers({ clubId }),
      viewer.api.listAuditEntries({ clubId }),
      viewer.api.listAnnouncements({ clubId }),
    ]);
    return responses.map((response) => JSON.stringify(response).includes(rider.name));
  }
  assert.deepEqual(await listNamePresence(), Array(7).fill(true));
  await rider.api.requestDeletion({});
  assert.deepEqual(await listNamePresence(), Array(7).fill(false));
  await assertRefused(viewer.api.getRiderProfile({ userId: rider.id }), 'NOT_FOUND');
  assert.equal((await fetch(server.url + photoUrl)).status, 404);
  assert.equal((await viewer.api.getClub({ clubId })).memberCount, 1);
});

test('deletion ends sessions and sockets, and the number starts an empty account', async () => {
  const rider = await server.createTestUser();
  const socket = await server.openSocket(rider);
  await rider.api.requestDeletion({});
  await socket.waitForClose();
  await assertRefused(rider.api.getCurrentUser({}), 'UNAUTHENTICATED');

  const { phone } = await server.api.requestSignInCode({ phone: rider.phone });
  const code = server.getLatestSignInCode(phone);
  const { user } = await server.api.verifySignInCode({ phone, code });
  assert.notEqual(user.id, rider.id);
  assert.equal(user.name, '');
});

test('deletion redacts the rider’s number, and no other, in a club’s rules', async () => {
  const [rider, member] = await createTestRiders(server, 2);
  const rules = `Call ${formatPhone(rider.phone)}, 0${rider.phone.slice(-10)} or ${member.phone}`;
  const { id: clubId } = await createTestClub(rider, { rules });
  await addTestMember(rider, clubId, member);
  await rider.api.requestDeletion({});
  const club = await member.api.getClub({ clubId });
  assert.equal(club.rules, `Call [removed], [removed] or ${member.phone}`);
});

test('a profile edit that was in flight cannot restore the name', async () => {
  const rider = await server.createTestUser();
  await rider.api.requestDeletion({});
  const { users } = server.dependencies.database;
  await assertRefused(users.updateUser(rider.id, { name: rider.name }), 'UNAUTHENTICATED');
});

test('an SOS or a new bike that was in flight is refused', async () => {
  const rider = await server.createTestUser();
  await rider.api.requestDeletion({});
  const api = createUseCaseClient(server.dependencies, rider.id);
  await assertRefused(api.sendSosAlert({}), 'UNAUTHENTICATED');
  await assertRefused(api.addBike({ make: 'Jawa', model: '42', year: 2022 }), 'UNAUTHENTICATED');
});

test('a join, a new club or a new ride that was in flight is refused', async () => {
  const [admin, rider] = await createTestRiders(server, 2);
  const { id: clubId } = await createTestClub(admin);
  const { id: rideId } = await createTestRide(admin, { visibility: 'public' });
  await rider.api.requestDeletion({});
  const api = createUseCaseClient(server.dependencies, rider.id);
  await assertRefused(api.joinClub({ clubId }), 'UNAUTHENTICATED');
  await assertRefused(api.joinRide({ rideId }), 'UNAUTHENTICATED');
  await assertRefused(createTestClub({ ...rider, api }), 'UNAUTHENTICATED');
  await assertRefused(createTestRide({ ...rider, api }), 'UNAUTHENTICATED');
});

test('deletion closes a live SOS and tells its recipients, without calling the rider safe', async () => {
  const { sender, lead, contacts } = await createSosScenario(server);
  const { id: alertId } = await sender.api.sendSosAlert(SOS_POSITION);
  await server.runDueJobs();
  const socket = await server.openSocket(lead);
  await sender.api.requestDeletion({});
  await server.runDueJobs();

  const { alert } = await socket.waitForMessage('sos', (message) => message.alert.isSenderDeleted);
  assert.deepEqual([alert.state, alert.name, alert.lat], ['cancelled', 'Deleted rider', null]);
  assert.deepEqual(await lead.api.getSosAlert({ alertId }), alert);
  const [notification] = await listNotificationsOfKind(lead, 'sos_closed');
  assert.equal(notification.title, 'This SOS is closed');
  for (const contact of contacts) {
    const [alertText, ...laterTexts] = listSmsTexts(server.smsSender, contact);
    assert.equal(laterTexts.length, 1);
    assert.match(laterTexts[0], /is closed, as the rider deleted their account/);
    const page = await fetch(server.url + /\/s\?t=\w+/.exec(alertText)[0]);
    assert.match(await page.text(), /This SOS is closed/);
  }
});

test('a responder who deletes their account is no longer shown as on the way', async () => {
  const { sender, lead } = await createSosScenario(server);
  const { id: alertId } = await sender.api.sendSosAlert(SOS_POSITION);
  await lead.api.respondToSosAlert({ alertId });
  await lead.api.requestDeletion({});
  assert.deepEqual((await sender.api.getSosAlert({ alertId })).responders, []);
});

test('deletion frees a slot for the waitlist, hands on a ride and cancels an empty one', async () => {
  const [rider, successor, waiting] = await createTestRiders(server, 3);
  const ride = await createTestRide(rider, { capacity: 2 });
  const emptyRide = await createTestRide(rider);
  await joinTestRide(ride, [successor, waiting]);
  await rider.api.requestDeletion({});

  const { creatorId, participants } = await waiting.api.getRide({ rideId: ride.id });
  assert.equal(creatorId, successor.id);
  assert.deepEqual(
    participants.map(({ userId, role, status }) => [userId, role, status]),
    [
      [successor.id, 'lead', 'joined'],
      [waiting.id, 'rider', 'joined'],
    ],
  );
  assert.equal((await waiting.api.getRide({ rideId: emptyRide.id })).state, 'cancelled');
});

test('a lead who deletes their account during a ride leaves the live map', async () => {
  const {
    rideId,
    riders: [lead, rider],
  } = await createLiveTestRide(server, 2);
  await sendTestPings(lead, rideId, 5);
  const socket = await server.openSocket(rider);
  await lead.api.requestDeletion({});
  assert.equal((await socket.waitForMessage('sharing_off')).userId, lead.id);
  assert.equal((await rider.api.endRide({ rideId })).state, 'completed');
});

const SUCCESSION_CASES = [
  ['lead', ['member', 'lead', 'lead'], 1],
  ['member', ['member', 'member'], 0],
];

for (const [successorRole, roles, successorIndex] of SUCCESSION_CASES) {
  test(`the only admin deletes their account: the longest-serving ${successorRole} becomes admin and is told`, async () => {
    const [admin, ...riders] = await createTestRiders(server, roles.length + 1);
    const { id: clubId } = await createTestClub(admin);
    for (const [index, role] of roles.entries()) {
      await addTestMember(admin, clubId, riders[index], role);
    }
    const { id: rideId } = await createTestRide(admin, { clubId, visibility: 'club' });
    await admin.api.requestDeletion({});

    const successor = riders[successorIndex];
    assert.deepEqual(await listAdminIds(successor, clubId), [successor.id]);
    const [notification] = await listNotificationsOfKind(successor, 'club_role_changed');
    assert.equal(notification.title, 'You’re now an admin');
    assert.equal((await successor.api.getRide({ rideId })).creatorId, successor.id);
  });
}

test('one of two admins is not replaced', async () => {
  const [admin, lead, otherAdmin] = await createTestRiders(server, 3);
  const { id: clubId } = await createTestClub(admin);
  await addTestMember(admin, clubId, lead, 'lead');
  await addTestMember(admin, clubId, otherAdmin, 'admin');
  await admin.api.requestDeletion({});
  assert.deepEqual(await listAdminIds(lead, clubId), [otherAdmin.id]);
});

test('two admins who delete their accounts at once leave the club with an admin', async () => {
  const [admin, otherAdmin, member] = await createTestRiders(server, 3);
  const { id: clubId } = await createTestClub(admin);
  await addTestMember(admin, clubId, otherAdmin, 'admin');
  await addTestMember(admin, clubId, member);
  await Promise.all([admin, otherAdmin].map(({ api }) => api.requestDeletion({})));
  assert.deepEqual(await listAdminIds(member, clubId), [member.id]);
});

test('a club closes with its last member, and a waiting rider is told', async () => {
  const [admin, applicant] = await createTestRiders(server, 2);
  const { id: clubId } = await createTestClub(admin, { privacy: 'approval' });
  await applicant.api.joinClub({ clubId });
  await admin.api.startRide({ rideId: (await createTestRide(admin, { clubId })).id });
  await admin.api.requestDeletion({});
  await assertRefused(applicant.api.getClub({ clubId }), 'NOT_FOUND');
  assert.equal((await listNotificationsOfKind(applicant, 'club_deleted')).length, 1);
});
