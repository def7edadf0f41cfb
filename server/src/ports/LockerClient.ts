import type { DocumentType } from '@ghatline/domain/documents/schemas';

export interface LockerTokens {
  accessToken: string;
  refreshToken?: string;
  lifetimeSeconds: number;
}

export interface LockerDocument {
  type: DocumentType;
  name: string;
  issuer: string;
  /** The locker's id of the document, which ends with the document's own number. */
  issuerUri: string;
}

export interface LockerFile {
  contentType: 'application/pdf' | 'image/jpeg' | 'image/png';
  content: Uint8Array;
}

/**
 * A government document locker, authorized by OAuth 2 with PKCE. A call rejects with
 * LOCKER_RECONNECT if its code or token is refused, and LOCKER_UNAVAILABLE if it may be retried.
 */
export interface LockerClient {
  /** Returns the URL of the locker's consent page. */
  connect(request: { state: string; codeChallenge: string; redirectUri: string }): string;
  exchangeCode(grant: {
    code: string;
    codeVerifier: string;
    redirectUri: string;
  }): Promise<LockerTokens>;
  refreshTokens(refreshToken: string): Promise<LockerTokens>;
  /** Also resolves if the token is already invalid. */
  revokeToken(token: string): Promise<void>;
  list(accessToken: string): Promise<LockerDocument[]>;
  fetch(accessToken: string, issuerUri: string): Promise<LockerFile>;
}
