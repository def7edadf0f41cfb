export interface SignInCodeRecord {
  codeHash: string;
  failedAttemptCount: number;
}

export interface SignInCodeRepository {
  replaceCode(phone: string, codeHash: string, expiresAt: Date): Promise<void>;
  lockUnexpiredCode(phone: string, now: Date): Promise<SignInCodeRecord | null>;
  recordFailedAttempt(phone: string): Promise<void>;
  deleteCode(phone: string): Promise<void>;
  deleteExpiredCodes(now: Date): Promise<void>;
}
