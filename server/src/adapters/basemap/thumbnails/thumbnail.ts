import type { Coordinate } from '@ghatline/domain/common/geo';
import { THUMBNAIL_DIMENSIONS, type ThumbnailSize } from '@ghatline/domain/maps/baseMapEndpoints';
import { doBoxesOverlap, sampleLine } from '@ghatline/domain/maps/labelPlacement';
import { MAP_COLORS, type MapColors } from '@ghatline/domain/maps/mapColors';
import { splitRouteLine } from '@ghatline/domain/maps/polyline';
import {
  fitViewport,
  type Padding,
  type Pixel,
  projectToViewport,
  type Viewport,
} from '@ghatline/domain/maps/projection';
import type { ThumbnailRequest } from '../../../ports/BaseMap';
import type { TileSource } from '../tiles/tileSource';
import { drawAnnotations, listCoveredBoxes } from './svgAnnotations';
import { drawRouteLine, drawShapeLayers, drawWaypointSymbol } from './svgShapes';
import { readVisibleTiles } from './visibleTiles';

const PIXEL_RATIO = 3;
const SMALL_SYMBOL_SCALE = 0.55;

const LAYOUTS: Record<ThumbnailSize, { margin: Padding; lineScale: number }> = {
  wide: { margin: { top: 22, right: 48, bottom: 22, left: 48 }, lineScale: 0.6 },
  small: { margin: { top: 11, right: 11, bottom: 11, left: 11 }, lineScale: 0.36 },
};

/** The margin of a wide thumbnail whose route would otherwise reach a covered corner. */
const CORNER_MARGIN = { top: 48, right: 48, bottom: 26, left: 48 };
const ROUTE_CLEARANCE = { width: 24, height: 24 };

function fitThumbnailViewport(
  coordinates: Coordinate[],
  size: ThumbnailSize,
  attribution: string,
): Viewport {
  const viewport = fitViewport(coordinates, THUMBNAIL_DIMENSIONS[size], LAYOUTS[size].margin);
  const coveredBoxes = size === 'wide' ? listCoveredBoxes(viewport, attribution) : [];
  const isCovered = coveredBoxes.some((box) =>
    coordinates.some((coordinate) =>
      doBoxesOverlap(box, { ...projectToViewport(coordinate, viewport), ...ROUTE_CLEARANCE }),
    ),
  );
  return isCovered ? fitViewport(coordinates, viewport, CORNER_MARGIN) : viewport;
}

/** A small thumbnail has no room for text or a flag, so its end is a plain dot. */
function drawEndDots(waypointPixels: Pixel[], colors: MapColors): string {
  const [start, end] = [waypointPixels[0], waypointPixels.at(-1)];
  if (!start || !end) return '';
  return (
    drawWaypointSymbol('stop', end, SMALL_SYMBOL_SCALE, colors) +
    drawWaypointSymbol('start', start, SMALL_SYMBOL_SCALE, colors)
  );
}

/** Returns an SVG document. */
export async function drawThumbnail(
  { waypoints, route, theme, size }: ThumbnailRequest,
  readTile: TileSource,
  attribution: string,
): Promise<string> {
  const colors = MAP_COLORS[theme];
  const { lineScale } = LAYOUTS[size];
  const sections = splitRouteLine(route);
  const coordinates = [...waypoints, ...sections.flatMap((section) => section.coordinates)];
  const viewport = fitThumbnailViewport(coordinates, size, attribution);
  const listFeatures = await readVisibleTiles(readTile, viewport);

  const pixelSections = sections.map((section) => ({
    isDashed: section.isDashed,
    pixels: section.coordinates.map((coordinate) => projectToViewport(coordinate, viewport)),
  }));
  const linePixels = sampleLine(pixelSections.flatMap(({ pixels }) => pixels));
  const waypointPixels = waypoints.map((waypoint) => projectToViewport(waypoint, viewport));
  const { underLine, overLine } =
    size === 'wide'
      ? drawAnnotations({ viewport, colors, waypoints, linePixels, listFeatures, attribution })
      : { underLine: '', overLine: drawEndDots(waypointPixels, colors) };

  const { width, height, zoom } = viewport;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
      width="${width * PIXEL_RATIO}" height="${height * PIXEL_RATIO}"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
    <rect width="${width}" height="${height}" fill="${colors.land}"/>
    ${drawShapeLayers(listFeatures, zoom, colors)}
    ${underLine}
    ${drawRouteLine(pixelSections, lineScale, colors)}
    ${overLine}
  </svg>`;
}
