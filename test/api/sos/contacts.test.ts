import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { generateTestPhone } from '../../support/testInstance';

const server = await setUpApiTest();

test('a contact is stored as E.164, and can be edited and deleted', async () => {
  const { api } = await server.createTestUser();
  const contact = await api.addEmergencyContact({ name: ' Lakshmi ', phone: '098450-23456' });
  assert.deepEqual(
    [contact.name, contact.phone, contact.notifyBy],
    ['Lakshmi', '+919845023456', 'sms'],
  );

  await api.updateEmergencyContact({ contactId: contact.id, name: 'Amma', phone: contact.phone });
  assert.deepEqual((await api.listEmergencyContacts({})).items, [{ ...contact, name: 'Amma' }]);
  await api.deleteEmergencyContact({ contactId: contact.id });
  assert.deepEqual((await api.listEmergencyContacts({})).items, []);
});

test('a duplicate, the rider’s own number and a landline are refused beside the field', async () => {
  const { api, phone: ownPhone } = await server.createTestUser();
  await api.addEmergencyContact({ name: 'Lakshmi', phone: '9845023456' });
  const { id: contactId } = await api.addEmergencyContact({ name: 'Nikhil', phone: '9845034567' });
  for (const [phone, expectedCode] of [
    ['+91 98450 23456', 'DUPLICATE_CONTACT'],
    [ownPhone.slice(3), 'INVALID_INPUT'],
    ['011 2345 6789', 'INVALID_INPUT'],
  ]) {
    await assertRefused(api.addEmergencyContact({ name: 'Asha', phone }), expectedCode, 'phone');
    await assertRefused(api.updateEmergencyContact({ contactId, phone }), expectedCode, 'phone');
  }
});

test('concurrent requests add at most 5 contacts', async () => {
  const { api } = await server.createTestUser();
  const results = await Promise.allSettled(
    Array.from({ length: 7 }, () =>
      api.addEmergencyContact({ name: 'Asha', phone: generateTestPhone() }),
    ),
  );
  const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
  assert.deepEqual(errorCodes, ['LIMIT_REACHED', 'LIMIT_REACHED']);
});
