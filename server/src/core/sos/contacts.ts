import { ApiError } from '@ghatline/domain/contract/errors';
import { type EmergencyContact, MAX_EMERGENCY_CONTACT_COUNT } from '@ghatline/domain/sos/contacts';
import type { UseCase } from '../common/UseCase';

function assertPhoneAvailable(
  phone: string,
  ownPhone: string,
  otherContacts: EmergencyContact[],
): void {
  if (phone === ownPhone) {
    throw new ApiError('INVALID_INPUT', 'phone equals the phone of the caller', {
      fields: { phone: 'That’s your own number. Enter theirs.' },
    });
  }
  const duplicate = otherContacts.find((contact) => contact.phone === phone);
  if (duplicate) {
    throw new ApiError('DUPLICATE_CONTACT', `phone equals the phone of contact ${duplicate.id}`, {
      fields: { phone: `${duplicate.name} already has this number` },
    });
  }
}

function createNotFoundError(contactId: string): ApiError {
  return new ApiError('NOT_FOUND', `caller has no emergency contact with id ${contactId}`);
}

export const listEmergencyContacts: UseCase<'listEmergencyContacts'> = async (
  { database },
  _input,
  { userId },
) => ({
  items: await database.emergencyContacts.listContacts(userId),
  nextCursor: null,
});

export const addEmergencyContact: UseCase<'addEmergencyContact'> = (
  { database },
  contact,
  { userId },
) =>
  database.runInTransaction(async ({ users, emergencyContacts, now }) => {
    const user = await users.lockUser(userId);
    const contacts = await emergencyContacts.listContacts(userId);
    assertPhoneAvailable(contact.phone, user.phone, contacts);
    if (contacts.length >= MAX_EMERGENCY_CONTACT_COUNT) {
      throw new ApiError(
        'LIMIT_REACHED',
        `user ${userId} already has ${contacts.length} emergency contacts`,
      );
    }
    return emergencyContacts.insertContact(userId, contact, now);
  });

export const updateEmergencyContact: UseCase<'updateEmergencyContact'> = (
  { database },
  { contactId, ...changes },
  { userId },
) =>
  database.runInTransaction(async ({ users, emergencyContacts }) => {
    const user = await users.lockUser(userId);
    const contacts = await emergencyContacts.listContacts(userId);
    const otherContacts = contacts.filter(({ id }) => id !== contactId);
    if (otherContacts.length === contacts.length) throw createNotFoundError(contactId);
    if (changes.phone) assertPhoneAvailable(changes.phone, user.phone, otherContacts);
    return emergencyContacts.updateContact(contactId, changes);
  });

export const deleteEmergencyContact: UseCase<'deleteEmergencyContact'> = (
  { database },
  { contactId },
  { userId },
) =>
  database.runInTransaction(async ({ users, emergencyContacts }) => {
    await users.lockUser(userId);
    const isDeleted = await emergencyContacts.deleteContact(userId, contactId);
    if (!isDeleted) throw createNotFoundError(contactId);
    return {};
  });
