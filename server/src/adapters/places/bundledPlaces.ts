import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { coordinateSchema } from '@ghatline/domain/common/geo';
import { placeKindSchema } from '@ghatline/domain/maps/placeSchemas';
import { z } from 'zod';
import type { PlaceRecord } from '../../ports/repositories/PlaceRepository';

const FILE_NAMES = ['geonames.json', 'ride-places.json'];

const placeFileSchema = z.array(
  coordinateSchema.extend({
    name: z.string(),
    alternateNames: z.array(z.string()).default([]),
    kind: placeKindSchema,
    population: z.number().default(0),
    locality: z.string().nullable().default(null),
    district: z.string().nullable().default(null),
    state: z.string(),
  }),
);

function readPlaceFiles(): string[] {
  return FILE_NAMES.map((fileName) =>
    readFileSync(new URL(`../../../data/places/${fileName}`, import.meta.url), 'utf8'),
  );
}

/** The GeoNames towns, then the model-compiled ride destinations and meeting points. */
export function readBundledPlaces(): PlaceRecord[] {
  return readPlaceFiles().flatMap((content) => placeFileSchema.parse(JSON.parse(content)));
}

export function calculateBundledPlacesChecksum(): string {
  return createHash('sha256').update(readPlaceFiles().join()).digest('hex');
}
