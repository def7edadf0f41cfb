import type {
  ClubMember,
  ClubRole,
  JoinAnswer,
  MembershipStatus,
  OwnMembership,
} from '@ghatline/domain/clubs/membership';
import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type { User } from '@ghatline/domain/profile/schemas';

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
  updateMemberships(clubId: string, userIds: string[], changes: MembershipChanges): Promise<void>;
  listActiveMemberIds(
    clubId: string,
    filter?: { role?: ClubRole; excludeMuted?: boolean },
  ): Promise<string[]>;
  listActiveAndPendingIds(clubId: string): Promise<string[]>;
  /** The longest-serving active member of the highest of `roles`, other than `excludedUserId`. */
  findLongestServingId(
    clubId: string,
    roles: ClubRole[],
    excludedUserId: string,
  ): Promise<string | null>;
  listMembers(clubId: string, filter: MemberFilter, page: PageInput): Promise<Page<MemberRecord>>;
  listAllMembers(clubId: string, filter: MemberFilter): Promise<MemberRecord[]>;
  listDecisions(clubId: string, userIds: string[]): Promise<DecisionRecord[]>;
  addCompletedRide(clubId: string, userIds: string[], endedAt: Date): Promise<void>;
}
