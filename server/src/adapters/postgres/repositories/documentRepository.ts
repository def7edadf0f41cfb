import sql from 'sql-template-tag';
import type { DocumentRepository } from '../../../ports/repositories/DocumentRepository';
import { buildInsertion } from '../fragments';
import type { QueryRunner } from '../queryRunner';

export function createDocumentRepository(db: QueryRunner): DocumentRepository {
  return {
    async saveAuthorization(authorization, expiresAt) {
      await db.submitStatement(sql`
        INSERT INTO locker_authorizations ${buildInsertion({ ...authorization, expiresAt })}
        ON CONFLICT (user_id) DO UPDATE SET (state, return_to, expires_at) =
          (excluded.state, excluded.return_to, excluded.expires_at)`);
    },

    findUnexpiredAuthorization(state, now) {
      return db.queryOptionalRow(sql`
        SELECT user_id, state, return_to FROM locker_authorizations
        WHERE state = ${state} AND expires_at > ${now}`);
    },

    async deleteAuthorization(userId) {
      const rowCount = await db.executeStatement(sql`
        DELETE FROM locker_authorizations WHERE user_id = ${userId}`);
      return rowCount > 0;
    },

    async insertConnection(connection) {
      await db.submitStatement(sql`INSERT INTO locker_connections ${buildInsertion(connection)}`);
    },

    findConnection(userId) {
      return db.queryOptionalRow(sql`
        SELECT user_id, authorization_state, encrypted_tokens FROM locker_connections
        WHERE user_id = ${userId}`);
    },

    async updateTokens({ userId, authorizationState }, encryptedTokens) {
      await db.submitStatement(sql`
        UPDATE locker_connections SET encrypted_tokens = ${encryptedTokens}
        WHERE user_id = ${userId} AND authorization_state = ${authorizationState}`);
    },

    deleteConnection(userId) {
      return db.queryOptionalRow(sql`
        DELETE FROM locker_connections WHERE user_id = ${userId}
        RETURNING user_id, authorization_state, encrypted_tokens`);
    },

    async replaceRefs(userId, refs, fetchedAt) {
      const connectionCount = await db.executeStatement(sql`
        SELECT FROM locker_connections WHERE user_id = ${userId} FOR UPDATE`);
      if (connectionCount === 0) return new Map();

      const hashes = refs.map((ref) => ref.issuerUriHash);
      await db.submitStatement(sql`
        DELETE FROM document_refs WHERE user_id = ${userId} AND issuer_uri_hash <> ALL(${hashes})`);
      const rows = await db.queryRows<{ id: string; issuerUriHash: string }>(sql`
        INSERT INTO document_refs (user_id, fetched_at, type, issuer_uri, issuer_uri_hash)
        SELECT ${userId}, ${fetchedAt}, * FROM unnest(${refs.map((ref) => ref.type)}::text[],
          ${refs.map((ref) => ref.encryptedIssuerUri)}::text[], ${hashes}::text[])
        ON CONFLICT (user_id, issuer_uri_hash) DO UPDATE SET fetched_at = excluded.fetched_at
        RETURNING id, issuer_uri_hash`);
      return new Map(rows.map((row) => [row.issuerUriHash, row.id]));
    },

    async findEncryptedIssuerUri(userId, documentId) {
      const [encryptedIssuerUri] = await db.queryValues<string>(sql`
        SELECT issuer_uri FROM document_refs WHERE id = ${documentId} AND user_id = ${userId}`);
      return encryptedIssuerUri;
    },
  };
}
