import {
  calculateLongitudeScale,
  type Coordinate,
  KM_PER_DEGREE,
} from '@ghatline/domain/common/geo';
import { calculateBounds } from '@ghatline/domain/maps/bounds';
import Flatbush from 'flatbush';

/** Returns the items whose bounding boxes come within `radiusKm` of `point` on both axes. */
export type SpatialSearch<Item> = (point: Coordinate, radiusKm?: number) => Item[];

export function createSpatialIndex<Item>(
  items: Item[],
  getCoordinates: (item: Item) => Coordinate[],
): SpatialSearch<Item> {
  const index = new Flatbush(items.length);
  for (const item of items) {
    const { west, south, east, north } = calculateBounds(getCoordinates(item));
    index.add(west, south, east, north);
  }
  index.finish();

  return ({ lat, lng }, radiusKm = 0) => {
    const latRadius = radiusKm / KM_PER_DEGREE;
    const lngRadius = latRadius / calculateLongitudeScale(lat);
    return index
      .search(lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius)
      .map((itemIndex) => items[itemIndex] as Item);
  };
}
