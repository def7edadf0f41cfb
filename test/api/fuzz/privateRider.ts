import { createTestClub } from '../../support/clubs';
import { connectTestLocker } from '../../support/documents';
import { addTestExpense } from '../../support/expenses';
import { createActiveTestRide } from '../../support/rides';
import { generateTestPhone, type TestInstance } from '../../support/testInstance';
import { createPing } from '../../support/tracking';

const CANARY_TEXT = 'Qzxcanary';
const CANARY_POSITION = { lat: 12.9123457, lng: 77.5123457 };

/** A rider whose every private field holds a canary. Any other caller is an outsider to them. */
export async function createPrivateRider(server: TestInstance) {
  const rider = await server.createTestUser({
    name: CANARY_TEXT,
    visibility: 'private',
    locationSharing: true,
  });
  const { api } = rider;
  const bike = await api.addBike({ make: CANARY_TEXT, model: CANARY_TEXT, year: 2022 });
  const contact = await api.addEmergencyContact({ name: CANARY_TEXT, phone: generateTestPhone() });
  const club = await createTestClub(rider, { privacy: 'approval' });
  const announcement = await api.createAnnouncement({ clubId: club.id, text: CANARY_TEXT });
  const ride = await createActiveTestRide(rider, [], { title: CANARY_TEXT, visibility: 'private' });
  await api.sendPing(createPing(ride.id, 0, CANARY_POSITION));
  const expense = await addTestExpense(ride.id, rider, 100, { description: CANARY_TEXT });
  const alert = await api.sendSosAlert(CANARY_POSITION);
  const [document] = await connectTestLocker(rider);

  const resources = {
    userId: rider,
    bikeId: bike,
    contactId: contact,
    clubId: club,
    announcementId: announcement,
    rideId: ride,
    expenseId: expense,
    alertId: alert,
    documentId: document,
  };
  return {
    idsByField: Object.fromEntries(Object.entries(resources).map(([field, { id }]) => [field, id])),
    canaries: [
      CANARY_TEXT,
      String(CANARY_POSITION.lat),
      rider.phone.slice(1),
      contact.phone.slice(1),
      rider.token,
    ],
  };
}
