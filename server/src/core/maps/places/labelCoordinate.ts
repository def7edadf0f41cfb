import type { Coordinate } from '@ghatline/domain/common/geo';
import { formatCoordinate } from '@ghatline/domain/maps/coordinateText';
import type { PlaceRepository } from '../../../ports/repositories/PlaceRepository';
import { describeCoordinates } from './reverseGeocode';

export async function labelCoordinate(
  places: PlaceRepository,
  coordinate: Coordinate,
): Promise<string> {
  const [place] = await describeCoordinates(places, [coordinate]);
  return place?.label ?? formatCoordinate(coordinate);
}
