import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas';
import { emptySchema, type EndpointMap, fileOutputSchema } from '../contract/endpoint';
import { mapThemeSchema } from './mapColors';
import { MAX_TILE_ZOOM } from './mapLayers';
import type { Size } from './projection';

const thumbnailSizeSchema = z.enum(['wide', 'small']);

export type ThumbnailSize = z.infer<typeof thumbnailSizeSchema>;

/** In points. The image has three pixels to a point. */
export const THUMBNAIL_DIMENSIONS: Record<ThumbnailSize, Size> = {
  wide: { width: 358, height: 152 },
  small: { width: 66, height: 56 },
};

const TILE_INDEX_MESSAGE = 'Must be less than 2 to the power of z';

export const baseMapEndpoints = {
  getBaseMap: {
    method: 'GET',
    path: '/map',
    summary: 'Get the version and the attribution of the base map, and whether it has streets.',
    isPublic: true,
    input: emptySchema,
    output: z.object({
      version: z.string(),
      attribution: z.string(),
      hasStreets: z.boolean().default(false),
    }),
  },
  getMapTile: {
    method: 'GET',
    path: '/map/tiles/:z/:x/:y',
    summary: 'Get a gzipped Mapbox vector tile. `version` only separates cache entries.',
    isPublic: true,
    input: z
      .object({
        z: z.int().min(0).max(MAX_TILE_ZOOM),
        x: z.int().min(0),
        y: z.int().min(0),
        version: createTextSchema(100).optional(),
      })
      .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: TILE_INDEX_MESSAGE })
      .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: TILE_INDEX_MESSAGE }),
    output: fileOutputSchema,
  },
  getRouteThumbnail: {
    method: 'GET',
    path: '/map/thumbnails/:thumbnailId',
    summary: "Get a picture of a ride's route. The random id is the only credential.",
    isPublic: true,
    input: z.object({
      thumbnailId: idSchema,
      theme: mapThemeSchema.default('dark'),
      size: thumbnailSizeSchema.default('wide'),
    }),
    output: fileOutputSchema,
  },
} satisfies EndpointMap;
