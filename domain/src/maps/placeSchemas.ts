import { z } from 'zod';

export const MAX_PLACE_QUERY_LENGTH = 300;

export const placeKindSchema = z.enum([
  'city',
  'town',
  'village',
  'neighbourhood',
  'region',
  'pass',
  'hill',
  'water',
  'park',
  'fort',
  'landmark',
  'fuel',
  'food',
  'hospital',
  'hotel',
  'workshop',
  /** A pasted coordinate or a tap on the map, which is not in the index. */
  'point',
]);

export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = z.object({
  /** "Nandi Hills", or for a point "Near Hosur" or "40 km north of Hosur". */
  label: z.string(),
  /** What tells apart places of one name: "Kullu, Himachal Pradesh". May be empty. */
  description: z.string(),
  kind: placeKindSchema,
  district: z.string().nullable(),
  state: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});

export type Place = z.infer<typeof placeSchema>;
