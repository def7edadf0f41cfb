import { z } from 'zod';
import { coordinateSchema } from '../common/geo';
import { createPageSchema, pageInputSchema } from '../common/paging';
import { idSchema, searchTextSchema } from '../common/schemas';
import { bytesSchema, emptySchema, type EndpointMap, fileOutputSchema } from '../contract/endpoint';
import { rideSummarySchema } from '../rides/schemas';
import { bikeInputSchema, bikeSchema } from './bikes';
import { nearbyRiderSchema, riderProfileSchema } from './riders';
import { MAX_PHOTO_BYTES, profileInputSchema, userSchema } from './schemas';

const bikePathSchema = z.object({ bikeId: idSchema });
const riderPathSchema = z.object({ userId: idSchema });

export const profileEndpoints = {
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in rider.',
    input: emptySchema,
    output: userSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the given profile fields.',
    input: profileInputSchema.partial(),
    output: userSchema,
  },
  setProfilePhoto: {
    method: 'PUT',
    path: '/me/photo',
    summary: 'Replace the profile photo.',
    uploadLimitBytes: MAX_PHOTO_BYTES,
    input: z.object({ file: bytesSchema }),
    output: userSchema,
  },
  deleteProfilePhoto: {
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Delete the profile photo.',
    input: emptySchema,
    output: userSchema,
  },
  listBikes: {
    method: 'GET',
    path: '/me/bikes',
    summary: 'List the bikes in the rider’s garage, oldest first.',
    input: emptySchema,
    output: createPageSchema(bikeSchema),
  },
  addBike: {
    method: 'POST',
    path: '/me/bikes',
    summary: 'Add a bike. A garage holds up to 5.',
    input: bikeInputSchema.extend({ id: idSchema.optional() }),
    output: bikeSchema,
  },
  updateBike: {
    method: 'PATCH',
    path: '/me/bikes/:bikeId',
    summary: 'Change the given fields of a bike.',
    input: bikePathSchema.extend(bikeInputSchema.partial().shape),
    output: bikeSchema,
  },
  deleteBike: {
    method: 'DELETE',
    path: '/me/bikes/:bikeId',
    summary: 'Delete a bike and its photo.',
    input: bikePathSchema,
    output: emptySchema,
  },
  setBikePhoto: {
    method: 'PUT',
    path: '/me/bikes/:bikeId/photo',
    summary: 'Replace the photo of a bike.',
    uploadLimitBytes: MAX_PHOTO_BYTES,
    input: bikePathSchema.extend({ file: bytesSchema }),
    output: bikeSchema,
  },
  deleteBikePhoto: {
    method: 'DELETE',
    path: '/me/bikes/:bikeId/photo',
    summary: 'Delete the photo of a bike.',
    input: bikePathSchema,
    output: bikeSchema,
  },
  listNearbyRiders: {
    method: 'GET',
    path: '/users',
    summary: 'List visible riders, nearest city first. The default origin is the caller’s city.',
    input: pageInputSchema.extend({
      ...coordinateSchema.partial().shape,
      q: searchTextSchema,
    }),
    output: createPageSchema(nearbyRiderSchema),
  },
  getRiderProfile: {
    method: 'GET',
    path: '/users/:userId',
    summary: 'Get a rider’s profile, if its visibility includes the caller.',
    input: riderPathSchema,
    output: riderProfileSchema,
  },
  listRiderRides: {
    method: 'GET',
    path: '/users/:userId/rides',
    summary: 'List the upcoming public rides that a visible rider has joined.',
    input: riderPathSchema.extend(pageInputSchema.shape),
    output: createPageSchema(rideSummarySchema),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:photoId',
    summary: 'Get a photo or an emblem. The random id is the only credential.',
    isPublic: true,
    input: z.object({ photoId: idSchema }),
    output: fileOutputSchema,
  },
} satisfies EndpointMap;
