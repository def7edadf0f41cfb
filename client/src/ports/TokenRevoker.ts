export interface TokenRevoker {
  /** Revokes `token` now, or when the server is next reachable, also after a restart. */
  revokeToken(token: string): Promise<void>;
}
