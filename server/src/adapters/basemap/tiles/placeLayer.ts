import { interpolateZoomStops, type ZoomStops } from '@ghatline/domain/maps/mapLayers';
import type { PlaceKind } from '@ghatline/domain/maps/placeSchemas';
import {
  getViewportBounds,
  type Pixel,
  projectToViewport,
  TILE_SIZE_PIXELS,
  unprojectFromWorld,
  type Viewport,
} from '@ghatline/domain/maps/projection';
import type { TileAddress } from '../../../ports/BaseMap';
import type { PlaceRepository } from '../../../ports/repositories/PlaceRepository';
import { isLatinText } from './latinScript';
import { POINT_TYPE, TILE_EXTENT, type TileFeature } from './vectorTile';

const MAX_PLACES_PER_TILE = 200;
/** Labels are further apart on a street map, which leaves room for the names of roads. */
// prettier-ignore
const LABEL_DISTANCE_PIXELS: ZoomStops = [[2, 32], [5, 52], [10, 52], [13, 120]];
/** At this zoom a town is an area on the screen, and no longer a point. */
const MIN_DOTLESS_ZOOM = 11;
const MIN_UNNAMED_DOT_ZOOM = 5;

const MIN_ZOOM_BY_KIND: [PlaceKind, number][] = [
  ['city', 1],
  ['town', 5],
  ['village', 6],
  ['pass', 6],
  ['hill', 7],
  ['water', 7],
  ['park', 8],
  ['fort', 8],
  ['neighbourhood', 10],
  ['landmark', 12],
];

export type PlaceLookup = Pick<PlaceRepository, 'listPlacesInBounds'>;

function getTileViewport({ z, x, y }: TileAddress): Viewport {
  const centerPixel = { x: (x + 0.5) * TILE_SIZE_PIXELS, y: (y + 0.5) * TILE_SIZE_PIXELS };
  const center = unprojectFromWorld(centerPixel, z);
  return { center, zoom: z, width: TILE_SIZE_PIXELS, height: TILE_SIZE_PIXELS };
}

/**
 * A place is named unless a more important one is named close by. So a village in Spiti has a
 * label at a zoom at which a town beside Delhi is only a dot.
 */
export async function buildPlaceLayer(
  placeLookup: PlaceLookup,
  address: TileAddress,
): Promise<TileFeature[]> {
  const viewport = getTileViewport(address);
  const places = await placeLookup.listPlacesInBounds({
    bounds: getViewportBounds(viewport),
    kinds: MIN_ZOOM_BY_KIND.filter(([, minZoom]) => minZoom <= address.z).map(([kind]) => kind),
    limit: MAX_PLACES_PER_TILE,
  });

  const scale = TILE_EXTENT / TILE_SIZE_PIXELS;
  const minDistance = interpolateZoomStops(LABEL_DISTANCE_PIXELS, address.z);
  const labelPixels: Pixel[] = [];
  return places.flatMap((place, rank): TileFeature[] => {
    const { x, y } = projectToViewport(place, viewport);
    const isNamed =
      isLatinText(place.name) &&
      labelPixels.every((label) => Math.hypot(label.x - x, label.y - y) >= minDistance);
    const hasDot = address.z < MIN_DOTLESS_ZOOM && place.kind !== 'neighbourhood';
    if (isNamed) labelPixels.push({ x, y });
    else if (!hasDot || address.z < MIN_UNNAMED_DOT_ZOOM) return [];
    const tags = { rank, hasDot, ...(isNamed && { name: place.name }) };
    return [{ type: POINT_TYPE, tags, geometry: [[Math.floor(x * scale), Math.floor(y * scale)]] }];
  });
}
