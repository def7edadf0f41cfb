import { addTestMember, createTestClub } from '../../support/clubs';
import { connectTestLocker } from '../../support/documents';
import { addTestExpense } from '../../support/expenses';
import { createTestPhoto } from '../../support/images';
import { createActiveTestRide, createTestRide, MYSURU } from '../../support/rides';
import { addTestContacts, markRoadsideEligible } from '../../support/sos';
import { createPing } from '../../support/tracking';

const NAME = 'Zenobia Quillfeather';
const REGISTRATION_NUMBER = 'KA 51 ZQ 7193';
const HOME = { label: 'Quillfeather Villa', lat: 12.934567, lng: 77.612345 };
const POSITION = { lat: 12.876543, lng: 77.487654 };

async function fillProfile(server, rider) {
  const file = await createTestPhoto();
  const bike = { make: 'Jawa', model: '42', year: 2022, regNumber: REGISTRATION_NUMBER };
  const { id: bikeId } = await rider.api.addBike(bike);
  const owners = [
    await rider.api.setProfilePhoto({ file }),
    await rider.api.setBikePhoto({ bikeId, file }),
  ];
  const photoIds = owners.map(({ photoUrl }) => photoUrl.split('/').at(-1));
  const response = await fetch(server.url + owners[0].photoUrl);
  return [...photoIds, Buffer.from(await response.arrayBuffer()).toString('hex')];
}

async function takePartInClubs(server, rider, friend, signature) {
  const { id: clubId } = await createTestClub(rider, { description: rider.phone });
  await addTestMember(rider, clubId, friend);
  await rider.api.createAnnouncement({ clubId, text: signature, pinned: true });
  await markRoadsideEligible(server, clubId);
  await rider.api.createRoadsideRequest({ clubId, ...POSITION, issue: 'puncture' });

  for (const decision of ['approveMembers', 'declineMembers', null]) {
    const club = await createTestClub(friend, { privacy: 'approval', joinQuestions: ['Who?'] });
    await rider.api.joinClub({ clubId: club.id, answers: [signature], sharePhone: true });
    if (decision)
      await friend.api[decision]({
        clubId: club.id,
        userIds: [rider.id],
        reason: `Sorry, ${NAME}`,
      });
  }
  return clubId;
}

async function takePartInRides(rider, friend, clubId, signature) {
  const rideFromHome = { title: `${NAME} rides out`, waypoints: [HOME, MYSURU] };
  await createTestRide(rider, rideFromHome);
  await createTestRide(rider, { clubId, notes: rider.phone });
  const approvalRide = await createTestRide(friend, { requiresApproval: true });
  await rider.api.joinRide({ rideId: approvalRide.id });

  const soloRide = await createActiveTestRide(rider, [], rideFromHome);
  const sharedRide = await createActiveTestRide(rider, [friend], { notes: signature });
  const activeRide = await createActiveTestRide(rider, [friend]);
  for (const { id: rideId } of [soloRide, sharedRide, activeRide]) {
    await rider.api.getRideInvite({ rideId });
    await rider.api.sendPing(createPing(rideId, 0, POSITION));
    await addTestExpense(rideId, rider, 100_000);
    if (rideId !== activeRide.id) await rider.api.endRide({ rideId });
  }
  await rider.api.recordPayment({
    rideId: sharedRide.id,
    fromUserId: friend.id,
    toUserId: rider.id,
    amountMinor: 100,
  });
}

async function exchangeAlerts(rider, friend) {
  for (const [sender, responder, fix] of [
    [rider, friend, POSITION],
    [friend, rider, {}],
  ]) {
    const { id: alertId } = await sender.api.sendSosAlert(fix);
    await responder.api.respondToSosAlert({ alertId });
  }
}

/** Creates a rider who has used every feature. `personalValues` are texts that identify them. */
export async function createRiderWithFullUsage(server) {
  const rider = await server.createTestUser({ name: NAME, locationSharing: true });
  const friend = await server.createTestUser();
  const signature = `Call ${NAME} on ${rider.phone}`;

  const photoValues = await fillProfile(server, rider);
  const contacts = await addTestContacts(rider);
  const clubId = await takePartInClubs(server, rider, friend, signature);
  await takePartInRides(rider, friend, clubId, signature);
  await exchangeAlerts(rider, friend);
  await connectTestLocker(rider);
  await rider.api.startLockerConnection({});
  await server.api.requestSignInCode({ phone: rider.phone });
  await server.runDueJobs();

  const personalValues = [
    ...NAME.split(' '),
    ...[rider, ...contacts].map(({ phone }) => phone.slice(-10)),
    ...contacts.map(({ name }) => name),
    ...photoValues,
    REGISTRATION_NUMBER,
    // Truncated, so that a rounded copy also matches.
    ...[HOME, POSITION]
      .flatMap(({ lat, lng }) => [lat, lng])
      .map((value) => String(value).slice(0, 7)),
  ];
  return { rider, friend, personalValues };
}
