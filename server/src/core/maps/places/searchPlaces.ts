import { coordinateSchema } from '@ghatline/domain/common/geo';
import { parseCoordinateText } from '@ghatline/domain/maps/coordinateText';
import type { UseCase } from '../../common/UseCase';
import { findPlaceMatches } from './findPlaceMatches';
import { toPlaceOutput } from './placeOutput';
import { CITY_KINDS } from './resolveCity';
import { describeCoordinates } from './reverseGeocode';

export const searchPlaces: UseCase<'searchPlaces'> = async ({ database }, input) => {
  const { q, citiesOnly, limit } = input;
  const coordinate = citiesOnly ? null : parseCoordinateText(q);
  if (coordinate) {
    return { items: await describeCoordinates(database.places, [coordinate]), nextCursor: null };
  }

  const matches = await findPlaceMatches(database.places, q, {
    origin: coordinateSchema.safeParse(input).data,
    kinds: citiesOnly ? CITY_KINDS : undefined,
  });
  const items = matches.slice(0, limit).map(({ place }) => toPlaceOutput(place));
  return { items, nextCursor: null };
};
