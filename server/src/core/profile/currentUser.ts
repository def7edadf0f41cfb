import type { User } from '@ghatline/domain/profile/schemas';
import type { Repositories } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { resolveCity } from '../maps/places/resolveCity';
import { stopSharingInAllRides } from '../tracking/consent';

export const getCurrentUser: UseCase<'getCurrentUser'> = ({ database }, _input, { userId }) =>
  database.users.getUser(userId);

/** An unchanged name keeps its centre, which the rider may have chosen among several. */
async function locateCity(
  { users, places }: Repositories,
  userId: string,
  city: string,
): Promise<Pick<User, 'cityLat' | 'cityLng'>> {
  const { city: currentCity, cityLat, cityLng } = await users.lockUser(userId);
  if (city === currentCity && cityLat !== null) return { cityLat, cityLng };
  const center = await resolveCity(places, city);
  return { cityLat: center?.lat ?? null, cityLng: center?.lng ?? null };
}

export const updateProfile: UseCase<'updateProfile'> = ({ database }, input, { userId }) =>
  database.runInTransaction(async (transaction) => {
    const { cityLat, cityLng, ...changes } = input;
    if (changes.locationSharing === false) {
      await transaction.users.lockUser(userId);
      await stopSharingInAllRides(transaction, userId);
    }
    if (!changes.city) return transaction.users.updateUser(userId, changes);

    const center =
      cityLat === undefined || cityLng === undefined
        ? await locateCity(transaction, userId, changes.city)
        : { cityLat, cityLng };
    return transaction.users.updateUser(userId, { ...changes, ...center });
  });
