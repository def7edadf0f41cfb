import { MAX_WAYPOINT_LABEL_LENGTH } from '@ghatline/domain/maps/routeSchemas';
import type { UseCase } from '../../common/UseCase';
import { describeCoordinates } from '../places/reverseGeocode';

/** A name from the file as one line that a waypoint's label accepts. */
function normalizeName(name = ''): string {
  return name
    .trim()
    .slice(0, MAX_WAYPOINT_LABEL_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu, ' ')
    .trim();
}

export const importGpx: UseCase<'importGpx'> = async ({ database, fileProcessor }, { file }) => {
  const { names, routePolyline, stops } = await fileProcessor.readGpxRoute(file);
  const places = await describeCoordinates(database.places, stops);
  const waypoints = stops.map(({ lat, lng, name }, index) => ({
    lat,
    lng,
    label: normalizeName(name) || normalizeName(places[index]?.label),
  }));
  const name = names.map(normalizeName).find(Boolean) ?? null;
  return { ...(await fileProcessor.buildLineRoute(routePolyline, waypoints)), waypoints, name };
};
