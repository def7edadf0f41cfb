import { MINUTE_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { listJoined } from '@ghatline/domain/rides/participants';
import type { Participant, Ride } from '@ghatline/domain/rides/schemas';
import { type Freshness, getFreshness } from '@ghatline/domain/tracking/freshness';
import type { GuidedRoute } from '../../guidance/core/guidedRoute';
import { advanceProgress, type Progress } from '../../guidance/core/progress';
import type { RidePositions, RiderPosition } from '../../tracking/core/riderPositions';

const FAR_BEHIND_KM = 2;
const STOPPED_ALERT_MS = 3 * MINUTE_MS;
const RECENT_MOVE_MS = 30 * SECOND_MS;
/** Beyond a match's tolerance. A fuel station or a hotel by the road is still on the route. */
const OFF_ROUTE_MARGIN_KM = 0.3;

export type RiderAlert =
  | { kind: 'stopped'; durationMs: number }
  /** `gapKm` is measured from the last rider of the main group. */
  | { kind: 'farBehind'; gapKm: number };

/** A joined rider whose position is known. */
export interface GroupMember {
  participant: Participant;
  isOwn: boolean;
  position: RiderPosition;
  /** The route that `progress` is measured on. */
  route: GuidedRoute;
  progress: Progress | null;
  alongKm: number;
  ageMs: number;
  freshness: Freshness;
  alert: RiderAlert | null;
}

interface GroupInput {
  ride: Ride;
  route: GuidedRoute;
  positions: RidePositions;
  /** The phone knows its own position sooner than the server, and also with sharing off. */
  ownPosition: Omit<RiderPosition, 'participantNumber' | 'seenAtMs' | 'lastMove'> | null;
  ownProgress: Progress | null;
  isLateInRide: boolean;
  nowMs: number;
}

function getStoppedMs({ position }: GroupMember): number {
  return position.seenAtMs - position.lastMove.seenAtMs;
}

function isMoving(member: GroupMember): boolean {
  return member.position.speedKmh !== 0 && getStoppedMs(member) < RECENT_MOVE_MS;
}

/** The position of the last rider who follows the middle one without a wide gap. */
function findTailKm(members: GroupMember[]): number {
  const rearKms = members.slice(Math.floor((members.length - 1) / 2)).map(({ alongKm }) => alongKm);
  return rearKms.find((km, index) => km - (rearKms[index + 1] ?? -Infinity) > FAR_BEHIND_KM) ?? 0;
}

/** An old position falls behind by itself, so only live riders are measured against the group. */
function addAlerts(members: GroupMember[]): GroupMember[] {
  const liveMembers = members.filter(({ freshness }) => freshness === 'live');
  const movingCount = liveMembers.filter(isMoving).length;
  const isGroupMoving = movingCount > 0 && movingCount * 2 >= liveMembers.length;
  const tailKm = findTailKm(liveMembers);

  function findAlert(member: GroupMember): RiderAlert | null {
    const durationMs = getStoppedMs(member);
    if (isGroupMoving && durationMs >= STOPPED_ALERT_MS) return { kind: 'stopped', durationMs };
    const gapKm = tailKm - member.alongKm;
    const isFarBehind = member.freshness === 'live' && gapKm > FAR_BEHIND_KM;
    return isFarBehind ? { kind: 'farBehind', gapKm } : null;
  }
  return members.map((member) => (member.isOwn ? member : { ...member, alert: findAlert(member) }));
}

/** Negative for a rider who is still on the way to the start. */
function getAlongKm(progress: Progress | null): number {
  if (!progress) return 0;
  return progress.alongKm > 0 ? progress.alongKm : -progress.offsetKm;
}

/** The group from front to back. Only the lead and the sweep get alerts. */
export function advanceGroup(previousMembers: GroupMember[], input: GroupInput): GroupMember[] {
  const { ride, route, positions, ownPosition, ownProgress, isLateInRide, nowMs } = input;
  const previousByUserId = new Map(previousMembers.map((item) => [item.participant.userId, item]));

  function findProgress({ userId }: Participant, position: RiderPosition): Progress | null {
    const previous = previousByUserId.get(userId);
    if (previous?.position === position && previous.route === route) return previous.progress;
    // A rider who is seen for the first time is most likely on the viewer's part of the route.
    return advanceProgress(route, previous?.progress ?? ownProgress, position, isLateInRide);
  }

  const members = listJoined(ride).flatMap((participant): GroupMember | [] => {
    const { participantNumber, userId } = participant;
    const isOwn = userId === ride.viewer.userId;
    const lastMove = isOwn && ownPosition && { ...ownPosition, seenAtMs: nowMs };
    const position = lastMove
      ? { ...lastMove, participantNumber, lastMove }
      : positions.get(participantNumber);
    if (!position) return [];
    const progress = (isOwn && ownProgress) || findProgress(participant, position);
    const ageMs = Math.max(0, nowMs - position.seenAtMs);
    const [alongKm, freshness] = [getAlongKm(progress), getFreshness(ageMs)];
    return {
      participant,
      isOwn,
      position,
      route,
      progress,
      alongKm,
      ageMs,
      freshness,
      alert: null,
    };
  });
  members.sort((first, second) => second.alongKm - first.alongKm);
  return ride.viewer.role === 'rider' ? members : addAlerts(members);
}

export function hasLeftRoute({ progress }: GroupMember): boolean {
  return progress !== null && progress.offsetKm > progress.toleranceKm + OFF_ROUTE_MARGIN_KM;
}

export function countByFreshness(members: GroupMember[], expected: Freshness): number {
  return members.filter(({ freshness }) => freshness === expected).length;
}
