import sql from 'sql-template-tag';
import type { RecordedSms } from '../fakes/smsSender';
import { createActiveTestRide, createTestRiders } from './rides';
import { generateTestPhone, type TestInstance, type TestUser } from './testInstance';

export const SOS_POSITION = { lat: 12.9716, lng: 77.5946 };

export async function addTestContacts(rider: Pick<TestUser, 'api'>) {
  const contacts = [];
  for (const name of ['Lakshmi Hegde', 'Nikhil Hegde']) {
    contacts.push(await rider.api.addEmergencyContact({ name, phone: generateTestPhone() }));
  }
  return contacts;
}

/** A sender with two contacts, on an active ride with `lead` and `rider`. */
export async function createSosScenario(server: Pick<TestInstance, 'createTestUser'>) {
  const sender = await server.createTestUser({ name: 'Meera Hegde' });
  const [lead, rider] = await createTestRiders(server, 2);
  const ride = await createActiveTestRide(lead, [sender, rider]);
  return { sender, lead, rider, ride, contacts: await addTestContacts(sender) };
}

export function listSmsTexts(
  { messages }: { messages: RecordedSms[] },
  recipient: { phone: string },
) {
  return messages.filter(({ phone }) => phone === recipient.phone).map(({ text }) => text);
}

export function extractLiveLink(smsText: string) {
  return smsText.match(/http\S+\/s\?t=\w+/)?.[0];
}

/** What the operator does in SQL. */
export async function markRoadsideEligible({ db }: Pick<TestInstance, 'db'>, clubId: string) {
  await db.executeStatement(sql`UPDATE clubs SET roadside_eligible = true WHERE id = ${clubId}`);
}
