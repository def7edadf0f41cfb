import { MAX_WAYPOINT_LABEL_LENGTH } from '@ghatline/domain/maps/routeSchemas';
import type { UseCase } from '../../common/UseCase';
import { buildLineRoute } from '../buildRoute';
import { joinGpxLines, selectGpxLines, selectGpxStops } from './gpxLine';

/** A name from the file as one line that a waypoint's label accepts. */
function normalizeName(name = ''): string {
  return name
    .trim()
    .slice(0, MAX_WAYPOINT_LABEL_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu, ' ')
    .trim();
}

export const importGpx: UseCase<'importGpx'> = async ({ geography, parseGpx }, { file }) => {
  const document = await parseGpx(file);
  const lines = selectGpxLines(document);
  const line = joinGpxLines(lines);
  const stops = selectGpxStops(document, line);
  const waypoints = stops.map(({ lat, lng, name }) => ({
    lat,
    lng,
    label: normalizeName(name),
  }));
  const name = normalizeName(document.name) || normalizeName(lines[0]?.name) || null;
  return { ...buildLineRoute(geography, line, waypoints), waypoints, name };
};
