import { z } from 'zod';

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Along a meridian. */
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

function createDegreesSchema(limit: number): z.ZodNumber {
  const message = `Must be a number between -${limit} and ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
}

export const latitudeSchema = createDegreesSchema(90);
export const longitudeSchema = createDegreesSchema(180);
export const coordinateSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export type Coordinate = z.infer<typeof coordinateSchema>;

/** The haversine distance between two coordinates. */
export function calculateDistanceKm(from: Coordinate, to: Coordinate): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2 *
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeTerm)));
}

/** The initial compass bearing from `from` to `to`, in degrees from 0 up to 360. */
export function calculateBearing(from: Coordinate, to: Coordinate): number {
  const fromLatitude = from.lat * RADIANS_PER_DEGREE;
  const toLatitude = to.lat * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const eastward = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const northward =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (Math.atan2(eastward, northward) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function calculateLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}
