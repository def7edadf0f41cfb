import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { REGIONAL_ZOOM } from '@ghatline/domain/maps/mapLayers';
import type { Fix } from '@ghatline/domain/tracking/pings';
import type { Progress } from '../../guidance/core/progress';
import type { MapCamera } from '../../maps/core/camera';
import type { GroupMember } from './group';

/** A coarse line can be 2 km from the road, and must still be in view. */
const FOLLOW_ZOOMS = { street: 15, track: 14.5, coarse: 12.5 };
/**
 * A rider at these distances has a separate marker at the coarse zoom, but not at `REGIONAL_ZOOM`.
 * The range is wider once the map has zoomed in, as hysteresis.
 */
const SPREAD_RANGES_KM = { zoomedOut: { min: 0.7, max: 3.3 }, zoomedIn: { min: 0.4, max: 4 } };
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
  hasStreets: boolean;
  currentZoom: number | undefined;
}

/** A base map without streets shows the nearby towns, unless that would merge a spread-out group. */
function selectFollowZoom(ownPosition: Coordinate, subjects: CameraSubjects): number {
  const { ownProgress, members, hasStreets, currentZoom = REGIONAL_ZOOM } = subjects;
  const precision = ownProgress?.precision ?? 'coarse';
  if (hasStreets || precision !== 'coarse') return FOLLOW_ZOOMS[precision];

  const isZoomedIn = currentZoom > (REGIONAL_ZOOM + FOLLOW_ZOOMS.coarse) / 2;
  const { min, max } = SPREAD_RANGES_KM[isZoomedIn ? 'zoomedIn' : 'zoomedOut'];
  const isSpreadOut = members.some(({ position, isOwn }) => {
    const distanceKm = calculateDistanceKm(ownPosition, position);
    return !isOwn && distanceKm > min && distanceKm < max;
  });
  return isSpreadOut ? FOLLOW_ZOOMS.coarse : REGIONAL_ZOOM;
}

/** A mode whose rider has no position shows the group, and a group of under two shows the route. */
export function selectCamera(mode: CameraMode, subjects: CameraSubjects): MapCamera | null {
  const { ownPosition, members, waypoints } = subjects;
  if (mode.kind === 'free') return null;
  if (mode.kind === 'follow' && ownPosition) {
    const { lat, lng, heading } = ownPosition;
    const zoom = selectFollowZoom(ownPosition, subjects);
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
