import { normalizeDigits } from '../common/digits';
import { type Coordinate, coordinateSchema } from '../common/geo';
import { INDIA_BOUNDS, isInBounds } from './bounds';

/** Decimal degrees, or degrees, minutes and seconds, with an optional hemisphere. */
const ANGLE_PATTERN =
  /([-+]?\d+(?:\.\d+)?)(?:\s*[°o](?:\s*([\d.]+)['′’])?(?:\s*([\d.]+)["”'′]+)?)?\s*([NSEW])?/gi;
const SEPARATOR_PATTERN = /^[\s,;/()[\]]*$/;

/** The pin of a maps link comes first: `@lat,lng` is only the centre of the view. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:^geo:|[=@/])(-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i,
];

function parseAngle([, degrees, minutes, seconds, hemisphere = '']: RegExpMatchArray): number {
  const magnitude =
    Math.abs(Number(degrees)) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  return degrees?.startsWith('-') || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

/** Reads a coordinate as maps apps copy it. Returns null for any other text. */
export function parseCoordinateText(rawText: string): Coordinate | null {
  const link = LINK_PATTERNS.map((pattern) => pattern.exec(rawText)).find(Boolean);
  const text = link ? `${link[1]},${link[2]}` : normalizeDigits(rawText);
  // Two whole numbers without a comma are more likely a name, such as "24/7".
  if (!/[.°,]/.test(text)) return null;
  const angles = [...text.matchAll(ANGLE_PATTERN)].map(parseAngle);
  if (angles.length !== 2 || !SEPARATOR_PATTERN.test(text.replace(ANGLE_PATTERN, ''))) return null;

  const [lat = NaN, lng = NaN] = angles;
  // India's latitudes and longitudes do not overlap, so "lng, lat" is unambiguous.
  const swapped = { lat: lng, lng: lat };
  if (isInBounds(swapped, INDIA_BOUNDS)) return swapped;
  return coordinateSchema.safeParse({ lat, lng }).data ?? null;
}

/** "12.97160, 77.59460" */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
