import type { EmergencyContact, EmergencyContactInput } from '@ghatline/domain/sos/contacts';

export interface EmergencyContactRepository {
  /** Oldest first. */
  listContacts(userId: string): Promise<EmergencyContact[]>;
  insertContact(
    userId: string,
    contact: EmergencyContactInput,
    now: Date,
  ): Promise<EmergencyContact>;
  updateContact(
    contactId: string,
    changes: Partial<EmergencyContactInput>,
  ): Promise<EmergencyContact>;
  /** Returns false if the rider has no such contact. */
  deleteContact(userId: string, contactId: string): Promise<boolean>;
}
