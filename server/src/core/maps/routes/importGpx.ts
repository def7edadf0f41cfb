import { MAX_WAYPOINT_LABEL_LENGTH } from '@ghatline/domain/maps/routeSchemas';
import type { UseCase } from '../../common/UseCase';
import { buildLineRoute } from '../buildRoute';
import { describeCoordinates } from '../places/reverseGeocode';
import { joinGpxLines, selectGpxLines, selectGpxStops } from './gpxLine';

/** A name from the file as one line that a waypoint's label accepts. */
function normalizeName(name = ''): string {
  return name
    .trim()
    .slice(0, MAX_WAYPOINT_LABEL_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu, ' ')
    .trim();
}

export const importGpx: UseCase<'importGpx'> = async (
  { database, geography, parseGpx },
  { file },
) => {
  const document = await parseGpx(file);
  const lines = selectGpxLines(document);
  const line = joinGpxLines(lines);
  const stops = selectGpxStops(document, line);
  const places = await describeCoordinates(database.places, stops);
  const waypoints = stops.map(({ lat, lng, name }, index) => ({
    lat,
    lng,
    label: normalizeName(name) || normalizeName(places[index]?.label),
  }));
  const name = normalizeName(document.name) || normalizeName(lines[0]?.name) || null;
  return { ...buildLineRoute(geography, line, waypoints), waypoints, name };
};
