import type { Milestone, ReachedMilestone } from '@ghatline/domain/clubs/milestones';
import type { Club, ClubInput, ClubSummary } from '@ghatline/domain/clubs/schemas';
import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Page, PageInput } from '@ghatline/domain/common/paging';

export interface ClubRecord extends Omit<Club, 'membership' | 'pinnedAnnouncement'> {
  emblemId: string | null;
}

export type ClubChanges = Partial<ClubInput & Pick<ClubRecord, 'emblemId'>>;

export type ClubListItem = Omit<ClubSummary, 'distanceKm'>;

export interface ClubListQuery extends PageInput {
  /** The rider whose membership each item carries. */
  userId: string;
  origin: Coordinate;
}

export interface ClubCredit {
  clubId: string;
  rideCount: number;
  distanceKm: number;
  /** The members who have completed one more ride. */
  userIds: string[];
}

type ClubMilestone = Milestone & { clubId: string };

export interface ClubRepository {
  /** Returns false, and changes nothing, if a club with this id exists. */
  insertClub(
    club: ClubChanges & { id: string; createdBy: string; createdAt: Date },
  ): Promise<boolean>;
  findClub(clubId: string): Promise<ClubRecord | null>;
  /** Serialises every change to the club and its memberships. */
  lockClub(clubId: string): Promise<ClubRecord | null>;
  /** Locks the clubs in which the rider is active or pending, in order of id. */
  lockOwnClubs(userId: string): Promise<ClubRecord[]>;
  /** Keeps the memberships unchanged until the commit, without blocking other shared locks. */
  lockClubShared(clubId: string): Promise<ClubRecord | null>;
  updateClub(clubId: string, changes: ClubChanges): Promise<ClubRecord>;
  /** Deletes their emblems too. */
  deleteClubs(clubIds: string[]): Promise<void>;
  /** Sets `memberCount` and `pendingCount` from the memberships. */
  recountMemberships(clubIds: string[]): Promise<ClubRecord[]>;
  /** Adds to the totals of the clubs and of their members. */
  addCredits(credits: ClubCredit[], now: Date): Promise<ClubRecord[]>;
  /** Clubs in which the rider is active or pending: by status, then role, then name. */
  listOwnClubs(query: ClubListQuery, searchText?: string): Promise<Page<ClubListItem>>;
  /** Whether the name and city of any club contain each word of `searchText`. */
  hasMatchingClub(searchText: string): Promise<boolean>;
  listNearestClubs(query: ClubListQuery, searchText?: string): Promise<Page<ClubListItem>>;
  /** Most similar name or city first, then nearest first. */
  listSimilarClubs(query: ClubListQuery, searchText: string): Promise<Page<ClubListItem>>;
  /** Oldest first. */
  listMilestones(clubId: string): Promise<ReachedMilestone[]>;
  /** Returns those of `milestones` that were not recorded before. */
  insertMilestones(milestones: ClubMilestone[], now: Date): Promise<ClubMilestone[]>;
}
