export interface PrivacyRepository {
  /** Locks the user, even a deleted one, then their clubs, then the open rides of both. */
  lockAccount(userId: string): Promise<void>;
  /**
   * Locks the rider's row and makes it a tombstone, deletes their photos, bikes and sign-in code,
   * and redacts their number in club and ride texts. A tombstone keeps its `deletionRequestedAt`.
   */
  eraseProfile(userId: string, now: Date): Promise<void>;
  /** Deletes the records of a tombstone, and its rides that no remaining rider shares. */
  purgeRecords(userId: string): Promise<void>;
}
