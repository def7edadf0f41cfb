import sql from 'sql-template-tag';
import type { SignInCodeRepository } from '../../../ports/repositories/SignInCodeRepository';
import type { QueryRunner } from '../queryRunner';

export function createSignInCodeRepository(db: QueryRunner): SignInCodeRepository {
  return {
    async replaceCode(phone, codeHash, expiresAt) {
      await db.submitStatement(sql`
        INSERT INTO sign_in_codes (phone, code_hash, expires_at)
        VALUES (${phone}, ${codeHash}, ${expiresAt})
        ON CONFLICT (phone) DO UPDATE SET
          code_hash = excluded.code_hash, expires_at = excluded.expires_at, failed_attempt_count = 0`);
    },

    lockUnexpiredCode(phone, now) {
      return db.queryOptionalRow(sql`
        SELECT code_hash, failed_attempt_count FROM sign_in_codes
        WHERE phone = ${phone} AND expires_at > ${now}
        FOR UPDATE`);
    },

    async recordFailedAttempt(phone) {
      await db.submitStatement(sql`
        UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1
        WHERE phone = ${phone}`);
    },

    async deleteCode(phone) {
      await db.submitStatement(sql`DELETE FROM sign_in_codes WHERE phone = ${phone}`);
    },

    async deleteExpiredCodes(now) {
      await db.submitStatement(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
    },
  };
}
