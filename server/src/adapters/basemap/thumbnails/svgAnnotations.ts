import {
  type Box,
  countCoveredPixels,
  doBoxesOverlap,
  type LabelSurroundings,
  placeLabel,
} from '@ghatline/domain/maps/labelPlacement';
import type { MapColors } from '@ghatline/domain/maps/mapColors';
import type { Pixel, Viewport } from '@ghatline/domain/maps/projection';
import type { Waypoint } from '@ghatline/domain/maps/routeSchemas';
import { layOutWaypoints, listWaypointBoxes } from '@ghatline/domain/maps/waypointLayout';
import { drawWaypointSymbol } from './svgShapes';
import { drawText, getDrawableText, measureTextWidth, MEDIUM_FONT, SEMIBOLD_FONT } from './svgText';
import type { FeatureLister } from './visibleTiles';

const WAYPOINT_TEXT_STYLE = { font: SEMIBOLD_FONT, fontSize: 12 };
const TOWN_TEXT_STYLE = { font: MEDIUM_FONT, fontSize: 10 };
const ATTRIBUTION_TEXT_STYLE = { font: MEDIUM_FONT, fontSize: 7 };

const MAX_TOWN_LABEL_COUNT = 4;
const MAX_TOWN_NAME_LENGTH = 14;
/** The area around a town that must be free of other labels for the town to be named. */
const TOWN_CLEARANCE = { width: 36, height: 24 };
/** Two names that are closer than this read as one. */
const TOWN_LABEL_GAP = 10;
/** The top right corner, where a ride card shows a pill. */
const PILL_SIZE = { width: 156, height: 40 };
const STOP_SYMBOL_SCALE = 0.65;

interface Scene {
  viewport: Viewport;
  colors: MapColors;
  waypoints: Waypoint[];
  linePixels: Pixel[];
  listFeatures: FeatureLister;
  attribution: string;
}

export function listCoveredBoxes(
  viewport: Viewport,
  attribution: string,
): [attributionBox: Box, pillBox: Box] {
  const width = measureTextWidth(attribution, ATTRIBUTION_TEXT_STYLE);
  const attributionBox: Box = { x: 8 + width / 2, y: viewport.height - 8, width, height: 8 };
  const pillBox = {
    x: viewport.width - PILL_SIZE.width / 2,
    y: PILL_SIZE.height / 2,
    ...PILL_SIZE,
  };
  return [attributionBox, pillBox];
}

function drawTowns({ listFeatures, colors }: Scene, surroundings: LabelSurroundings): string {
  const style = { ...TOWN_TEXT_STYLE, color: colors.placeLabel, haloColor: colors.land };
  const towns = listFeatures('places')
    .flatMap(({ tags, parts }) => parts.flat().map((pixel) => ({ tags, pixel })))
    .sort((first, second) => Number(first.tags.rank) - Number(second.tags.rank));
  const obstacles = [...surroundings.obstacles];
  const labels: string[] = [];

  function addLabel(name: string, pixel: Pixel): boolean {
    if (labels.length === MAX_TOWN_LABEL_COUNT || name.length > MAX_TOWN_NAME_LENGTH) return false;
    if (obstacles.some((box) => doBoxesOverlap(box, { ...pixel, ...TOWN_CLEARANCE }))) return false;
    const size = { width: measureTextWidth(name, style), height: style.fontSize };
    const box = placeLabel({ ...pixel, width: 8, height: 8 }, size, { ...surroundings, obstacles });
    if (!box || countCoveredPixels(box, surroundings.linePixels) > 0) return false;
    obstacles.push({
      ...box,
      width: box.width + 2 * TOWN_LABEL_GAP,
      height: box.height + 2 * TOWN_LABEL_GAP,
    });
    labels.push(drawText(name, box, style));
    return true;
  }

  const dots = towns.map(({ tags, pixel }) => {
    const isLabelled = typeof tags.name === 'string' && addLabel(tags.name, pixel);
    const color = isLabelled ? colors.placeLabel : colors.majorRoad;
    return tags.hasDot ? `<circle cx="${pixel.x}" cy="${pixel.y}" r="1.3" fill="${color}"/>` : '';
  });
  return [...dots, ...labels].join('');
}

/** The towns, which lie under the route line, and the waypoints and attribution, which lie over it. */
export function drawAnnotations(scene: Scene): { underLine: string; overLine: string } {
  const { viewport, colors, waypoints, linePixels, attribution } = scene;
  const [attributionBox, pillBox] = listCoveredBoxes(viewport, attribution);
  const surroundings = { obstacles: [attributionBox, pillBox], linePixels, frame: viewport };

  const placedWaypoints = layOutWaypoints(
    waypoints.map((waypoint, index) => {
      const isStop = index > 0 && index < waypoints.length - 1;
      return {
        ...waypoint,
        label: isStop ? '' : getDrawableText(waypoint.label, WAYPOINT_TEXT_STYLE),
      };
    }),
    {
      ...surroundings,
      viewport,
      measureTextWidth: (text) => measureTextWidth(text, WAYPOINT_TEXT_STYLE) + 6,
    },
  );
  const obstacles = [...surroundings.obstacles, ...placedWaypoints.flatMap(listWaypointBoxes)];
  const labelStyle = { ...WAYPOINT_TEXT_STYLE, color: colors.waypoint, haloColor: colors.land };
  const markers = placedWaypoints
    .toReversed()
    .flatMap(({ kind, symbolBox, text, labelBox }) => [
      drawWaypointSymbol(kind, symbolBox, kind === 'stop' ? STOP_SYMBOL_SCALE : 1, colors),
      labelBox ? drawText(text, labelBox, labelStyle) : '',
    ]);
  const attributionStyle = {
    ...ATTRIBUTION_TEXT_STYLE,
    color: colors.placeLabel,
    haloColor: colors.land,
  };
  return {
    underLine: drawTowns(scene, { ...surroundings, obstacles }),
    overLine: markers.join('') + drawText(attribution, attributionBox, attributionStyle),
  };
}
