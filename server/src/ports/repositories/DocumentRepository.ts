import type { DocumentType, ReturnTarget } from '@ghatline/domain/documents/schemas';

interface LockerAuthorization {
  userId: string;
  state: string;
  returnTo: ReturnTarget;
}

interface LockerConnection {
  userId: string;
  authorizationState: string;
  encryptedTokens: string;
}

interface DocumentRef {
  type: DocumentType;
  encryptedIssuerUri: string;
  issuerUriHash: string;
}

export interface DocumentRepository {
  /** Replaces the rider's earlier authorization. */
  saveAuthorization(authorization: LockerAuthorization, expiresAt: Date): Promise<void>;
  findUnexpiredAuthorization(state: string, now: Date): Promise<LockerAuthorization | null>;
  /** Returns whether the rider had one. */
  deleteAuthorization(userId: string): Promise<boolean>;

  insertConnection(connection: LockerConnection): Promise<void>;
  findConnection(userId: string): Promise<LockerConnection | null>;
  /** Does nothing if `connection` has since been replaced or deleted. */
  updateTokens(connection: LockerConnection, encryptedTokens: string): Promise<void>;
  /** Also deletes the rider's references. */
  deleteConnection(userId: string): Promise<LockerConnection | null>;

  /** Returns the ids of the references by `issuerUriHash`: none if the rider has no connection. */
  replaceRefs(userId: string, refs: DocumentRef[], fetchedAt: Date): Promise<Map<string, string>>;
  findEncryptedIssuerUri(userId: string, documentId: string): Promise<string | undefined>;
}
