import type { Participant } from '@ghatline/domain/rides/schemas';
import type { GroupMember } from './group';
import { describeMember } from './groupTexts';

const MAX_SPACING_KM = 0.15;
const MIN_COLLAPSED_COUNT = 4;

/** `gapKm` is measured from the viewer, or from the front rider if the viewer has no position. */
export type GroupRow = { key: string } & (
  | { kind: 'member'; member: GroupMember; gapKm: number | null }
  | { kind: 'subgroup'; riderCount: number; gapKm: number }
  | { kind: 'unlocated'; participant: Participant }
);

function isCollapsible(member: GroupMember): boolean {
  const { isOwn, participant } = member;
  return !isOwn && participant.role === 'rider' && describeMember(member).kind === 'live';
}

function splitIntoSubgroups(members: GroupMember[]): GroupMember[][] {
  const subgroups: GroupMember[][] = [];
  members.forEach((member, index) => {
    const ahead = members[index - 1];
    const isClose = ahead && ahead.alongKm - member.alongKm <= MAX_SPACING_KM;
    if (isClose && isCollapsible(ahead) && isCollapsible(member)) subgroups.at(-1)?.push(member);
    else subgroups.push([member]);
  });
  return subgroups;
}

/** Riders who are close together and need no attention share one row, unless `showsAll`. */
export function listGroupRows(
  members: GroupMember[],
  joinedRiders: Participant[],
  showsAll: boolean,
): GroupRow[] {
  const reference = members.find(({ isOwn }) => isOwn) ?? members[0];
  const getGapKm = ({ alongKm }: GroupMember): number => alongKm - (reference?.alongKm ?? 0);
  const locatedUserIds = new Set(members.map(({ participant }) => participant.userId));

  const locatedRows = splitIntoSubgroups(members).flatMap((subgroup, index): GroupRow[] => {
    const memberRows = subgroup.map((member) => ({
      kind: 'member' as const,
      key: member.participant.userId,
      member,
      gapKm: member === reference ? null : getGapKm(member),
    }));
    const riderCount = subgroup.length;
    if (riderCount < MIN_COLLAPSED_COUNT) return memberRows;
    const gapKm = subgroup.reduce((sum, member) => sum + getGapKm(member), 0) / riderCount;
    const key = `subgroup-${index}`;
    return [{ kind: 'subgroup', key, riderCount, gapKm }, ...(showsAll ? memberRows : [])];
  });
  const unlocatedRows = joinedRiders
    .filter(({ userId }) => !locatedUserIds.has(userId))
    .map((participant) => ({ kind: 'unlocated' as const, key: participant.userId, participant }));
  return [...locatedRows, ...unlocatedRows];
}
