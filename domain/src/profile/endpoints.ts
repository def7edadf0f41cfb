import { z } from 'zod';
import { createPageSchema } from '../common/paging';
import { idSchema } from '../common/schemas';
import { bytesSchema, emptySchema, type EndpointMap, fileOutputSchema } from '../contract/endpoint';
import { bikeInputSchema, bikeSchema } from './bikes';
import { MAX_PHOTO_BYTES, profileInputSchema, userSchema } from './schemas';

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
    input: bikeInputSchema,
    output: bikeSchema,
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
