export interface Session {
  sessionId: string;
  userId: string;
}

export interface SessionRepository {
  insertSession(userId: string, tokenHash: string, now: Date): Promise<void>;
  findSession(tokenHash: string): Promise<Session | null>;
  /** Deletes one session, or all of the rider's without `sessionId`. */
  deleteSessions(userId: string, sessionId?: string): Promise<void>;
}
