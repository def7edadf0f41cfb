import sql from 'sql-template-tag';
import type { SessionRepository } from '../../../ports/repositories/SessionRepository';
import { includeIf } from '../fragments';
import type { QueryRunner } from '../queryRunner';

export function createSessionRepository(db: QueryRunner): SessionRepository {
  return {
    async insertSession(userId, tokenHash, now) {
      await db.submitStatement(sql`
        INSERT INTO sessions (user_id, token_hash, created_at)
        VALUES (${userId}, ${tokenHash}, ${now})`);
    },

    findSession(tokenHash) {
      return db.queryOptionalRow(sql`
        SELECT id AS session_id, user_id FROM sessions WHERE token_hash = ${tokenHash}`);
    },

    async deleteSessions(userId, sessionId) {
      await db.submitStatement(sql`
        DELETE FROM sessions
        WHERE user_id = ${userId} ${includeIf(sessionId, sql`AND id = ${sessionId}`)}`);
    },
  };
}
