import { formatCount, getFirstName } from '@ghatline/domain/common/format';
import { type Coordinate, RADIANS_PER_DEGREE } from '@ghatline/domain/common/geo';
import { type Box, doBoxesOverlap, placeLabel } from '@ghatline/domain/maps/labelPlacement';
import { type Pixel, projectToWorld } from '@ghatline/domain/maps/projection';
import type { Participant } from '@ghatline/domain/rides/schemas';
import type { Freshness } from '@ghatline/domain/tracking/freshness';
import type { CameraTarget } from '../../maps/core/camera';
import { estimateLabelWidth } from '../../maps/core/routeMarkers';
import type { GroupMember } from './group';
import { describeCluster, describeMember, type RiderStatus } from './groupTexts';

export const RIDER_DOT_SIZE = 36;
export const RIDER_LABEL_HEIGHT = 26;
const DOT_CLEARANCE = { width: RIDER_DOT_SIZE + 8, height: RIDER_DOT_SIZE + 8 };
const LABEL_PADDING = 14;
const STATUS_ICON_WIDTH = 18;
const MAX_TITLE_WIDTH = 100;
/** A title is 14 points high, and `estimateLabelWidth` assumes 12. */
const TITLE_SCALE = 14 / 12;
const ROUTE_SAMPLE_OFFSETS = [-60, -45, -30, 30, 45, 60];
const FRESHNESS_ORDER: Freshness[] = ['live', 'stale', 'offline'];

/** One rider, or several whose dots would overlap. It is drawn where `participant` is. */
export interface RiderMarkerLayout {
  participant: Participant;
  riderCount: number;
  freshness: Freshness;
  title: string;
  status: RiderStatus;
  accessibilityLabel: string;
  /** Set for riders who would be under the viewer's arrow, and are drawn this far from it. */
  ownOffset?: Pixel;
  /** Relative to the dot. Null when every side is taken. */
  labelBox: Box | null;
}

interface Cluster {
  box: Box;
  members: [GroupMember, ...GroupMember[]];
  ownOffset?: Pixel;
}

function rotatePixel({ x, y }: Pixel, degrees: number): Pixel {
  const radians = degrees * RADIANS_PER_DEGREE;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** The area that a dot at `coordinate` keeps clear, on a map that may be rotated. */
export function getDotBox(coordinate: Coordinate, view: CameraTarget): Box {
  const center = projectToWorld(view.center, view.zoom);
  const point = projectToWorld(coordinate, view.zoom);
  const { x, y } = rotatePixel({ x: point.x - center.x, y: point.y - center.y }, -view.heading);
  return { x: x + view.width / 2, y: y + view.height / 2, ...DOT_CLEARANCE };
}

/** The nearest offset, in one of eight directions, at which `box` is clear of `ownBox`. */
function calculateOwnOffset(box: Box, ownBox: Box): Pixel {
  const [deltaX, deltaY] = [box.x - ownBox.x, box.y - ownBox.y];
  const distance = Math.max(Math.abs(deltaX), Math.abs(deltaY));
  const { width, height } = DOT_CLEARANCE;
  if (distance < 1) return { x: 0, y: height };
  return { x: Math.round(deltaX / distance) * width, y: Math.round(deltaY / distance) * height };
}

/** A fixed order keeps each cluster on the same rider, preferably a live one, as the group moves. */
function clusterMembers(members: GroupMember[], view: CameraTarget, ownBox?: Box): Cluster[] {
  const clusters: Cluster[] = [];
  const sortedMembers = [...members].sort(
    (first, second) =>
      FRESHNESS_ORDER.indexOf(first.freshness) - FRESHNESS_ORDER.indexOf(second.freshness) ||
      first.position.participantNumber - second.position.participantNumber,
  );
  const isUnderArrow = ({ position }: GroupMember): boolean =>
    ownBox !== undefined && doBoxesOverlap(getDotBox(position, view), ownBox);
  const [closeMember, ...otherCloseMembers] = sortedMembers.filter(isUnderArrow);
  if (ownBox && closeMember) {
    const ownOffset = calculateOwnOffset(getDotBox(closeMember.position, view), ownBox);
    const box = { ...ownBox, x: ownBox.x + ownOffset.x, y: ownBox.y + ownOffset.y };
    clusters.push({ box, members: [closeMember, ...otherCloseMembers], ownOffset });
  }
  for (const member of sortedMembers.filter((candidate) => !isUnderArrow(candidate))) {
    const box = getDotBox(member.position, view);
    const cluster = clusters.find((candidate) => doBoxesOverlap(candidate.box, box));
    if (cluster) cluster.members.push(member);
    else clusters.push({ box, members: [member] });
  }
  return clusters;
}

/** Points along the route on either side of a dot, which its label should leave visible. */
function sampleRouteNear({ box, members: [{ progress }] }: Cluster, mapHeading: number): Pixel[] {
  return ROUTE_SAMPLE_OFFSETS.map((offset) => {
    const { x, y } = rotatePixel({ x: 0, y: offset }, (progress?.bearing ?? 0) - mapHeading);
    return { x: box.x + x, y: box.y + y };
  });
}

function estimateWidth(title: string, { kind, text }: RiderStatus): number {
  const titleWidth = Math.min(MAX_TITLE_WIDTH, Math.ceil(estimateLabelWidth(title) * TITLE_SCALE));
  const iconWidth = kind === 'live' ? 0 : STATUS_ICON_WIDTH;
  return LABEL_PADDING + titleWidth + iconWidth + estimateLabelWidth(text);
}

/**
 * The markers of the other riders in and around `view`. No dot overlaps another, and no label
 * overlaps a dot, another label, the viewer's own position or any of `coveredBoxes`.
 */
export function layOutRiderMarkers(
  group: GroupMember[],
  view: CameraTarget,
  coveredBoxes: Box[] = [],
): RiderMarkerLayout[] {
  const { width, height } = view;
  const frameBox = { x: width / 2, y: height / 2, width, height };
  const otherMembers = group.filter(({ isOwn }) => !isOwn);
  const ownBoxes = group
    .filter(({ isOwn }) => isOwn)
    .map(({ position }) => getDotBox(position, view));
  const clusters = clusterMembers(otherMembers, view, ownBoxes[0]).filter(({ box }) =>
    doBoxesOverlap(box, { ...frameBox, width: 2 * width, height: 2 * height }),
  );
  const obstacles = [...coveredBoxes, ...clusters.map(({ box }) => box), ...ownBoxes];

  function placeClusterLabel(cluster: Cluster, labelWidth: number): Box | null {
    const { box } = cluster;
    const size = { width: labelWidth, height: RIDER_LABEL_HEIGHT };
    const linePixels = sampleRouteNear(cluster, view.heading);
    const isInFrame = doBoxesOverlap({ ...box, width: 0, height: 0 }, frameBox);
    // A label that is partly cut off by the map's edge is better than none.
    const labelBox =
      (isInFrame && placeLabel(box, size, { obstacles, linePixels, frame: view })) ||
      placeLabel(box, size, { obstacles, linePixels, frame: null });
    if (!labelBox) return null;
    obstacles.push(labelBox);
    return { ...size, x: Math.round(labelBox.x - box.x), y: Math.round(labelBox.y - box.y) };
  }

  return clusters.map((cluster) => {
    const { members, ownOffset } = cluster;
    const [{ participant, freshness }] = members;
    const riderCount = members.length;
    const isSingle = riderCount === 1;
    const title = isSingle ? getFirstName(participant.name) : formatCount(riderCount, 'rider');
    const status = describeCluster(members);
    const accessibilityLabel = `${title}, ${(isSingle ? describeMember(members[0]) : status).text}`;
    const labelBox = placeClusterLabel(cluster, estimateWidth(title, status));
    return {
      participant,
      riderCount,
      freshness,
      title,
      status,
      accessibilityLabel,
      ownOffset,
      labelBox,
    };
  });
}
