import { ApiError } from '@ghatline/domain/contract/errors';
import type { User } from '@ghatline/domain/profile/schemas';
import type { Database } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';

export const AVATAR_SIDE_PIXELS = 512;

function replaceProfilePhoto(
  database: Database,
  userId: string,
  content: Uint8Array | null,
): Promise<User> {
  return database.runInTransaction(async ({ users, photos }) => {
    const user = await users.lockUser(userId);
    return users.updateUser(userId, { photoId: await photos.replacePhoto(user.photoId, content) });
  });
}

export const setProfilePhoto: UseCase<'setProfilePhoto'> = async (
  { database, imageProcessor },
  { file },
  { userId },
) => {
  const content = await imageProcessor.normalizePhoto(file, AVATAR_SIDE_PIXELS);
  return replaceProfilePhoto(database, userId, content);
};

export const deleteProfilePhoto: UseCase<'deleteProfilePhoto'> = ({ database }, _input, caller) =>
  replaceProfilePhoto(database, caller.userId, null);

export const getPhoto: UseCase<'getPhoto'> = async ({ database }, { photoId }) => {
  const content = await database.photos.findPhotoContent(photoId);
  if (!content) throw new ApiError('NOT_FOUND', `photo ${photoId} does not exist`);
  // A new photo gets a new id. Shared caches are excluded so that a deletion takes effect.
  const headers = { 'Cache-Control': 'private, max-age=31536000, immutable' };
  return { contentType: 'image/webp', content, headers };
};
