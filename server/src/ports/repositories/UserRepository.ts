import type { User } from '@ghatline/domain/profile/schemas';

export type UserChanges = Partial<
  Omit<User, 'id' | 'phone' | 'photoUrl' | 'createdAt'> & { photoId: string | null }
>;

export interface UserRecord extends User {
  photoId: string | null;
}

export interface UserRepository {
  findOrCreateUser(phone: string, now: Date): Promise<UserRecord>;
  getUser(userId: string): Promise<UserRecord>;
  /** Serialises a rider's writes with each other and with account deletion. Throws like `updateUser`. */
  lockUser(userId: string): Promise<UserRecord>;
  /** Throws UNAUTHENTICATED for a deleted rider, so a request in flight cannot refill a tombstone. */
  updateUser(userId: string, changes: UserChanges): Promise<UserRecord>;
}
