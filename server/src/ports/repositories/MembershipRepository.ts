import type {
  ClubMember,
  ClubRole,
  JoinAnswer,
  Membership,
  MembershipStatus,
  OwnMembership,
} from '@ghatline/domain/clubs/membership';
import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type { User } from '@ghatline/domain/profile/schemas';

export interface MembershipKey {
  clubId: string;
  userId: string;
}

/** A roster row before it is redacted for its viewer. */
export interface MemberRecord extends Omit<ClubMember, 'answers' | 'phone'> {
  answers: JoinAnswer[];
  phone: string | null;
  sharePhone: boolean;
  visibility: User['visibility'];
}

export interface DecisionRecord {
  userId: string;
  name: string;
  status: MembershipStatus;
  decidedBy: string | null;
  decidedByName: string | null;
}

export type MembershipChanges = Partial<
  Omit<OwnMembership, 'requestedAt' | 'joinedAt'> & {
    answers: JoinAnswer[];
    decidedBy: string | null;
    requestedAt: Date;
    joinedAt: Date | null;
  }
>;

export interface MemberFilter {
  status?: MembershipStatus;
  role?: ClubRole;
  userId?: string;
  /** Words that the name must contain, in any order and case. */
  q?: string;
}

export interface MembershipRepository {
  findMembership(clubId: string, userId: string): Promise<OwnMembership | null>;
  upsertMembership(clubId: string, userId: string, values: MembershipChanges): Promise<void>;
  updateMemberships(keys: MembershipKey[], changes: MembershipChanges): Promise<void>;
  listActiveMemberIds(
    clubId: string,
    filter?: { role?: ClubRole; excludeMuted?: boolean },
  ): Promise<string[]>;
  listActiveAndPending(clubIds: string[]): Promise<MembershipKey[]>;
  listOwnMemberships(userId: string): Promise<(MembershipKey & Membership)[]>;
  /** In each club, the longest-serving active member of the highest of `roles`, except one rider. */
  listLongestServing(
    clubIds: string[],
    roles: ClubRole[],
    excludedUserId: string,
  ): Promise<(MembershipKey & Membership)[]>;
  listMembers(clubId: string, filter: MemberFilter, page: PageInput): Promise<Page<MemberRecord>>;
  listAllMembers(clubId: string, filter: MemberFilter): Promise<MemberRecord[]>;
  listDecisions(clubId: string, userIds: string[]): Promise<DecisionRecord[]>;
}
