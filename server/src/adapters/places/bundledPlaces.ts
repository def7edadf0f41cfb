import { readFileSync } from 'node:fs';
import { coordinateSchema } from '@ghatline/domain/common/geo';
import { placeKindSchema } from '@ghatline/domain/maps/placeSchemas';
import { z } from 'zod';
import type { PlaceRecord } from '../../ports/repositories/PlaceRepository';

export const BUNDLED_PLACE_FILES = ['geonames.json', 'ride-places.json'].map(
  (fileName) => new URL(`../../../data/places/${fileName}`, import.meta.url),
);

const placeFileSchema = z.array(
  coordinateSchema.extend({
    name: z.string(),
    alternateNames: z.array(z.string()).default([]),
    kind: placeKindSchema,
    population: z.number().default(0),
    isDestination: z.boolean().default(false),
    locality: z.string().nullable().default(null),
    district: z.string().nullable().default(null),
    state: z.string(),
  }),
);

/** The GeoNames towns, then the model-compiled ride destinations and meeting points. */
export function readBundledPlaces(): PlaceRecord[] {
  return BUNDLED_PLACE_FILES.flatMap((fileUrl) =>
    placeFileSchema.parse(JSON.parse(readFileSync(fileUrl, 'utf8'))),
  );
}
