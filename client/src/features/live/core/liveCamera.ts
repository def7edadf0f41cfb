import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Fix } from '@ghatline/domain/tracking/pings';
import type { Progress } from '../../guidance/core/progress';
import type { MapCamera } from '../../maps/core/camera';
import type { GroupMember } from './group';

/** A coarse line can be 2 km from the road, and must still be in view. */
const FOLLOW_ZOOMS = { street: 15, track: 14.5, coarse: 12.5 };
/** Close enough to separate the selected rider from one who is 200 m away. */
const RIDER_ZOOM = 14.5;
/** Keeps the outermost riders clear of the controls in the map's corners. */
const GROUP_SIDE_MARGIN = 92;

/** `free` leaves the map where the rider dragged it. */
export type CameraMode =
  { kind: 'follow' | 'group' | 'free' } | { kind: 'rider'; participantNumber: number };

interface CameraSubjects {
  ownPosition: Fix | null;
  ownProgress: Progress | null;
  members: GroupMember[];
  waypoints: readonly Coordinate[];
}

/** A mode whose rider has no position shows the group, and a group of under two shows the route. */
export function selectCamera(
  mode: CameraMode,
  { ownPosition, ownProgress, members, waypoints }: CameraSubjects,
): MapCamera | null {
  if (mode.kind === 'free') return null;
  if (mode.kind === 'follow' && ownPosition) {
    const { lat, lng, heading } = ownPosition;
    const zoom = FOLLOW_ZOOMS[ownProgress?.precision ?? 'coarse'];
    return { center: { lat, lng }, zoom, heading: heading ?? 0 };
  }
  const member =
    mode.kind === 'rider' &&
    members.find(({ position }) => position.participantNumber === mode.participantNumber);
  if (member) {
    const { lat, lng } = member.position;
    return { center: { lat, lng }, zoom: RIDER_ZOOM };
  }
  const positions = members.map(({ position }) => position);
  return {
    fit: positions.length > 1 ? positions : [...positions, ...waypoints],
    sideMargin: GROUP_SIDE_MARGIN,
  };
}
