import { z } from 'zod';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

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
