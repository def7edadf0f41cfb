import { ApiError } from '@ghatline/domain/contract/errors';
import { type Bike, MAX_BIKE_COUNT } from '@ghatline/domain/profile/bikes';
import type { Database, Transaction } from '../../ports/Database';
import type { BikeRecord } from '../../ports/repositories/BikeRepository';
import type { UseCase } from '../common/UseCase';

const BIKE_PHOTO_SIDE_PIXELS = 1280;

interface BikeReference {
  userId: string;
  bikeId: string;
}

function runWithBikeLock<Result>(
  database: Database,
  { userId, bikeId }: BikeReference,
  work: (transaction: Transaction, bike: BikeRecord) => Promise<Result>,
): Promise<Result> {
  return database.runInTransaction(async (transaction) => {
    const bike = await transaction.bikes.lockBike(userId, bikeId);
    if (!bike) throw new ApiError('NOT_FOUND', `user ${userId} has no bike ${bikeId}`);
    return work(transaction, bike);
  });
}

export const listBikes: UseCase<'listBikes'> = async ({ database }, _input, { userId }) => ({
  items: await database.bikes.listBikes(userId),
  nextCursor: null,
});

export const addBike: UseCase<'addBike'> = ({ database }, input, { userId }) =>
  database.runInTransaction(async ({ users, bikes, now }) => {
    await users.lockUser(userId);
    const ownBikes = await bikes.listBikes(userId);
    const existingBike = ownBikes.find(({ id }) => id === input.id);
    if (existingBike) return existingBike;
    if (ownBikes.length >= MAX_BIKE_COUNT) {
      throw new ApiError('LIMIT_REACHED', `user ${userId} already has ${MAX_BIKE_COUNT} bikes`);
    }
    const bike = await bikes.insertBike(userId, input, now);
    if (!bike) throw new ApiError('ID_CONFLICT', `bike ${input.id} belongs to another user`);
    return bike;
  });

export const updateBike: UseCase<'updateBike'> = (
  { database },
  { bikeId, ...changes },
  { userId },
) =>
  runWithBikeLock(database, { userId, bikeId }, ({ bikes }) => bikes.updateBike(bikeId, changes));

export const deleteBike: UseCase<'deleteBike'> = ({ database }, { bikeId }, { userId }) =>
  runWithBikeLock(database, { userId, bikeId }, async ({ bikes, photos }, { photoId }) => {
    await bikes.deleteBike(bikeId);
    await photos.replacePhoto(photoId, null);
    return {};
  });

function replaceBikePhoto(
  database: Database,
  reference: BikeReference,
  content: Uint8Array | null,
): Promise<Bike> {
  return runWithBikeLock(database, reference, async ({ bikes, photos }, { id, photoId }) =>
    bikes.updateBike(id, { photoId: await photos.replacePhoto(photoId, content) }),
  );
}

export const setBikePhoto: UseCase<'setBikePhoto'> = async (
  { database, imageProcessor },
  { bikeId, file },
  { userId },
) => {
  const content = await imageProcessor.normalizePhoto(file, BIKE_PHOTO_SIDE_PIXELS);
  return replaceBikePhoto(database, { userId, bikeId }, content);
};

export const deleteBikePhoto: UseCase<'deleteBikePhoto'> = ({ database }, { bikeId }, { userId }) =>
  replaceBikePhoto(database, { userId, bikeId }, null);
