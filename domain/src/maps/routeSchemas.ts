import { z } from 'zod';
import { coordinateSchema } from '../common/geo';
import { createTextSchema } from '../common/schemas';

export const MAX_WAYPOINT_COUNT = 25;
export const MAX_WAYPOINT_LABEL_LENGTH = 200;
export const MAX_ROUTE_KM = 5000;
export const MAX_GPX_BYTES = 10 * 1024 * 1024;
/** A polyline of this length still fits a JSON body when every character needs an escape. */
const MAX_POLYLINE_LENGTH = 500_000;

export const waypointSchema = coordinateSchema.extend({
  label: createTextSchema(MAX_WAYPOINT_LABEL_LENGTH).default(''),
});

export const waypointsSchema = z
  .array(waypointSchema, 'Choose a start and an end point')
  .min(2, 'Choose a start and an end point')
  .max(MAX_WAYPOINT_COUNT, `Use at most ${MAX_WAYPOINT_COUNT} points`);

export const waypointOutputSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  label: z.string(),
});

export const routePolylineSchema = z
  .string()
  .max(MAX_POLYLINE_LENGTH, 'This route has too many points')
  .regex(/^[?-~]*[?-^]$/, 'This route is damaged. Import the GPX file again.');

const maneuverSchema = z.enum([
  'depart',
  'straight',
  'keep_left',
  'keep_right',
  'slight_left',
  'slight_right',
  'left',
  'right',
  'sharp_left',
  'sharp_right',
  'u_turn',
  'merge',
  'roundabout',
  'ferry',
  'arrive',
]);

const routeStepSchema = z.object({
  maneuver: maneuverSchema,
  instruction: z.string(),
  roadName: z.string().nullable(),
  /** Counted clockwise from the entry, starting at 1. */
  roundaboutExit: z.number().nullable(),
  /** The point of the decoded `routePolyline` at which the maneuver happens. */
  polylineIndex: z.number(),
  /** The distance from the previous step to this one. */
  distanceKm: z.number(),
});

/** Inclusive indexes into the decoded `routePolyline`. */
const indexRangeSchema = z.object({ startIndex: z.number(), endIndex: z.number() });

export const routeLegSchema = indexRangeSchema.extend({
  /** `street`: imported roads. `approximate`: bundled highways. `unmapped`: no road data. */
  roadDataLevel: z.enum(['street', 'approximate', 'unmapped']),
  distanceKm: z.number(),
  durationMinutes: z.number(),
  /** Straight stretches that no road data describes. They are drawn dashed. */
  offRoadRanges: z.array(indexRangeSchema),
  steps: z.array(routeStepSchema),
});

export const routeSchema = z.object({
  plannedKm: z.number(),
  durationMinutes: z.number(),
  routePolyline: z.string(),
  source: z.enum(['roads', 'gpx']),
  /** Whether `plannedKm` is an estimate. */
  isApproximate: z.boolean(),
  legs: z.array(routeLegSchema),
});

export type Waypoint = z.output<typeof waypointSchema>;
export type Maneuver = z.infer<typeof maneuverSchema>;
export type RouteStep = z.infer<typeof routeStepSchema>;
export type RouteLeg = z.infer<typeof routeLegSchema>;
export type RoadDataLevel = RouteLeg['roadDataLevel'];
export type Route = z.infer<typeof routeSchema>;
