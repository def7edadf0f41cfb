import { ApiError } from '@ghatline/domain/contract/errors';
import { MAX_BIKE_COUNT } from '@ghatline/domain/profile/bikes';
import type { UseCase } from '../common/UseCase';

export const listBikes: UseCase<'listBikes'> = async ({ database }, _input, { userId }) => ({
  items: await database.bikes.listBikes(userId),
  nextCursor: null,
});

export const addBike: UseCase<'addBike'> = ({ database }, bike, { userId }) =>
  database.runInTransaction(async ({ users, bikes, now }) => {
    await users.lockUser(userId);
    if ((await bikes.listBikes(userId)).length >= MAX_BIKE_COUNT) {
      throw new ApiError('LIMIT_REACHED', `user ${userId} already has ${MAX_BIKE_COUNT} bikes`);
    }
    return bikes.insertBike(userId, bike, now);
  });
