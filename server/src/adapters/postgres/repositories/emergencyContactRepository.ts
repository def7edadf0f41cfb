import sql from 'sql-template-tag';
import type { EmergencyContactRepository } from '../../../ports/repositories/EmergencyContactRepository';
import { buildAssignments, buildInsertion } from '../fragments';
import type { QueryRunner } from '../queryRunner';

const CONTACT_COLUMNS = sql`id, user_id, name, phone, notify_by`;

export function createEmergencyContactRepository(db: QueryRunner): EmergencyContactRepository {
  return {
    listContacts(userId) {
      return db.queryRows(sql`
        SELECT ${CONTACT_COLUMNS} FROM emergency_contacts WHERE user_id = ${userId}
        ORDER BY created_at`);
    },

    insertContact(userId, contact, createdAt) {
      return db.queryRow(sql`
        INSERT INTO emergency_contacts ${buildInsertion({ ...contact, userId, createdAt })}
        RETURNING ${CONTACT_COLUMNS}`);
    },

    updateContact(contactId, changes) {
      return db.queryRow(sql`
        UPDATE emergency_contacts SET ${buildAssignments(changes)} WHERE id = ${contactId}
        RETURNING ${CONTACT_COLUMNS}`);
    },

    async deleteContact(userId, contactId) {
      const rowCount = await db.executeStatement(sql`
        DELETE FROM emergency_contacts WHERE id = ${contactId} AND user_id = ${userId}`);
      return rowCount > 0;
    },
  };
}
