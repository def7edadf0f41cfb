import type { UseCase } from '../common/UseCase';

export const getCurrentUser: UseCase<'getCurrentUser'> = ({ database }, _input, { userId }) =>
  database.users.getUser(userId);

export const updateProfile: UseCase<'updateProfile'> = ({ database }, input, { userId }) =>
  database.runInTransaction(({ users }) => {
    const { cityLat = null, cityLng = null, ...changes } = input;
    return users.updateUser(userId, { ...changes, ...(changes.city && { cityLat, cityLng }) });
  });
